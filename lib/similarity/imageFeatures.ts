import type { PixelBuffers } from '@/types/media.types';
import { IMAGE_FEATURES_BYTE_COUNT, PIXEL_BUFFER_SIZES, SHARPNESS_OFFSET } from './featureFormat';
import { measureSharpness } from './sharpness';
import type { ImageFeatures } from './similarity.types';

/** Throws a RangeError if a buffer does not have the length that `PIXEL_BUFFER_SIZES` implies. */
export function extractImageFeatures({ color, grayscale }: PixelBuffers): ImageFeatures {
  const { colorSize, grayscaleSize } = PIXEL_BUFFER_SIZES;
  if (color.length !== colorSize ** 2 * 4 || grayscale.length !== grayscaleSize ** 2) {
    throw new RangeError(
      `color (${color.length} bytes) and grayscale (${grayscale.length} bytes) must match PIXEL_BUFFER_SIZES`,
    );
  }
  const values = new Float32Array(IMAGE_FEATURES_BYTE_COUNT);
  for (let y = 0; y < colorSize; y++) {
    for (let x = 0; x < colorSize; x++) values[(y >> 2) * 8 + (x >> 2)] += color[(y * colorSize + x) * 4 + 1] / 16;
  }
  values[SHARPNESS_OFFSET] = measureSharpness(grayscale);
  return Uint8Array.from(values);
}
