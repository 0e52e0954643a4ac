.scene {
  position: absolute;
  inset: 0;
  z-index: 0;
  display: flex;
  flex-direction: column;
}

/* Unlike `display: none`, this keeps the layout, so that leaving and coming back cost nothing. */
.scene[data-left] {
  z-index: -1;
  content-visibility: hidden;
}
