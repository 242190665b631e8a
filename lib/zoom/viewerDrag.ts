/** A release is treated as if the finger had continued at its velocity for this long. */
const PROJECTION_TIME_SEC = 0.2;
/** Projected travel, as a fraction of the page width, above which a drag turns the page. */
const PAGE_DISTANCE_RATIO = 0.35;
/** Projected travel, in points, above which a downward drag closes the viewer. */
const DISMISS_DISTANCE = 140;

function projectTravel(translation: number, velocity: number): number {
  'worklet';
  return translation + velocity * PROJECTION_TIME_SEC;
}

/** Returns 1 for the page on the right, -1 for the page on the left, and 0 to stay. */
export function resolvePageStep(translationX: number, velocityX: number, pageWidth: number): number {
  'worklet';
  const travel = projectTravel(translationX, velocityX);
  return Math.abs(travel) > pageWidth * PAGE_DISTANCE_RATIO ? -Math.sign(travel) : 0;
}

export function shouldDismissViewer(translationY: number, velocityY: number): boolean {
  'worklet';
  return projectTravel(translationY, velocityY) > DISMISS_DISTANCE;
}

/** From 0 at rest to 1 at the distance that closes the viewer. */
export function getDismissProgress(translationY: number): number {
  'worklet';
  return Math.min(1, Math.max(0, translationY / DISMISS_DISTANCE));
}
