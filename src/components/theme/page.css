* {
  scrollbar-width: thin;
  scrollbar-color: var(--scrollbar) transparent;
}

body {
  -webkit-font-smoothing: antialiased;
}

:focus-visible:not(input, textarea) {
  outline: 2px solid var(--focus);
  outline-offset: 1px;
}

::selection {
  background: color-mix(in srgb, var(--focus) 30%, transparent);
}
