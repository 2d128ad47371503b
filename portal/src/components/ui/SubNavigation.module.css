.layout {
  display: grid;
  grid-template-columns: 14rem minmax(0, 1fr);
  align-items: start;
  gap: 1rem 1.5rem;
}

.links {
  position: sticky;
  top: 1.5rem;
  display: flex;
  flex-direction: column;
  gap: 0.125rem;

  a {
    padding: 0.5rem 0.875rem;
    border: 1px solid transparent;
    border-radius: var(--mantine-radius-md);
    color: var(--color-secondary-text);
    font-size: var(--mantine-font-size-sm);
    font-weight: 600;
    line-height: 1.4;
    text-decoration: none;

    &:hover {
      color: var(--color-text);
    }

    &[aria-current] {
      border-color: var(--color-border);
      color: var(--color-text);
      background: var(--color-card);
    }
  }
}

@container (width < 50rem) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }

  .links {
    position: static;
    flex-flow: row wrap;
  }
}
