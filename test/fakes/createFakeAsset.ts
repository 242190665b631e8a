import type { AssetMetadata } from '@/types/media.types';

/** A library item with the properties that the system knows and a listing omits. */
export interface FakeAsset extends AssetMetadata {
  fileName: string;
  /** Null when the system cannot report the size. */
  byteCount: number | null;
  /** The original is not on the device. */
  isInCloud: boolean;
  /** When false, thumbnail and pixel reads return null. */
  hasLocalThumbnail: boolean;
  /** When false, the file cannot be decoded, played or copied. */
  isReadable: boolean;
  /** When false, every deletion batch that contains the asset fails. */
  isDeletable: boolean;
  isSlowMotion: boolean;
}

/** Midday in the middle of a month, which is June 2025 in every time zone. */
const BASE_CREATION_TIME = Date.UTC(2025, 5, 15, 12);

let assetCount = 0;

/** By default, a local photo from June 2025 with a unique id, newer than the previously created one. */
export function createFakeAsset(overrides: Partial<FakeAsset> = {}): FakeAsset {
  assetCount += 1;
  const isVideo = overrides.mediaType === 'video';
  return {
    id: `asset-${assetCount}`,
    fingerprint: null,
    mediaType: 'photo',
    isLivePhoto: false,
    isScreenCapture: false,
    isFavorite: false,
    creationTime: BASE_CREATION_TIME + assetCount,
    modificationTime: BASE_CREATION_TIME + assetCount,
    durationSec: isVideo ? 12 : null,
    width: isVideo ? 1080 : 3024,
    height: isVideo ? 1920 : 4032,
    fileName: `IMG_${assetCount}.${isVideo ? 'MOV' : 'JPG'}`,
    byteCount: isVideo ? 24_000_000 : 3_000_000,
    isInCloud: false,
    hasLocalThumbnail: true,
    isReadable: true,
    isDeletable: true,
    isSlowMotion: false,
    ...overrides,
  };
}

/** Returns a new object with only the fields of a listing. */
export function getAssetMetadata(asset: FakeAsset): AssetMetadata {
  return {
    id: asset.id,
    fingerprint: asset.fingerprint,
    mediaType: asset.mediaType,
    isLivePhoto: asset.isLivePhoto,
    isScreenCapture: asset.isScreenCapture,
    isFavorite: asset.isFavorite,
    creationTime: asset.creationTime,
    modificationTime: asset.modificationTime,
    durationSec: asset.durationSec,
    width: asset.width,
    height: asset.height,
  };
}
