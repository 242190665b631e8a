import { Directory, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';
import { SHARE_FILE_MAX_AGE_MS } from '@/constants/limits';
import type { MediaType } from '@/types/media.types';
import type { ShareService } from '@/types/services.types';
import { runInBackground } from '@/utils/logger';
import { copyAssetToDirectory } from './assetCopy';
import { discardEntry } from './fileRemoval';

/** Holds one directory for each share, named "<creation time in ms>-<sequence number>". */
function getSharesDirectory(): Directory {
  return new Directory(Paths.cache, 'shares');
}

function isShareExpired(directoryName: string): boolean {
  // A creation time in the future means that the clock was set back.
  return Math.abs(Date.now() - Number.parseInt(directoryName, 10)) > SHARE_FILE_MAX_AGE_MS;
}

function getSharingOptions(mediaType: MediaType): SharingOptions {
  // Given a type, iOS may append a second extension.
  if (Platform.OS === 'ios') return {};
  // Given no type, Android guesses one by parsing the file name as a URL, where "#" starts a fragment.
  return { mimeType: mediaType === 'video' ? 'video/*' : 'image/*' };
}

export function createShareService(): ShareService {
  /** Shares that are being copied or presented. They do not expire, however long a download takes. */
  const activeDirectoryNames = new Set<string>();
  let shareCount = 0;

  function createShareDirectory(): Directory {
    shareCount += 1;
    const directory = new Directory(getSharesDirectory(), `${Date.now()}-${shareCount}`);
    directory.create({ intermediates: true });
    activeDirectoryNames.add(directory.name);
    return directory;
  }

  function removeShareDirectory(directory: Directory): void {
    activeDirectoryNames.delete(directory.name);
    discardEntry(directory);
  }

  async function presentShareSheet(directory: Directory, fileUri: string, mediaType: MediaType): Promise<void> {
    try {
      await shareAsync(fileUri, getSharingOptions(mediaType));
    } catch (error) {
      removeShareDirectory(directory);
      throw error;
    }
    // Android resolves before the receiving app has read the file, so the file stays until it expires.
    if (Platform.OS === 'android') activeDirectoryNames.delete(directory.name);
    else removeShareDirectory(directory);
  }

  async function removeExpiredFiles(): Promise<void> {
    const sharesDirectory = getSharesDirectory();
    if (!sharesDirectory.exists) return;
    for (const entry of sharesDirectory.list()) {
      if (!activeDirectoryNames.has(entry.name) && isShareExpired(entry.name)) discardEntry(entry);
    }
  }

  return {
    async createShareFile({ id, mediaType }) {
      runInBackground('Failed to remove expired share files', removeExpiredFiles());
      const directory = createShareDirectory();
      try {
        const fileUri = await copyAssetToDirectory(id, directory);
        return {
          presentShareSheet: () => presentShareSheet(directory, fileUri, mediaType),
          discard: () => removeShareDirectory(directory),
        };
      } catch (error) {
        removeShareDirectory(directory);
        throw error;
      }
    },

    removeExpiredFiles,
  };
}
