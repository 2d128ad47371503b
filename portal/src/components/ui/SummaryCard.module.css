.card {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 0.75rem 2.75cqw;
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
    font-size: clamp(0.9375rem, 1.8cqw, 1.125rem);
    font-weight: 700;
    line-height: 2rem;
  }

  .main {
    flex-grow: 1;

    dd {
      font-size: clamp(2rem, 4cqw, 2.75rem);
      letter-spacing: -0.02em;
      /* Fixed, so that the content below stays put when the side panel opens. */
      line-height: 3.125rem;
    }
  }
}

@container (width < 47rem) {
  .card {
    justify-content: space-between;
    column-gap: 1rem;
  }

  .main {
    flex-basis: 100%;
  }
}
