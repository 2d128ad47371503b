.card {
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-xl);
  overflow: clip;
}

.iconTile {
  display: grid;
  flex-shrink: 0;
  place-items: center;
  border-radius: 32%;
  color: var(--tone-color);
  background: var(--tone-surface);
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 1.375rem;
  vertical-align: middle;
  padding: 0.125rem 0.5rem;
  border-radius: var(--mantine-radius-xl);
  color: var(--tone-color);
  background: var(--tone-surface);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;
}

.banner {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 2.75rem;
  padding: 0.5rem 0.875rem;
  border-radius: var(--mantine-radius-lg);
  color: var(--tone-color);
  background: var(--tone-surface);
  font-size: var(--mantine-font-size-sm);
  line-height: 1.4;
}

.list {
  margin: -0.375rem 0;
  padding: 0;
  list-style: none;

  &:empty {
    display: none;
  }
}

.listRow {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding-block: 0.625rem;
}

.listRow + .listRow {
  border-top: 1px solid var(--color-border);
}
