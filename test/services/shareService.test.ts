import './mocks/registerMocks';
import { shareAsync } from 'expo-sharing';
import { SHARE_FILE_MAX_AGE_MS } from '@/constants/limits';
import { createShareService } from '@/services/shareService';
import type { ShareFile, ShareService } from '@/types/services.types';
import { addPhoto, CACHE_PATH, fakeDevice, listAppFilePaths, type FakeAsset } from './mocks/fakeDevice';

jest.useFakeTimers();

let shareService: ShareService;

beforeEach(() => {
  shareService = createShareService();
});

function createPhotoShareFile(overrides?: Partial<FakeAsset>): Promise<ShareFile> {
  return shareService.createShareFile({ id: addPhoto(overrides).id, mediaType: 'photo' });
}

describe('createShareFile', () => {
  test.each([
    'IMG_1.jpg',
    'Trip #2.jpg',
    '100% done.jpg',
    'a%20b%2F.jpg',
    'really?.jpg',
    'two..dots.jpg',
    '..hidden.jpg',
    'note: [1] | 2.jpg',
    '写真 😀.jpg',
  ])('keeps the file name "%s"', async (filename) => {
    const shareFile = await createPhotoShareFile({ filename });

    await shareFile.presentShareSheet();

    expect(fakeDevice.sharedFiles).toMatchObject([{ name: filename, content: 'original' }]);
  });

  test.each(['../../escape.jpg', '..', '.', ''])(
    'writes a file named "%s" inside its share directory',
    async (filename) => {
      await createPhotoShareFile({ filename });

      expect(listAppFilePaths()).toEqual([expect.stringMatching(`^${CACHE_PATH}/shares/[^/]+/[^/]+$`)]);
    },
  );

  test('makes separate copies of two assets with the same file name', async () => {
    await createPhotoShareFile({ filename: 'IMG_1.jpg' });
    await createPhotoShareFile({ filename: 'IMG_1.jpg' });

    expect(listAppFilePaths()).toHaveLength(2);
  });

  test('leaves no file when the copy fails', async () => {
    fakeDevice.isDiskFull = true;

    await expect(createPhotoShareFile()).rejects.toThrow('No space left');
    expect(listAppFilePaths()).toEqual([]);
  });

  test('rejects when access is revoked', async () => {
    fakeDevice.accessState = 'denied';

    await expect(createPhotoShareFile()).rejects.toThrow('Library access is required');
  });
});

describe('ShareFile', () => {
  test('removes the copy on discard', async () => {
    const shareFile = await createPhotoShareFile();

    shareFile.discard();

    expect(listAppFilePaths()).toEqual([]);
  });

  test('removes the copy when the share sheet fails to open', async () => {
    const shareFile = await createPhotoShareFile();
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share is in progress'));

    await expect(shareFile.presentShareSheet()).rejects.toThrow('Another share is in progress');
    expect(listAppFilePaths()).toEqual([]);
  });
});

describe('removeExpiredFiles', () => {
  test('resolves when nothing was ever shared', async () => {
    await expect(shareService.removeExpiredFiles()).resolves.toBeUndefined();
  });

  test('removes, after a later launch, the file of a share during which the app was killed', async () => {
    const shareFile = await createPhotoShareFile();
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
    void shareFile.presentShareSheet();
    jest.advanceTimersByTime(SHARE_FILE_MAX_AGE_MS + 1);

    await createShareService().removeExpiredFiles();

    expect(listAppFilePaths()).toEqual([]);
  });

  test('removes a file that was created before the clock was set back', async () => {
    await createPhotoShareFile();
    jest.setSystemTime(Date.now() - 2 * SHARE_FILE_MAX_AGE_MS);

    await createShareService().removeExpiredFiles();

    expect(listAppFilePaths()).toEqual([]);
  });

  test('keeps the file of a share that is still in progress', async () => {
    await createPhotoShareFile();
    jest.advanceTimersByTime(SHARE_FILE_MAX_AGE_MS + 1);

    await shareService.removeExpiredFiles();

    expect(listAppFilePaths()).toHaveLength(1);
  });
});
