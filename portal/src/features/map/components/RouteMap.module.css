.frame {
  position: relative;
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  place-items: center;
  height: 12.5rem;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-inset);
}

.mapbox {
  position: absolute;
  inset: 0;

  &[data-loaded='false'] {
    visibility: hidden;
  }

  > div {
    height: 100%;
  }
}
