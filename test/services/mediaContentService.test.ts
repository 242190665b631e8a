import './mocks/registerMocks';
import { MediaLibraryExtensions } from '@/modules/media-library-extensions';
import { mediaContentService } from '@/services/mediaContentService';
import { addPhoto, addVideo, fakeDevice } from './mocks/fakeDevice';

const SIZES = { colorSize: 1, grayscaleSize: 2 };

describe('getImageSource', () => {
  test('uses the asset id as the URI', () => {
    const { id } = addPhoto();

    expect(mediaContentService.getImageSource(id)).toEqual({ uri: id });
  });
});

describe('loadVideoClip', () => {
  test('returns the asset id for the current version, with no native call', async () => {
    const { id } = addVideo({ isSlowMotion: true });

    expect(await mediaContentService.loadVideoClip(id, 'current')).toMatchObject({ uri: id });
    expect(fakeDevice.nativeCallCount).toBe(0);
  });
});

describe('loadLivePhotoClip', () => {
  test('returns null for a still photo', async () => {
    expect(await mediaContentService.loadLivePhotoClip(addPhoto().id)).toBeNull();
  });
});

describe('isLocallyAvailable', () => {
  test('is true for an asset on the device', async () => {
    expect(await mediaContentService.isLocallyAvailable(addPhoto().id)).toBe(true);
  });
});

describe('readPixelBuffers', () => {
  test('returns buffers in the order given, with null for an undecodable asset', async () => {
    const pixelBuffers = { color: Uint8Array.of(1, 2, 3, 0), grayscale: Uint8Array.of(4, 5, 6, 7) };
    const [decodable, undecodable] = [addPhoto({ pixelBuffers }), addPhoto()];

    const results = await mediaContentService.readPixelBuffers([undecodable.id, decodable.id], SIZES);

    expect(results).toEqual([null, pixelBuffers]);
  });

  test('reads a batch with one native call', async () => {
    const readPixelBuffers = jest.spyOn(MediaLibraryExtensions, 'readPixelBuffers');
    const assetIds = [addPhoto().id, addPhoto().id];

    await mediaContentService.readPixelBuffers(assetIds, SIZES);

    expect(readPixelBuffers.mock.calls).toEqual([[assetIds, SIZES.colorSize, SIZES.grayscaleSize]]);
  });
});
