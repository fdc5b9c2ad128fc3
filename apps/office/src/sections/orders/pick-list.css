@media screen {
  .pick-list {
    display: none;
  }
}

@media print {
  body:has(> .pick-list) > :not(.pick-list) {
    display: none;
  }

  /* The open drawer locks scrolling, which would cut a long list off after one sheet. */
  html body:has(> .pick-list) {
    overflow: visible !important;
  }

  .pick-list tr {
    break-inside: avoid;
  }
}
