import './mocks/registerMocks';
import { File } from 'expo-file-system';
import { MediaSubtype } from 'expo-media-library';
import { createShareService } from '@/services/shareService';
import { addPhoto, addVideo, fakeDevice, listAppFilePaths, type FakeAsset } from './mocks/fakeDevice';

async function shareAsset(asset: FakeAsset): Promise<void> {
  const mediaType = asset.mediaType === 'video' ? 'video' : 'photo';
  const shareFile = await createShareService().createShareFile({ id: asset.id, mediaType });
  await shareFile.presentShareSheet();
}

test('shares an edited photo with the extension of the edit', async () => {
  await shareAsset(addPhoto({ filename: 'IMG_1.HEIC', editedExtension: '.jpg' }));

  expect(fakeDevice.sharedFiles).toMatchObject([{ name: 'IMG_1.jpg', content: 'edited' }]);
});

test('shares an edited video with the extension of the edit', async () => {
  await shareAsset(addVideo({ filename: 'IMG_1.MP4', editedExtension: '.mov' }));

  expect(fakeDevice.sharedFiles).toMatchObject([{ name: 'IMG_1.mov', content: 'edited' }]);
});

test('shares a Live Photo as its still image', async () => {
  await shareAsset(addPhoto({ filename: 'IMG_1.HEIC', mediaSubtypes: [MediaSubtype.LIVE_PHOTO] }));

  expect(fakeDevice.sharedFiles).toMatchObject([{ name: 'IMG_1.HEIC', content: 'original' }]);
});

test('shares a slow-motion video with its effect', async () => {
  await shareAsset(addVideo({ filename: 'Jump #1 50%.MOV', isSlowMotion: true }));

  expect(fakeDevice.sharedFiles).toMatchObject([{ name: 'Jump #1 50%.mov', content: 'slow motion' }]);
});

test('declares no content type', async () => {
  await shareAsset(addPhoto());

  expect(fakeDevice.sharedFiles[0].options).toEqual({});
});

test('removes the copy when the share sheet closes', async () => {
  await shareAsset(addPhoto());

  expect(listAppFilePaths()).toEqual([]);
});

test('removes a slow-motion export when the share sheet closes', async () => {
  await shareAsset(addVideo({ isSlowMotion: true }));

  expect(listAppFilePaths()).toEqual([]);
});

test('removes a slow-motion export that cannot be moved', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('Input/output error'));

  await expect(shareAsset(addVideo({ isSlowMotion: true }))).rejects.toThrow('Input/output error');
  expect(listAppFilePaths()).toEqual([]);
});

test('leaves no file when the download fails', async () => {
  fakeDevice.isOnline = false;

  await expect(shareAsset(addPhoto({ isInCloud: true }))).rejects.toThrow('Failed to download');
  expect(listAppFilePaths()).toEqual([]);
});
