import type { AccessState } from '@/types/media.types';
import type { DevicePlatform, Services } from '@/types/services.types';
import type { FakeAsset } from './createFakeAsset';
import { FakeAccessService } from './FakeAccessService';
import { FakeCacheService } from './FakeCacheService';
import { FakeCloudStorage } from './FakeCloudStorage';
import { FakeKeyValueService } from './FakeKeyValueService';
import { FakeMediaContentService } from './FakeMediaContentService';
import { FakeMediaLibraryService } from './FakeMediaLibraryService';
import { FakeNetworkService } from './FakeNetworkService';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeShareService } from './FakeShareService';
import { FakeSystemService } from './FakeSystemService';
import { FakeTrashService } from './FakeTrashService';

/** One fake device. It outlives the app: a relaunch is a new `App` on the same object. */
export interface FakeServices extends Services {
  library: FakePhotoLibrary;
  cloud: FakeCloudStorage;
  access: FakeAccessService;
  mediaLibrary: FakeMediaLibraryService;
  mediaContent: FakeMediaContentService;
  trash: FakeTrashService | null;
  share: FakeShareService;
  keyValue: FakeKeyValueService;
  cache: FakeCacheService;
  network: FakeNetworkService;
  system: FakeSystemService;
}

export interface FakeServicesOptions {
  platform: DevicePlatform;
  assets?: FakeAsset[];
  access?: AccessState;
}

export function createFakeServices({ platform, assets = [], access = 'full' }: FakeServicesOptions): FakeServices {
  const library = new FakePhotoLibrary(platform);
  library.addAssets(assets);
  library.setAccess(access);
  const network = new FakeNetworkService();
  const cloud = new FakeCloudStorage(network);

  return {
    library,
    cloud,
    access: new FakeAccessService(library),
    mediaLibrary: new FakeMediaLibraryService(library),
    mediaContent: new FakeMediaContentService(library, cloud),
    trash: platform === 'android' ? new FakeTrashService(library) : null,
    share: new FakeShareService(library, cloud),
    keyValue: new FakeKeyValueService(platform),
    cache: new FakeCacheService(),
    network,
    system: new FakeSystemService(library),
  };
}
