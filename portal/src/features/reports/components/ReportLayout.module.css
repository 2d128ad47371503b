.layout {
  display: grid;
  grid-template: 'preview controls' auto 'preview history' 1fr / minmax(0, 1fr) 20.5rem;
  align-items: start;
  gap: 1rem;

  @container (width < 56rem) {
    grid-template: 'controls' 'preview' 'history' / minmax(0, 1fr);
  }
}

.controls {
  grid-area: controls;
}

.preview {
  grid-area: preview;
  container-type: inline-size;
}

.history {
  grid-area: history;
}

.rowLink {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  margin-inline: -0.625rem;
  padding: 0.5rem 0.625rem;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  text-decoration: none;

  &:hover {
    background: var(--color-background);
  }
}
