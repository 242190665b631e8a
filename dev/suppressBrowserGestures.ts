const LONG_PRESS_MS = 450;

/** Disables the browser's own reactions to input that a phone leaves to the app. */
export function suppressBrowserGestures(): void {
  // An image drag would cancel a swipe made with a mouse.
  document.addEventListener('dragstart', (event) => event.preventDefault());

  // The click that follows a long touch would dismiss the menu that the touch opened.
  let touchStartTime = 0;
  document.addEventListener('touchstart', (event) => (touchStartTime = event.timeStamp));
  document.addEventListener('touchend', (event) => {
    const isLongPress = event.timeStamp - touchStartTime >= LONG_PRESS_MS;
    if (isLongPress && event.cancelable && document.querySelector('[role="menuitem"]')) event.preventDefault();
  });
}
