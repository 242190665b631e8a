import type { PixelBufferSizes } from '@/types/media.types';
import type { ImageFeatures } from './similarity.types';

export const PIXEL_BUFFER_SIZES: PixelBufferSizes = { colorSize: 32, grayscaleSize: 256 };
export const BYTES_PER_COLOR_PIXEL = 4;

/** Increment it when the meaning of any feature byte changes, so that cached features are discarded. */
export const IMAGE_FEATURES_VERSION = 4;

/** A byte range of `ImageFeatures`; `end` is exclusive. */
export interface FeatureField {
  start: number;
  end: number;
}

export const FEATURE_FIELDS = {
  colorHistogram: { start: 0, end: 147 },
  edgeHistogram: { start: 147, end: 183 },
  layoutHash: { start: 183, end: 243 },
  thumbnail: { start: 243, end: 307 },
  checksum: { start: 307, end: 311 },
  sharpness: { start: 311, end: 313 },
  contentKind: { start: 313, end: 314 },
} satisfies Record<string, FeatureField>;

export const IMAGE_FEATURES_BYTE_COUNT = FEATURE_FIELDS.contentKind.end;

/** Reads a little-endian unsigned integer of up to 4 bytes. */
export function readInteger(features: ImageFeatures, { start, end }: FeatureField): number {
  let value = 0;
  for (let index = end - 1; index >= start; index--) value = value * 256 + features[index];
  return value;
}

export function writeInteger(features: ImageFeatures, { start, end }: FeatureField, value: number): void {
  for (let index = start; index < end; index++) features[index] = value >>> (8 * (index - start));
}
