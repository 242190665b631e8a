#root {
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* A phone's scroll bars take no width. */
* {
  scrollbar-width: none;
}

html {
  overscroll-behavior: none;
}
