import type { PixelBuffers } from '@/types/media.types';
import { computeColorHistogram } from './colorHistogram';
import { classifyContent, CONTENT_KINDS } from './contentKind';
import { computeEdgeHistogram } from './edgeHistogram';
import {
  BYTES_PER_COLOR_PIXEL,
  FEATURE_FIELDS,
  IMAGE_FEATURES_BYTE_COUNT,
  PIXEL_BUFFER_SIZES,
  writeInteger,
} from './featureFormat';
import { computeLayoutHash } from './layoutHash';
import { createLumaGrid, halveLumaGrid } from './lumaGrid';
import { measureSharpness } from './sharpness';
import type { ImageFeatures } from './similarity.types';

const CHECKSUM_MULTIPLIER = 0x01000193;

function assertByteCount(bufferName: keyof PixelBuffers, buffer: Uint8Array, expectedByteCount: number): void {
  if (buffer.length !== expectedByteCount) {
    throw new RangeError(`buffers.${bufferName} has ${buffer.length} bytes; expected ${expectedByteCount}`);
  }
}

/** A 32-bit multiplicative hash of the red, green and blue bytes. */
function computeChecksum(color: Uint8Array): number {
  let checksum = 0;
  for (let offset = 0; offset < color.length; offset += BYTES_PER_COLOR_PIXEL) {
    const pixel = (color[offset] << 16) | (color[offset + 1] << 8) | color[offset + 2];
    checksum = Math.imul(checksum ^ pixel, CHECKSUM_MULTIPLIER);
  }
  return checksum;
}

/** Throws a RangeError if a buffer does not have the length that `PIXEL_BUFFER_SIZES` implies. */
export function extractImageFeatures({ color, grayscale }: PixelBuffers): ImageFeatures {
  const { colorSize, grayscaleSize } = PIXEL_BUFFER_SIZES;
  assertByteCount('color', color, colorSize * colorSize * BYTES_PER_COLOR_PIXEL);
  assertByteCount('grayscale', grayscale, grayscaleSize * grayscaleSize);

  const luma32 = createLumaGrid(color, colorSize);
  const luma16 = halveLumaGrid(luma32);
  const luma8 = halveLumaGrid(luma16);

  const features = new Uint8Array(IMAGE_FEATURES_BYTE_COUNT);
  features.set(computeColorHistogram(color, luma32), FEATURE_FIELDS.colorHistogram.start);
  features.set(computeEdgeHistogram(luma32), FEATURE_FIELDS.edgeHistogram.start);
  features.set(computeLayoutHash(luma16), FEATURE_FIELDS.layoutHash.start);
  features.set(luma8.values.map(Math.round), FEATURE_FIELDS.thumbnail.start);
  writeInteger(features, FEATURE_FIELDS.checksum, computeChecksum(color));
  writeInteger(features, FEATURE_FIELDS.sharpness, measureSharpness(grayscale));
  writeInteger(features, FEATURE_FIELDS.contentKind, CONTENT_KINDS.indexOf(classifyContent(grayscale, luma32)));
  return features;
}
