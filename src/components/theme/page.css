* {
  scrollbar-width: thin;
}

body {
  scrollbar-color: var(--scrollbar) transparent;
  -webkit-font-smoothing: antialiased;
}

:focus-visible:not(input, textarea) {
  outline: 2px solid var(--focus);
  outline-offset: 1px;
}

input {
  text-overflow: ellipsis;
}

/* The usual hover shade would grey a whole card, and hide its chart's faint marks. */
@media not (pointer: coarse) {
  [data-lifts]:hover {
    background-image: none;
    box-shadow:
      0 0 0 1px color-mix(in srgb, var(--focus) 35%, transparent),
      0 4px 12px rgb(15 23 42 / 8%);
  }
}

[data-docks] {
  container-type: scroll-state;
}

@container scroll-state((stuck: top) or (stuck: bottom)) {
  [data-docks] > :first-child {
    border-radius: 0;
  }
}

::selection {
  background: color-mix(in srgb, var(--focus) 30%, transparent);
}

/* A row that is scrolled out of sight costs no layout or paint. */
[data-skippable] {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 62px;
}
