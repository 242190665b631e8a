import type { Choice } from '@/types/decision.types';
import type { AssetMetadata } from '@/types/media.types';

/** `IMAGE_FEATURES_BYTE_COUNT` bytes that describe one photo. It may be a subarray at any byte offset. */
export type ImageFeatures = Uint8Array;

/** The metadata that grouping and the best-shot suggestion read. */
export type SimilarityItem = Pick<
  AssetMetadata,
  'id' | 'creationTime' | 'width' | 'height' | 'isFavorite' | 'isScreenCapture'
>;

export interface AnalyzedPhoto<Item extends SimilarityItem = SimilarityItem> {
  item: Item;
  features: ImageFeatures;
}

/** Immutable: a group that gains a member is replaced by a new object. */
export interface SimilarGroup<Item extends SimilarityItem = SimilarityItem> {
  /** The item id of the first member. */
  id: string;
  /** `copies` if every member is the same picture, otherwise `retakes`. */
  kind: 'retakes' | 'copies';
  /** Two or more photos, in the order in which they were added. */
  members: readonly AnalyzedPhoto<Item>[];
}

/** `original` is for a tie between copies with the same number of pixels. */
export type BestShotReason = 'favorite' | 'sharpest' | 'highestResolution' | 'original';

export interface BestShotSuggestion<Item extends SimilarityItem = SimilarityItem> {
  bestShot: Item;
  /** Null when a better member is already aside, so that `bestShot` is only the best of the rest. */
  reason: BestShotReason | null;
  /** The suggested choice for every member, by item id. */
  marks: Map<string, Choice>;
}
