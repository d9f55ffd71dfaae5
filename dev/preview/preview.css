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

/* On a phone, a sheet's container only clips. A browser also scrolls it, to reveal a focused or clicked element. */
div[style*='overflow: hidden'] {
  overflow: clip !important;
}
