import { SHARPNESS_OFFSET } from './featureFormat';
import type { ImageFeatures } from './similarity.types';

const SAMPLE_STRIDE = 7;
const MAX_BLURRY_SHARPNESS = 20;

export function measureSharpness(grayscale: Uint8Array): number {
  let energy = 0;
  for (let index = 1; index < grayscale.length - 1; index += SAMPLE_STRIDE) {
    energy += (grayscale[index - 1] + grayscale[index + 1] - 2 * grayscale[index]) ** 2;
  }
  return Math.min(255, 2 * Math.sqrt((energy * SAMPLE_STRIDE) / grayscale.length));
}

/** Sort in ascending order for blurriest first. */
export function getSharpness(features: ImageFeatures): number {
  return features[SHARPNESS_OFFSET];
}

export function isBlurry(features: ImageFeatures): boolean {
  return getSharpness(features) <= MAX_BLURRY_SHARPNESS;
}
