.app {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  min-height: 100dvh;

  @media (width >= 80rem) {
    body:has([data-side-panel]) & {
      padding-right: var(--side-panel-width);
    }
  }

  @media (width < 40rem) {
    display: block;
  }
}

.main {
  width: 100%;
  max-width: 92rem;
  margin-inline: auto;
  padding: 1.75rem clamp(1rem, 2vw, 2rem) 6rem;
  outline: none;
  container-type: inline-size;
}

.publicMain {
  max-width: 64.5rem;
  padding-inline: 1rem;
  composes: main;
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
