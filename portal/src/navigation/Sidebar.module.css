.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 0.25rem;
  width: 14.5rem;
  height: 100dvh;
  padding: 1.75rem 0.5rem 0.75rem;
  overflow-y: auto;
  border-right: 1px solid var(--color-border);
  background: var(--color-card);
  container-type: inline-size;

  /* The sidebar narrows to a rail where the page needs the width. */
  @media (width < 70rem) {
    width: 6rem;
  }

  @media (80rem <= width < 105rem) {
    body:has([data-side-panel]) & {
      width: 6rem;
    }
  }
}

.brand {
  padding: 0 0.75rem 1.5rem;
}

.link {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.625rem 0.875rem;
  border-radius: var(--mantine-radius-lg);
  color: var(--color-secondary-text);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;

  &:hover {
    color: var(--color-text);
    background: var(--color-inset);
  }

  &[aria-current] {
    color: var(--color-link);
    background: var(--color-summary);
    box-shadow: inset 0 0 0 1px var(--color-summary-border);
  }
}

.spacer {
  flex: 1;
}

.identity {
  margin-top: 0.5rem;
  padding: 0.875rem 0.875rem 0.25rem;
  border-top: 1px solid var(--color-border);
}

@container (width < 8rem) {
  .brand {
    align-self: center;
  }

  .brandName,
  .identity {
    display: none;
  }

  .link {
    flex-direction: column;
    gap: 0.125rem;
    margin-inline: -0.25rem;
    padding: 0.5rem 0;
    font-size: 0.6875rem;
    font-weight: 500;
  }
}

@media (width < 40rem) {
  .sidebar {
    position: static;
    flex-direction: row;
    width: auto;
    height: auto;
    padding: 0.5rem;
    border-right: none;
    border-bottom: 1px solid var(--color-border);
  }

  .brand,
  .identity {
    display: none;
  }
}
