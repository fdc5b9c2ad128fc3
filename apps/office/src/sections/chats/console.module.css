.console {
  display: grid;
  grid-template: max(420px, 100dvh - 140px) / 290px minmax(0, 1fr) 280px;
  gap: var(--mantine-spacing-sm);
}

.column {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

.scrolling {
  flex: 1;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.unchosen {
  display: grid;
  place-content: center;
  grid-column: 2 / -1;
}

@media (max-width: 1000px) {
  .console {
    grid-template-columns: 270px minmax(0, 1fr);
  }

  .about {
    grid-column: 1 / -1;
  }
}
