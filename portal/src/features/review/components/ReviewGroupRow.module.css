.group {
  padding-block: 0.875rem;

  & + & {
    border-top: 1px solid var(--color-border);
  }
}

.summary {
  display: grid;
  grid-template: 'route answer amount confirm' / minmax(0, 1fr) minmax(0, 26rem) 10.5rem auto;
  align-items: start;
  gap: 0.625rem 1rem;

  @container (width < 62rem) {
    grid-template: 'route amount amount' 'answer answer confirm' / minmax(0, 1fr) auto auto;
  }
}

.route {
  grid-area: route;
}

.answer {
  grid-area: answer;
}

.amount {
  grid-area: amount;
  text-align: right;
}

.confirm {
  grid-area: confirm;
}

.trips {
  margin-top: 0.75rem;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
}
