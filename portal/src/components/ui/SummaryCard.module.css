.card {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 0.75rem 2.5rem;
  margin: 0;
  padding: 1.125rem 1.5rem;
  border: 1px solid var(--color-summary-border);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-summary);

  dt {
    color: var(--color-secondary-text);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
  }

  dd {
    margin: 0;
    font-size: 1.125rem;
    font-weight: 700;
    line-height: 1.8;
  }

  .main {
    flex-grow: 1;

    dd {
      font-size: 2.75rem;
      letter-spacing: -0.02em;
      line-height: 1.15;
    }
  }
}

@container (width < 54rem) {
  .card {
    justify-content: space-between;
    column-gap: 1rem;
  }

  .main {
    flex-basis: 100%;
  }
}
