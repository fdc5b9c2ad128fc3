.console {
  display: grid;
  height: max(26rem, 100dvh - 8.75rem);
  grid-template-columns: 290px minmax(0, 1fr) 280px;
  grid-auto-rows: minmax(0, 1fr);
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

  /* Leaves the cell under the queue for the customer or child panel. */
  .conversation {
    grid-area: 1 / 2 / span 2;
  }
}
