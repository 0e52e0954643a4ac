@keyframes entrance {
  from {
    opacity: var(--from-opacity);
    transform: var(--from-transform);
  }
}
