.table {
  width: 100%;
  border-spacing: 0;
  font-size: var(--mantine-font-size-sm);
  line-height: 1.35;

  th,
  td {
    padding: 0.4rem 0.5rem;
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
