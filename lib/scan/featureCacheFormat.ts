import type { CacheValueFormat } from '@/lib/persistence/cacheFileFormat';
import { IMAGE_FEATURES_BYTE_COUNT, IMAGE_FEATURES_VERSION, type ImageFeatures } from '@/lib/similarity';

export const FEATURE_CACHE_FORMAT: CacheValueFormat<ImageFeatures> = {
  version: IMAGE_FEATURES_VERSION,
  valueByteCount: IMAGE_FEATURES_BYTE_COUNT,
  encodeValue: (features) => features,
  decodeValue: (file, byteOffset) =>
    new Uint8Array(file.buffer, file.byteOffset + byteOffset, IMAGE_FEATURES_BYTE_COUNT),
};
