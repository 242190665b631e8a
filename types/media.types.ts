export type MediaType = 'photo' | 'video';
export type MediaFilter = 'all' | MediaType;
export type AccessState = 'notDetermined' | 'denied' | 'restricted' | 'limited' | 'full';

export interface LibraryAccess {
  state: AccessState;
  /** False when the system no longer shows its prompt, so access can change only in system settings. */
  canAskAgain: boolean;
}

/** One row of the system library, as a listing returns it. */
export interface AssetMetadata {
  /** Opaque system asset id. */
  id: string;
  /**
   * File name and raw capture date, on a platform that can reuse an id for another file (Android).
   * Null where ids are never reused (iOS).
   */
  fingerprint: string | null;
  mediaType: MediaType;
  isLivePhoto: boolean;
  /** True for a screenshot or a screen recording. */
  isScreenCapture: boolean;
  isFavorite: boolean;
  /** Milliseconds since the epoch; negative before 1970; null when unknown. */
  creationTime: number | null;
  /** Milliseconds since the epoch. A changed value invalidates cached data about the asset. */
  modificationTime: number | null;
  durationSec: number | null;
  /** Upright pixel dimensions; 0 when unknown. */
  width: number;
  height: number;
}

export interface MediaItem extends AssetMetadata {
  /** "YYYY-MM" in the local time zone, or `UNDATED_MONTH_KEY`. */
  monthKey: string;
}

export type LibraryChange =
  /** Assets may have been inserted or removed, or the limited selection changed. */
  | { kind: 'structural' }
  /** Only properties of existing assets changed, such as the favorite flag or an edit. */
  | { kind: 'update'; assetIds: string[] };

export interface TrashedAsset {
  id: string;
  fingerprint: string | null;
  mediaType: MediaType;
  durationSec: number | null;
  byteCount: number | null;
  /** When the system removes the asset permanently, in milliseconds since the epoch. */
  expiresAt: number | null;
}

/** Upright thumbnails of one photo, each stretched to a square, in row-major order. */
export interface PixelBuffers {
  /** `colorSize` × `colorSize` pixels, 4 bytes each: red, green, blue and one unused byte. */
  color: Uint8Array;
  /** `grayscaleSize` × `grayscaleSize` pixels, 1 luma byte each. */
  grayscale: Uint8Array;
}

export interface PixelBufferSizes {
  colorSize: number;
  grayscaleSize: number;
}

/** The sum of the known sizes of some items. It is partial when `unknownCount` is above 0. */
export interface SizeTotal {
  itemCount: number;
  byteCount: number;
  unknownCount: number;
}
