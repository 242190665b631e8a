import type { TrashAction } from '@/stores/trashStore';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import type { Choice } from '@/types/decision.types';
import type { AccessState, MediaFilter } from '@/types/media.types';
import type { PromptResult } from '@/types/services.types';

// A scenario is generated before it runs, so it refers to items and months by an index or by a bit mask of indexes.

export type AssetTemplate = Pick<FakeAsset, 'mediaType' | 'creationTime' | 'byteCount' | 'isDeletable'>;

/** A zone without daylight saving time. */
export interface TimeZone {
  name: string;
  offsetHours: number;
}

export interface ReviewState {
  /** Null shows every month. */
  monthIndex: number | null;
  mediaFilter: MediaFilter;
  deselectedMask: number;
}

/** What happens outside the app. */
export type DeviceChange =
  | { kind: 'addAsset'; template: AssetTemplate }
  | { kind: 'trashAsset' | 'restoreAsset' | 'removeAsset'; assetIndex: number }
  | { kind: 'redateAsset' | 'reuseAssetId'; assetIndex: number; template: AssetTemplate }
  | { kind: 'setAccess'; state: AccessState }
  | { kind: 'setSelection'; assetMask: number }
  | { kind: 'setTimeZone'; timeZone: TimeZone }
  | { kind: 'setDiskFull'; isFull: boolean };

export type SortingAction =
  | { kind: 'openMonth'; monthIndex: number; filter: MediaFilter }
  | { kind: 'swipe'; choice: Choice }
  | { kind: 'decideInBulk'; itemMask: number; choice: Choice | null }
  | { kind: 'returnToKept'; review: ReviewState }
  | { kind: 'undoInSorter' | 'undoInToast' | 'reset' };

export interface DeletionOperation {
  kind: 'delete';
  review: ReviewState;
  /** Later prompts are confirmed. */
  promptAnswers: PromptResult[];
  /** The selected items that stay in the library although their prompt resolves as confirmed. */
  retainedMask: number;
  retriesInSmallerBatches: boolean;
}

export interface TrashOperation {
  kind: 'applyTrashAction';
  action: TrashAction;
  /** Over every asset on the device, whether or not the Trash screen shows it. */
  assetMask: number;
}

export type Operation =
  | { kind: 'sort'; action: SortingAction }
  | DeletionOperation
  | TrashOperation
  | { kind: 'changeDevice'; change: DeviceChange; notification: 'event' | 'foreground' | 'none' }
  | { kind: 'enterForeground' | 'relaunch' | 'retryRead' | 'waitForWriteRetry' };

export interface Interruption {
  /** Counts from the start of the operation. Each service call has two checkpoints. */
  checkpointIndex: number;
  event:
    | { kind: 'kill' | 'rejectCall' }
    | { kind: 'changeDevice'; change: DeviceChange }
    | { kind: 'sort'; action: SortingAction };
}

export interface Step {
  operation: Operation;
  interruption: Interruption | null;
}

export interface Scenario {
  templates: AssetTemplate[];
  isWriteOrderReversed: boolean;
  steps: Step[];
}
