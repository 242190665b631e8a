import './mocks/registerMocks';
import { MediaSubtype, type MediaLibraryAssetsChangeEvent } from 'expo-media-library';
import { mediaLibraryService } from '@/services/mediaLibraryService';
import type { LibraryChange } from '@/types/media.types';
import { addPhoto, addVideo, emitLibraryChange, fakeDevice } from './mocks/fakeDevice';

describe('metadata', () => {
  test('has no fingerprint', async () => {
    addPhoto();

    expect(await mediaLibraryService.listAssets()).toMatchObject([{ fingerprint: null }]);
  });

  test('marks a Live Photo in the listing and in getAssets', async () => {
    const { id } = addPhoto({ mediaSubtypes: [MediaSubtype.LIVE_PHOTO] });

    expect(await mediaLibraryService.listAssets()).toMatchObject([{ isLivePhoto: true }]);
    expect(await mediaLibraryService.getAssets([id])).toMatchObject([{ isLivePhoto: true }]);
  });

  test('marks screenshots and screen recordings', async () => {
    addPhoto({ mediaSubtypes: [MediaSubtype.SCREENSHOT] });
    addVideo({ mediaSubtypes: [MediaSubtype.SCREEN_RECORDING] });

    expect(await mediaLibraryService.listAssets()).toMatchObject([
      { isScreenCapture: true },
      { isScreenCapture: true },
    ]);
  });

  test('is read without downloading a cloud-only asset', async () => {
    const { id } = addVideo({ isInCloud: true });

    await mediaLibraryService.listAssets();
    await mediaLibraryService.getAssets([id]);
    await mediaLibraryService.getAssetSizes([id]);

    expect(fakeDevice.downloadCount).toBe(0);
  });
});

describe('subscribeToChanges', () => {
  function collectChanges(details: Partial<MediaLibraryAssetsChangeEvent>): LibraryChange[] {
    const changes: LibraryChange[] = [];
    mediaLibraryService.subscribeToChanges((change) => changes.push(change));
    emitLibraryChange({
      hasIncrementalChanges: true,
      insertedAssets: [],
      deletedAssets: [],
      updatedAssets: [],
      ...details,
    });
    return changes;
  }

  test('reports an update-only event with its ids', () => {
    expect(collectChanges({ updatedAssets: ['ph://A'] })).toEqual([{ kind: 'update', assetIds: ['ph://A'] }]);
  });

  test.each(['insertedAssets', 'deletedAssets'])('reports an event with %s as structural', (field) => {
    expect(collectChanges({ [field]: ['ph://A'], updatedAssets: ['ph://B'] })).toEqual([{ kind: 'structural' }]);
  });

  test('ignores an event that names no asset', () => {
    expect(collectChanges({})).toEqual([]);
  });
});
