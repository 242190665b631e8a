import type { AccessState, SizeTotal } from './media.types';

export interface DeletedAsset {
  assetId: string;
  fingerprint: string | null;
  byteCount: number | null;
}

/** One batch passed to the system's delete prompt. Stored under a unique record id. */
export interface DeletionRecord {
  /** `pending` from before the prompt until the library has been checked for what was removed. */
  status: 'pending' | 'completed';
  deletedAt: number;
  /** The access state at the prompt. Under narrower access, an asset that still exists looks removed. */
  accessState: AccessState;
  /** While pending, the assets in the prompt. Once completed, those that were removed and not restored since. */
  assets: DeletedAsset[];
  /** The total of the assets dropped from `assets` after they could no longer be in the system trash. */
  expiredTotal: SizeTotal | null;
}
