import './mocks/registerMocks';
import { MediaLibraryExtensions } from '@/modules/media-library-extensions';
import { mediaLibraryService } from '@/services/mediaLibraryService';
import type { AssetMetadata } from '@/types/media.types';
import { addPhoto, addVideo, fakeDevice } from './mocks/fakeDevice';

async function listFirstAsset(): Promise<AssetMetadata> {
  const [asset] = await mediaLibraryService.listAssets();
  return asset;
}

describe('listAssets', () => {
  test.each([null, -1])('uses the modification time when the capture date is %s', async (creationTime) => {
    addPhoto({ creationTime, modificationTime: 5000 });

    expect(await listFirstAsset()).toMatchObject({ creationTime: 5000 });
  });

  test('reports no creation time when both dates are missing', async () => {
    addPhoto({ creationTime: null, modificationTime: null });

    expect(await listFirstAsset()).toMatchObject({ creationTime: null });
  });

  test('reports negative dimensions as 0', async () => {
    addPhoto({ width: -1, height: -1 });

    expect(await listFirstAsset()).toMatchObject({ width: 0, height: 0 });
  });
});

describe('fingerprint', () => {
  test('consists of the raw capture date and the file name', async () => {
    addPhoto({ filename: 'IMG_7.jpg', creationTime: 1000 });

    expect(await listFirstAsset()).toMatchObject({ fingerprint: '1000:IMG_7.jpg' });
  });

  test('does not change when a file without a capture date is modified', async () => {
    const photo = addPhoto({ creationTime: null, modificationTime: 1000 });
    const { fingerprint } = await listFirstAsset();

    photo.modificationTime = 2000;

    expect(await listFirstAsset()).toMatchObject({ fingerprint });
  });
});

describe('isScreenCapture', () => {
  test.each([
    ['Pictures/Screenshots/', '20240131.png'],
    ['DCIM/Screen recordings/', '20240131.mp4'],
    ['DCIM/ScreenRecorder/', '20240131.mp4'],
    ['Download/', 'Screenshot_20240131-101500.png'],
    ['Download/', 'Screen_Recording_20240131.mp4'],
    ['Movies/', 'screen-20240131-101500.mp4'],
  ])('is true for %s%s', async (relativePath, filename) => {
    addVideo({ relativePath, filename });

    expect(await listFirstAsset()).toMatchObject({ isScreenCapture: true });
  });

  test.each([
    ['DCIM/Camera/', 'PXL_20240131.jpg'],
    ['Pictures/Sunscreen/', 'screen door.jpg'],
    ['DCIM/Camera/', null],
  ])('is false for %s%s', async (relativePath, filename) => {
    addPhoto({ relativePath, filename });

    expect(await listFirstAsset()).toMatchObject({ isScreenCapture: false });
  });
});

describe('setFavorite', () => {
  test('returns "cancelled" when the user refuses', async () => {
    fakeDevice.promptResult = 'cancelled';

    expect(await mediaLibraryService.setFavorite(addPhoto().id, true)).toBe('cancelled');
  });

  test('rejects when the system confirms without writing the flag', async () => {
    jest.spyOn(MediaLibraryExtensions, 'setAssetsFavorite').mockResolvedValue('confirmed');

    await expect(mediaLibraryService.setFavorite(addPhoto().id, true)).rejects.toThrow('did not set isFavorite');
  });
});
