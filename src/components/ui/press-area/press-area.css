@layer primitives {
  .pressable {
    align-items: stretch;
    background-color: transparent;
    cursor: pointer;
    touch-action: manipulation;
  }

  @media not (pointer: coarse) {
    .pressable:hover:not([aria-disabled]) {
      background-image: linear-gradient(var(--hover), var(--hover));
    }
  }
}

.pressable[aria-disabled] {
  opacity: 0.5;
  cursor: auto;
}
