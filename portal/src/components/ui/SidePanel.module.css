.panel {
  position: fixed;
  z-index: var(--mantine-z-index-app);
  inset: 0 0 0 auto;
  display: flex;
  flex-direction: column;
  width: min(var(--side-panel-width), 100vw);
  border-left: 1px solid var(--color-border);
  outline: none;
  background: var(--color-card);
  container-type: inline-size;

  @media (width < 80rem) {
    box-shadow: 0 0 4rem rgb(0 0 0 / 35%);
  }
}

.header {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  padding: 0.875rem 0.875rem 0.875rem 1.25rem;
  border-bottom: 1px solid var(--color-border);
}

.body {
  display: grid;
  flex: 1;
  grid-auto-rows: max-content;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.5rem;
  padding: 1.25rem;
  overflow-y: auto;
  overscroll-behavior: contain;
  scroll-padding-block: 3rem;
}

.footer {
  display: grid;
  gap: 0.75rem;
  padding: 0.75rem 1.25rem;
  border-top: 1px solid var(--color-border);
}
