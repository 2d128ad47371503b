.routeLink {
  display: block;
  border-radius: var(--mantine-radius-sm);
  color: inherit;
  text-decoration: none;

  &:hover {
    color: var(--color-link);
  }
}

.route {
  display: grid;

  > span {
    overflow: hidden;
    text-overflow: ellipsis;

    &::before {
      content: '';
      display: inline-block;
      width: 0.5rem;
      height: 0.5rem;
      margin-right: 0.5rem;
      border: 2px solid var(--color-primary);
      border-radius: 50%;
    }
  }
}

.start {
  color: var(--color-secondary-text);
  font-size: var(--mantine-font-size-xs);
}

.end {
  font-weight: 600;

  &::before {
    background: var(--color-primary);
  }
}

.type {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  height: 1.875rem;
  padding: 0 0.5rem;
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-md);
  color: var(--tone-color);
  background: var(--tone-surface);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  cursor: pointer;

  &:hover {
    border-color: var(--tone-color);
  }
}

.purpose {
  width: 100%;
  height: 2rem;
  padding: 0 0.5rem;
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  background: transparent;
  text-overflow: ellipsis;

  &::placeholder {
    color: var(--color-secondary-text);
  }

  &:placeholder-shown {
    border: 1px dashed var(--color-field-border);
  }

  &:hover,
  &:focus {
    border: 1px solid var(--color-field-border);
    background: var(--color-card);
  }

  &[aria-invalid='true'] {
    border: 1px solid var(--color-error);
  }
}

.routeLink,
.type,
.purpose {
  &:focus-visible {
    outline: 2px solid var(--color-primary);
    outline-offset: 1px;
  }
}

.selectionBar {
  position: sticky;
  z-index: 2;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
  padding: 0.625rem 0.75rem 0.625rem 1.25rem;
  border-top: 2px solid var(--color-primary);
  background: var(--color-summary);
}

.shortcuts {
  @container (width < 44rem) {
    display: none;
  }
}
