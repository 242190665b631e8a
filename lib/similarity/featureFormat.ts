import type { PixelBufferSizes } from '@/types/media.types';

export const PIXEL_BUFFER_SIZES: PixelBufferSizes = { colorSize: 32, grayscaleSize: 256 };

/** Increment it when the meaning of any feature byte changes, so that cached features are discarded. */
export const IMAGE_FEATURES_VERSION = 1;

export const SHARPNESS_OFFSET = 64;
export const IMAGE_FEATURES_BYTE_COUNT = 65;
