import './mocks/registerMocks';
import { File } from 'expo-file-system';
import { MediaSubtype } from 'expo-media-library';
import { mediaContentService } from '@/services/mediaContentService';
import { addPhoto, addVideo, fakeDevice, listAppFilePaths } from './mocks/fakeDevice';

const LIVE_PHOTO = { mediaSubtypes: [MediaSubtype.LIVE_PHOTO] };

function listAppFileUris(): string[] {
  return listAppFilePaths().map((filePath) => `file://${filePath}`);
}

describe('loadLocalThumbnail', () => {
  test('requests a whole number of pixels', async () => {
    expect(await mediaContentService.loadLocalThumbnail(addPhoto().id, 799.5)).toEqual({ width: 800 });
  });

  test('falls back to the small thumbnail of a cloud-only asset', async () => {
    const { id } = addPhoto({ isInCloud: true, localPixelSize: 256 });

    expect(await mediaContentService.loadLocalThumbnail(id, 800)).toEqual({ width: 256 });
  });

  test('returns null when no thumbnail is on the device', async () => {
    const { id } = addPhoto({ isInCloud: true, localPixelSize: 0 });

    expect(await mediaContentService.loadLocalThumbnail(id, 800)).toBeNull();
  });
});

describe('isLocallyAvailable', () => {
  test('is false for a cloud-only asset, without downloading it', async () => {
    expect(await mediaContentService.isLocallyAvailable(addPhoto({ isInCloud: true }).id)).toBe(false);
    expect(fakeDevice.downloadCount).toBe(0);
  });
});

describe('loadVideoClip', () => {
  test("returns a copy in the app's container for the original version", async () => {
    const clip = await mediaContentService.loadVideoClip(addVideo().id, 'original');

    expect(listAppFileUris()).toEqual([clip.uri]);
  });

  test('deletes only its own copy on release', async () => {
    const { id } = addVideo();
    const releasedClip = await mediaContentService.loadVideoClip(id, 'original');
    const playingClip = await mediaContentService.loadVideoClip(id, 'original');

    releasedClip.release();

    expect(listAppFileUris()).toEqual([playingClip.uri]);
  });

  test('leaves no file when the copy fails', async () => {
    fakeDevice.isDiskFull = true;

    await expect(mediaContentService.loadVideoClip(addVideo().id, 'original')).rejects.toThrow('No space left');
    expect(listAppFileUris()).toEqual([]);
  });

  test('rejects when access is revoked', async () => {
    fakeDevice.accessState = 'denied';

    await expect(mediaContentService.loadVideoClip(addVideo().id, 'original')).rejects.toThrow('access is required');
  });
});

describe('loadLivePhotoClip', () => {
  test('deletes only its own temporary file on release', async () => {
    const { id } = addPhoto(LIVE_PHOTO);
    const releasedClip = await mediaContentService.loadLivePhotoClip(id);
    const playingClip = await mediaContentService.loadLivePhotoClip(id);

    releasedClip?.release();

    expect(listAppFileUris()).toEqual([playingClip?.uri]);
  });

  test('logs a failed deletion instead of throwing from release', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const clip = await mediaContentService.loadLivePhotoClip(addPhoto(LIVE_PHOTO).id);
    jest.spyOn(File.prototype, 'delete').mockImplementation(() => {
      throw new Error('Input/output error');
    });

    clip?.release();

    expect(warn).toHaveBeenCalledTimes(1);
  });

  test('rejects for a cloud-only asset while offline', async () => {
    const { id } = addPhoto({ ...LIVE_PHOTO, isInCloud: true });
    fakeDevice.isOnline = false;

    await expect(mediaContentService.loadLivePhotoClip(id)).rejects.toThrow('Failed to download');
  });
});
