import './mocks/registerMocks';
import { MediaType } from 'expo-media-library';
import { FIRST_PAGE_SIZE } from '@/constants/limits';
import { mediaLibraryService } from '@/services/mediaLibraryService';
import { addPhoto, addVideo, emitLibraryChange, fakeDevice } from './mocks/fakeDevice';

async function listAssetIds(limit?: number): Promise<string[]> {
  const assets = await mediaLibraryService.listAssets(limit);
  return assets.map(({ id }) => id);
}

describe('listAssets', () => {
  test('converts a photo row', async () => {
    const { id } = addPhoto({ width: 30, height: 40, creationTime: 1000, modificationTime: 2000, isFavorite: true });

    expect(await mediaLibraryService.listAssets()).toMatchObject([
      {
        id,
        mediaType: 'photo',
        isLivePhoto: false,
        isScreenCapture: false,
        isFavorite: true,
        creationTime: 1000,
        modificationTime: 2000,
        durationSec: null,
        width: 30,
        height: 40,
      },
    ]);
  });

  test('converts a video duration to seconds', async () => {
    addVideo({ duration: 12_500 });

    expect(await mediaLibraryService.listAssets()).toMatchObject([{ mediaType: 'video', durationSec: 12.5 }]);
  });

  test('reports unknown dimensions as 0', async () => {
    addVideo({ width: null, height: null });

    expect(await mediaLibraryService.listAssets()).toMatchObject([{ width: 0, height: 0 }]);
  });

  test('keeps a creation time before 1970', async () => {
    const { creationTime } = addPhoto({ creationTime: Date.UTC(1965, 6, 1) });

    expect(await mediaLibraryService.listAssets()).toMatchObject([{ creationTime }]);
  });

  test('omits audio and other files', async () => {
    addPhoto({ mediaType: MediaType.AUDIO });
    addPhoto({ mediaType: MediaType.UNKNOWN });

    expect(await listAssetIds()).toEqual([]);
  });

  test('returns the newest assets when given a limit', async () => {
    const [, newest, second] = [1000, 3000, 2000].map((creationTime) => addPhoto({ creationTime }));

    expect(await listAssetIds(2)).toEqual([newest.id, second.id]);
  });

  test('lists the first page and then 100,000 assets in 500 albums with at most 12 native calls', async () => {
    for (let index = 0; index < 100_000; index++) addPhoto({ relativePath: `Pictures/Screenshots ${index % 500}/` });

    expect(await listAssetIds(FIRST_PAGE_SIZE)).toHaveLength(FIRST_PAGE_SIZE);
    expect(await listAssetIds()).toHaveLength(100_000);
    expect(fakeDevice.nativeCallCount).toBeLessThanOrEqual(12);
  });

  test('rejects when the query fails', async () => {
    fakeDevice.queryError = new Error('Cursor is null');

    await expect(mediaLibraryService.listAssets()).rejects.toThrow('Cursor is null');
  });
});

describe('getAssets', () => {
  test('returns the same metadata as the listing', async () => {
    const assets = [
      addPhoto({ isFavorite: true, relativePath: 'Pictures/Screenshots/' }),
      addVideo({ width: null, height: null, creationTime: null }),
    ];
    const expectedAssets = await mediaLibraryService.listAssets();

    expect(await mediaLibraryService.getAssets(assets.map(({ id }) => id))).toEqual(expectedAssets);
  });

  test('omits a missing asset', async () => {
    const trashed = addPhoto({ isTrashed: true });
    const existing = addPhoto();

    expect(await mediaLibraryService.getAssets([trashed.id, existing.id])).toMatchObject([{ id: existing.id }]);
  });
});

describe('getExistingAssetIds', () => {
  test('returns the ids that are not trashed, in the order given', async () => {
    const [first, trashed, last] = [addPhoto(), addPhoto({ isTrashed: true }), addVideo()];

    expect(await mediaLibraryService.getExistingAssetIds([last.id, trashed.id, first.id])).toEqual([last.id, first.id]);
  });

  test('rejects when the query fails', async () => {
    const { id } = addPhoto();
    fakeDevice.queryError = new Error('Cursor is null');

    await expect(mediaLibraryService.getExistingAssetIds([id])).rejects.toThrow('Cursor is null');
  });

  test('rejects when access is revoked', async () => {
    const { id } = addPhoto();
    fakeDevice.accessState = 'denied';

    await expect(mediaLibraryService.getExistingAssetIds([id])).rejects.toThrow('Library access is required');
  });
});

describe('getAssetSizes', () => {
  test('returns sizes in the order given, with null for an unknown size', async () => {
    const [small, unknown, large] = [100, null, 5_000_000_000].map((byteCount) => addVideo({ byteCount }));

    const byteCounts = await mediaLibraryService.getAssetSizes([large.id, unknown.id, small.id]);

    expect(byteCounts).toEqual([5_000_000_000, null, 100]);
  });
});

describe('trashAssets', () => {
  test('moves the assets to the system trash behind one prompt', async () => {
    const assetIds = [addPhoto().id, addVideo().id];

    expect(await mediaLibraryService.trashAssets(assetIds)).toBe('confirmed');
    expect(fakeDevice.prompts).toEqual([{ action: 'trash', assetIds }]);
  });

  test('returns "cancelled" when the user refuses', async () => {
    fakeDevice.promptResult = 'cancelled';

    expect(await mediaLibraryService.trashAssets([addPhoto().id])).toBe('cancelled');
  });

  test('rejects on a failure, without attempting a permanent deletion', async () => {
    const assetIds = [addPhoto().id];
    fakeDevice.promptResult = new Error('PHPhotosErrorDomain error 3300');

    await expect(mediaLibraryService.trashAssets(assetIds)).rejects.toBe(fakeDevice.promptResult);
    expect(fakeDevice.prompts).toEqual([{ action: 'trash', assetIds }]);
  });

  test('leaves stale ids out of the prompt', async () => {
    const [stale, existing] = [addPhoto({ isTrashed: true }), addPhoto()];

    await mediaLibraryService.trashAssets([stale.id, existing.id]);

    expect(fakeDevice.prompts).toEqual([{ action: 'trash', assetIds: [existing.id] }]);
  });

  test('shows no prompt when every id is stale', async () => {
    expect(await mediaLibraryService.trashAssets([addPhoto({ isTrashed: true }).id])).toBe('confirmed');
    expect(fakeDevice.prompts).toEqual([]);
  });
});

describe('setFavorite', () => {
  test.each([true, false])('writes isFavorite %s', async (isFavorite) => {
    const photo = addPhoto({ isFavorite: !isFavorite });

    expect(await mediaLibraryService.setFavorite(photo.id, isFavorite)).toBe('confirmed');
    expect(photo.isFavorite).toBe(isFavorite);
  });

  test('rejects for a missing asset', async () => {
    const { id } = addPhoto();
    fakeDevice.assets.clear();

    await expect(mediaLibraryService.setFavorite(id, true)).rejects.toThrow(id);
  });
});

describe('subscribeToChanges', () => {
  test('reports an event without details as structural', () => {
    const listener = jest.fn();
    mediaLibraryService.subscribeToChanges(listener);

    emitLibraryChange({ hasIncrementalChanges: false });

    expect(listener.mock.calls).toEqual([[{ kind: 'structural' }]]);
  });

  test('removes the native listener on unsubscribe', () => {
    const unsubscribe = mediaLibraryService.subscribeToChanges(jest.fn());

    unsubscribe();

    expect(fakeDevice.changeListeners.size).toBe(0);
  });
});
