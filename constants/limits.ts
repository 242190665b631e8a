import { DAY_MS, MINUTE_MS, SECOND_MS } from './time';

/** Horizontal travel, as a fraction of the card width, above which a swipe commits. */
export const SWIPE_DISTANCE_RATIO = 0.35;
/** Horizontal velocity, in points per second, above which a swipe commits. */
export const SWIPE_VELOCITY_THRESHOLD = 800;
export const MAX_UNDO_STEP_COUNT = 50;

export const FIRST_PAGE_SIZE = 600;
export const LIBRARY_RELOAD_DEBOUNCE_MS = 300;
/** Above this many updated assets, one listing is cheaper than a read of each asset. */
export const MAX_INCREMENTAL_UPDATE_COUNT = 50;

export const DELETION_BATCH_SIZE = 500;
/** How long the system keeps a deleted item recoverable. */
export const TRASH_RETENTION_MS = 30 * DAY_MS;
/** How long a deletion record lists its assets. The margin covers a system that empties its trash late. */
export const DELETION_RECORD_RETENTION_MS = 2 * TRASH_RETENTION_MS;

/** Above this many missing assets, a storage card may be unmounted, so their decisions are not pruned at once. */
export const MAX_IMMEDIATE_PRUNE_COUNT = 100;
export const PRUNE_GRACE_PERIOD_MS = 30 * DAY_MS;

export const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;
export const SHARE_FILE_MAX_AGE_MS = 10 * MINUTE_MS;

export const SIZE_BATCH_SIZE = 1000;
/** Screens recompute their totals on each size update, so updates during a long read are this far apart. */
export const SIZE_UPDATE_INTERVAL_MS = 2 * SECOND_MS;
/** The smallest size that the Largest collection includes. */
export const LARGE_ITEM_MIN_BYTE_COUNT = 10_000_000;
export const RANDOM_COLLECTION_SIZE = 30;
