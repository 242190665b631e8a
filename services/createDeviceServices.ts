import { Platform } from 'react-native';
import type { Services } from '@/types/services.types';
import { runInBackground } from '@/utils/logger';
import { accessService } from './accessService';
import { cacheService } from './cacheService';
import { keyValueService } from './keyValueService';
import { mediaContentService } from './mediaContentService';
import { mediaLibraryService } from './mediaLibraryService';
import { networkService } from './networkService';
import { createShareService } from './shareService';
import { systemService } from './systemService';
import { removeOrphanedClips } from './temporaryClips';
import { trashService } from './trashService';

/** Call once, at launch: it also removes the temporary clips that an earlier process left. */
export function createDeviceServices(): Services {
  if (Platform.OS === 'ios') runInBackground('Failed to remove orphaned clips', removeOrphanedClips());

  return {
    access: accessService,
    mediaLibrary: mediaLibraryService,
    mediaContent: mediaContentService,
    trash: Platform.OS === 'android' ? trashService : null,
    share: createShareService(),
    keyValue: keyValueService,
    cache: cacheService,
    network: networkService,
    system: systemService,
  };
}
