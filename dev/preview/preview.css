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

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
