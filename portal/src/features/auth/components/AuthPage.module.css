.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
  min-height: 100dvh;
  background: var(--color-card);
}

.formColumn {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 2rem;
  padding: 1.75rem 2rem;
}

.promise {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 1rem;
  margin: 1rem;
  padding: 3rem clamp(2rem, 6vw, 8rem);
  border: 1px solid var(--color-summary-border);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-summary);
}

@media (width < 60rem) {
  .page {
    grid-template-columns: minmax(0, 1fr);
  }

  .promise {
    display: none;
  }
}
