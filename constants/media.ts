import { MINUTE_MS, SECOND_MS } from './time';

export const MAX_ZOOM_SCALE = 4;
export const DOUBLE_TAP_ZOOM_SCALE = 2;

/** A bitmap of 64 MB. Android cannot draw one above 100 MB. */
export const MAX_DECODED_PIXEL_COUNT = 16_000_000;
/** The longest side of a bitmap, in pixels, that fits in a phone's GPU texture. */
export const MAX_DECODED_SIDE_LENGTH = 8192;

/** expo-image on iOS reports no error for a library asset that it cannot decode or download. */
export const LOCAL_IMAGE_TIMEOUT_MS = 5 * SECOND_MS;
/** The longest time without progress in the download of an image. */
export const IMAGE_STALL_TIMEOUT_MS = 20 * SECOND_MS;
/** Longer than the image timeout, because the download of a clip reports no progress. */
export const CLIP_LOAD_TIMEOUT_MS = MINUTE_MS;
export const SHARE_FILE_TIMEOUT_MS = 5 * MINUTE_MS;

export const TIME_UPDATE_INTERVAL_SEC = 0.1;
