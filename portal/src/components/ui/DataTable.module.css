.table {
  width: 100%;
  border-spacing: 0;
  font-size: var(--mantine-font-size-sm);
  line-height: 1.35;

  th,
  td {
    padding: 0.35rem clamp(0.375rem, 1.1cqw, 0.875rem);
    text-align: left;
    white-space: nowrap;

    &:first-child {
      padding-left: 1.25rem;
    }

    &:last-child {
      padding-right: 1.25rem;
    }
  }

  thead th {
    position: sticky;
    z-index: 2;
    top: 0;
    height: 2.5rem;
    border-bottom: 1px solid var(--color-border);
    color: var(--color-secondary-text);
    background: var(--color-card);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
  }

  tbody tr {
    height: 2.75rem;

    &:hover,
    &:focus-within {
      background: var(--color-background);
    }

    &[data-highlighted='true'] {
      background: var(--color-summary);
    }

    &[data-struck-out='true'] {
      color: var(--color-secondary-text);

      [data-numeric] {
        text-decoration: line-through;
      }
    }

    /* Keeps a focused control clear of the sticky table head and the selection bar. */
    :is(a, button, input) {
      scroll-margin-block: 4rem 7rem;
    }
  }

  tbody tr + tr > *,
  tfoot tr > * {
    border-top: 1px solid var(--color-border);
  }

  tfoot tr {
    height: 2.75rem;
    font-weight: 700;
  }

  [data-numeric] {
    text-align: right;
  }

  /* A zero max-width makes the cell take its column's percentage width and truncate its content. */
  [data-truncate] {
    max-width: 0;
    overflow: hidden;
    text-overflow: ellipsis;
  }
}

@container (width < 58rem) {
  .table [data-optional] {
    display: none;
  }
}

/* On a phone the table scrolls sideways, at the cost of its sticky head. */
@container (width < 36rem) {
  .frame {
    position: relative;
    overflow-x: auto;
  }

  .table {
    min-width: 42rem;
  }
}
