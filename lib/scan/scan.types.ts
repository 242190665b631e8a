import type { AnalyzedPhoto, SimilarGroup } from '@/lib/similarity';
import type { MediaItem } from '@/types/media.types';

export type ScannedPhoto = AnalyzedPhoto<MediaItem>;
export type ScannedGroup = SimilarGroup<MediaItem>;

/** `loading`: the results of earlier launches are being restored from the cache. */
export type ScanStatus = 'notStarted' | 'loading' | 'scanning' | 'paused' | 'failed' | 'complete';

export interface ScanProgress {
  totalCount: number;
  /** Includes `skippedCount`. */
  checkedCount: number;
  /** Photos that have no local thumbnail or could not be decoded. */
  skippedCount: number;
  /** Null until enough batches have been timed. */
  remainingMs: number | null;
}

/** Items are as they were when scanned: they may since have changed or left the library. */
export interface ScanResults {
  /** Newest first. No photo is in two groups. */
  getGroups(): ScannedGroup[];
  /** Blurriest first. */
  getBlurryPhotos(): ScannedPhoto[];
}
