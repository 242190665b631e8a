/** What the loader of an image, a clip or a share file has reported. A timeout counts as `failed`. */
export type LoadResult = 'pending' | 'loaded' | 'failed';

export type LoadState = 'loading' | 'downloading' | 'ready' | 'offline' | 'cloudError' | 'unreadable';

interface LoadConditions {
  result: LoadResult;
  /** Whether the original is on the device; null until that is known. */
  isLocal: boolean | null;
  isOnline: boolean;
}

/** The loaders do not report why they failed, so the cause is derived from the item's location and the network. */
export function getLoadState({ result, isLocal, isOnline }: LoadConditions): LoadState {
  if (result === 'loaded') return 'ready';
  if (isLocal === null) return 'loading';
  if (isLocal) return result === 'failed' ? 'unreadable' : 'loading';
  if (!isOnline) return 'offline';
  return result === 'failed' ? 'cloudError' : 'downloading';
}
