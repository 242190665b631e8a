import { MediaSubtype, MediaType, type AssetMetadata as AssetRow } from 'expo-media-library';
import { SECOND_MS } from '@/constants/time';
import type { AssetMetadata } from '@/types/media.types';

/** The `DATE_TAKEN` that some Android media scanners store for a file without a capture date. */
const MISSING_DATE_TAKEN = -1;

/** Matches "Screenshot_…", "Screen_Recording_…", "Screenrecorder-…" and stock Android's "screen-20240131-…". */
const SCREEN_CAPTURE_FILE_NAME = /^screen(?:[ _-]?(?:shot|record|capture)|-\d{8})/i;

/** SQL `LIKE` patterns for the directories where Android vendors save screenshots and screen recordings. */
export const SCREEN_CAPTURE_PATH_PATTERNS = [
  '%screenshot%',
  '%screenrecord%',
  '%screen_record%',
  '%screencapture%',
  '%screen_capture%',
];

/** Stored decisions and deletion records contain the result, so its format must not change. */
export function createFingerprint(fileName: string | null, dateTakenMs: number | null): string {
  // expo-media-library lists a `DATE_TAKEN` of 0 as null, while the trash listing returns the column unconverted.
  return [dateTakenMs ?? 0, fileName ?? ''].join(':');
}

/** Returns null for a `durationMs` of 0, which means that the asset has no known duration. */
export function convertDurationToSeconds(durationMs: number | null): number | null {
  return durationMs ? durationMs / SECOND_MS : null;
}

export function convertIosRow(row: AssetRow): AssetMetadata {
  const subtypes = row.mediaSubtypes ?? [];
  return {
    id: row.id,
    fingerprint: null,
    mediaType: row.mediaType === MediaType.VIDEO ? 'video' : 'photo',
    isLivePhoto: subtypes.includes(MediaSubtype.LIVE_PHOTO),
    isScreenCapture: subtypes.includes(MediaSubtype.SCREENSHOT) || subtypes.includes(MediaSubtype.SCREEN_RECORDING),
    isFavorite: row.isFavorite,
    creationTime: row.creationTime,
    modificationTime: row.modificationTime,
    durationSec: convertDurationToSeconds(row.duration),
    width: row.width ?? 0,
    height: row.height ?? 0,
  };
}

export function convertAndroidRow(row: AssetRow, isInScreenCaptureDirectory: boolean): AssetMetadata {
  const { creationTime, filename, modificationTime, width, height } = row;
  return {
    id: row.id,
    fingerprint: createFingerprint(filename, creationTime),
    mediaType: row.mediaType === MediaType.VIDEO ? 'video' : 'photo',
    isLivePhoto: false,
    isScreenCapture: isInScreenCaptureDirectory || SCREEN_CAPTURE_FILE_NAME.test(filename ?? ''),
    isFavorite: row.isFavorite,
    // Downloads and messenger images often have no capture date.
    creationTime: creationTime === null || creationTime === MISSING_DATE_TAKEN ? modificationTime : creationTime,
    modificationTime,
    durationSec: convertDurationToSeconds(row.duration),
    width: width !== null && width > 0 ? width : 0,
    height: height !== null && height > 0 ? height : 0,
  };
}
