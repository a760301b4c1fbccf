/* Yoga lets text shrink below its longest word, which CSS does not by default. */
[dir='auto'] {
  min-width: 0;
}

/* On a phone, the layout-only views of the toast layer are flattened, so touches pass through. */
.pointer-events-box-none,
.pointer-events-box-none > .flex-1 {
  pointer-events: none;
}

.pointer-events-box-none > .flex-1 > * {
  pointer-events: auto;
}

/* A phone draws no focus ring around a text input. */
input[dir],
textarea[dir] {
  outline: none;
}
