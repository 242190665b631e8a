import './mocks/registerMocks';
import { mediaLibraryService } from '@/services/mediaLibraryService';
import { trashService } from '@/services/trashService';
import { addPhoto, addVideo, fakeDevice } from './mocks/fakeDevice';

describe('listTrashedAssets', () => {
  test('converts the duration to seconds and the expiry time to milliseconds', async () => {
    const { id } = addVideo({ isTrashed: true, duration: 12_500, byteCount: 900, trashExpirySec: 1_700_000_000 });

    expect(await trashService.listTrashedAssets()).toMatchObject([
      { id, mediaType: 'video', durationSec: 12.5, byteCount: 900, expiresAt: 1_700_000_000_000 },
    ]);
  });

  test.each([null, 0])('reports a column value of %s as unknown', async (value) => {
    addPhoto({ isTrashed: true, duration: value, byteCount: value, trashExpirySec: value });

    expect(await trashService.listTrashedAssets()).toMatchObject([
      { mediaType: 'photo', durationSec: null, byteCount: null, expiresAt: null },
    ]);
  });

  test.each([1000, -1, null])('keeps the fingerprint of an asset whose capture date is %s', async (creationTime) => {
    addPhoto({ creationTime });
    const [{ id, fingerprint }] = await mediaLibraryService.listAssets();

    await mediaLibraryService.trashAssets([id]);

    expect(await trashService.listTrashedAssets()).toMatchObject([{ id, fingerprint }]);
  });

  test('keeps the fingerprint when the system reports the renamed file', async () => {
    const photo = addPhoto({ filename: 'IMG_7.jpg' });
    const [{ fingerprint }] = await mediaLibraryService.listAssets();

    Object.assign(photo, { isTrashed: true, filename: '.trashed-1700000000-IMG_7.jpg' });

    expect(await trashService.listTrashedAssets()).toMatchObject([{ fingerprint }]);
  });

  test('rejects when access is revoked', async () => {
    fakeDevice.accessState = 'denied';

    await expect(trashService.listTrashedAssets()).rejects.toThrow('Library access is required');
  });
});

describe.each([
  ['restoreAssets', 'restore'],
  ['deleteTrashedAssets', 'deletePermanently'],
] as const)('%s', (methodName, action) => {
  test(`shows one ${action} prompt, without an asset that was restored elsewhere`, async () => {
    const [trashed, restored] = [addPhoto({ isTrashed: true }), addPhoto()];

    expect(await trashService[methodName]([trashed.id, restored.id])).toBe('confirmed');
    expect(fakeDevice.prompts).toEqual([{ action, assetIds: [trashed.id] }]);
  });

  test('returns "cancelled" when the user refuses', async () => {
    fakeDevice.promptResult = 'cancelled';

    expect(await trashService[methodName]([addPhoto({ isTrashed: true }).id])).toBe('cancelled');
  });

  test('rejects when access is revoked', async () => {
    const { id } = addPhoto({ isTrashed: true });
    fakeDevice.accessState = 'denied';

    await expect(trashService[methodName]([id])).rejects.toThrow('Library access is required');
  });
});
