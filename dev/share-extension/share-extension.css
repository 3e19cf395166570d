/* The opaque background stands for the other app. */
.preview-other-app {
  position: fixed;
  inset: 0;
  display: flex;
  background: #565c62;
}

/* Tailwind's reset sets its own placeholder colour, which the phone does not have. */
.preview-other-app input::placeholder {
  color: rgb(var(--color-muted));
}
