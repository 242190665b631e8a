import { SECOND_MS } from './time';

/** Photos read and analyzed between two yields to the event loop. */
export const SCAN_BATCH_SIZE = 8;
/** Cached photos grouped between two yields to the event loop. */
export const GROUPING_BATCH_SIZE = 100;
/** Photos looked up in a map between two yields to the event loop. */
export const LOOKUP_BATCH_SIZE = 5000;
/** How often a running scan publishes its results and writes a cache file. A kill loses at most this much work. */
export const SCAN_CHECKPOINT_INTERVAL_MS = 2 * SECOND_MS;
/** The next group moves under the finger when one is applied, so a second press within this time is ignored. */
export const GROUP_APPLY_DEBOUNCE_MS = 350;
