export { suggestBestShot } from './bestShot';
export { IMAGE_FEATURES_BYTE_COUNT, IMAGE_FEATURES_VERSION, PIXEL_BUFFER_SIZES } from './featureFormat';
export { extractImageFeatures } from './imageFeatures';
export { PhotoGrouper } from './PhotoGrouper';
export { getSharpness, isBlurry } from './sharpness';
export type { AnalyzedPhoto, BestShotReason, ImageFeatures, SimilarGroup, SimilarityItem } from './similarity.types';
