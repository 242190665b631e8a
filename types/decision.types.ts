import type { MediaFilter, MediaItem } from './media.types';

export type Choice = 'keep' | 'aside';

/** Stored under its asset id. */
export interface Decision {
  choice: Choice;
  /** The month at the time of the decision. Screens group by the live `MediaItem.monthKey`. */
  monthKey: string;
  decidedAt: number;
  /** A decision applies only to an item with the same `AssetMetadata.fingerprint`. */
  fingerprint: string | null;
  /** When a launch first found the asset missing and deferred pruning; null while it is listed. */
  missingSince: number | null;
}

/** An item with a current or requested choice; null means undecided. */
export interface ItemChoice {
  item: MediaItem;
  choice: Choice | null;
}

export type ChoiceLookup = (item: MediaItem) => Choice | null;

/** Identifies a list of items to sort. It is serializable, so it can be a route parameter. */
export type Collection =
  | { kind: 'month'; monthKey: string; filter: MediaFilter }
  | { kind: 'random' | 'blurry'; assetIds: string[] }
  | { kind: 'largest' | 'screenshots' | 'onThisDay' };

export interface UndoEntry {
  item: MediaItem;
  previousChoice: Choice | null;
  newChoice: Choice | null;
}

/** One swipe or one bulk action. */
export interface UndoStep {
  id: number;
  entries: UndoEntry[];
  /** Where the Sorter shows the items when the step is undone. */
  collection: Collection;
}

export interface ChoiceCounts {
  keepCount: number;
  asideCount: number;
}

export interface SortingProgress extends ChoiceCounts {
  totalCount: number;
}
