body {
  --side-panel-width: 30rem;

  background: var(--color-background);
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

svg {
  flex-shrink: 0;
}

[data-tone='info'] {
  --tone-color: var(--color-link);
  --tone-surface: var(--color-link-surface);
}

[data-tone='neutral'] {
  --tone-color: var(--color-secondary-text);
  --tone-surface: var(--color-inset);
}

[data-tone='success'] {
  --tone-color: var(--color-success);
  --tone-surface: var(--color-success-surface);
}

[data-tone='warning'] {
  --tone-color: var(--color-warning);
  --tone-surface: var(--color-warning-surface);
}

[data-tone='error'] {
  --tone-color: var(--color-error);
  --tone-surface: var(--color-error-surface);
}

/* A field's error takes the place of its hint. */
.mantine-InputWrapper-description:has(+ .mantine-InputWrapper-error) {
  display: none;
}
