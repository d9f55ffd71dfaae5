/* A phone shows no scrollbars, focus rings or text selection from a long press. */
* {
  scrollbar-width: none;
  outline: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  user-select: none;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

input {
  text-overflow: ellipsis;
}
