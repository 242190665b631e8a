import { SHARE_FILE_TIMEOUT_MS } from '@/constants/media';
import type { MediaItem } from '@/types/media.types';
import type { Services, ShareFile, ShareService } from '@/types/services.types';
import { logError, runInBackground } from '@/utils/logger';
import { getLoadState, type LoadResult, type LoadState } from './loadState';

interface ShareContext {
  services: Pick<Services, 'share' | 'mediaContent'>;
  isOnline(): boolean;
  /** Once aborted, the copy is discarded instead of presented. */
  signal: AbortSignal;
}

/** The system cannot cancel a copy, so one that finishes after the timeout is discarded then. */
function createFileWithTimeout(share: ShareService, item: MediaItem): Promise<ShareFile> {
  const pendingFile = share.createShareFile(item);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`createShareFile did not settle within ${SHARE_FILE_TIMEOUT_MS} ms`));
      runInBackground(
        `Copying ${item.id} failed after its timeout`,
        pendingFile.then((file) => file.discard()),
      );
    }, SHARE_FILE_TIMEOUT_MS);
    pendingFile.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Hands a temporary copy of `item` to the share sheet. Never rejects: a state other than `ready` names the failure. */
export async function shareItem(item: MediaItem, { services, isOnline, signal }: ShareContext): Promise<LoadState> {
  let isLocal = true;
  const getShareState = (result: LoadResult) => getLoadState({ result, isLocal, isOnline: isOnline() });

  try {
    isLocal = await services.mediaContent.isLocallyAvailable(item.id);
    if (getShareState('pending') === 'offline') return 'offline';
    const file = await createFileWithTimeout(services.share, item);
    if (signal.aborted) file.discard();
    else await file.presentShareSheet();
    return 'ready';
  } catch (error) {
    logError(`Sharing ${item.id} failed`, error);
    return getShareState('failed');
  }
}
