#root {
  overflow: clip;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* A phone's scroll bars take no width. */
* {
  scrollbar-width: none;
}

/* Hides the outline and alternative text of an image that is waiting for a cloud download. */
img:not([src]) {
  opacity: 0;
}

html {
  overscroll-behavior: none;
}
