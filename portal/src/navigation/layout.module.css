.app {
  --side-panel-width: 30rem;

  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  min-height: 100dvh;

  @media (width >= 80rem) {
    &:has([data-side-panel]) {
      padding-right: var(--side-panel-width);
    }
  }

  @media (width < 40rem) {
    display: block;
  }
}

.main {
  padding: 1.75rem clamp(1rem, 2vw, 2rem) 6rem;
  outline: none;
  container-type: inline-size;
}

.publicHeader {
  padding: 0.75rem clamp(1rem, 2vw, 2rem);
  border-bottom: 1px solid var(--color-border);
  background: var(--color-card);
}

.skipLink {
  position: fixed;
  z-index: var(--mantine-z-index-overlay);
  top: 0.75rem;
  left: 0.75rem;

  &:not(:focus) {
    translate: 0 -5rem;
  }
}
