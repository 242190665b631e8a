import './mocks/registerMocks';
import { File } from 'expo-file-system';
import { SHARE_FILE_MAX_AGE_MS } from '@/constants/limits';
import { createShareService } from '@/services/shareService';
import type { MediaType } from '@/types/media.types';
import { addPhoto, addVideo, fakeDevice, listAppFilePaths } from './mocks/fakeDevice';

jest.useFakeTimers();

const shareService = createShareService();

async function shareAsset(id: string, mediaType: MediaType): Promise<void> {
  const shareFile = await shareService.createShareFile({ id, mediaType });
  await shareFile.presentShareSheet();
}

test('declares the MIME type from the media type', async () => {
  await shareAsset(addPhoto().id, 'photo');
  await shareAsset(addVideo().id, 'video');

  expect(fakeDevice.sharedFiles.map(({ options }) => options.mimeType)).toEqual(['image/*', 'video/*']);
});

test('copies with File.copy, which does not block other native calls', async () => {
  const copy = jest.spyOn(File.prototype, 'copy');

  await shareAsset(addVideo().id, 'video');

  expect(copy).toHaveBeenCalledTimes(1);
});

test('keeps the copy for the receiving app until it expires', async () => {
  await shareAsset(addPhoto().id, 'photo');
  jest.advanceTimersByTime(SHARE_FILE_MAX_AGE_MS);

  await shareService.removeExpiredFiles();

  expect(listAppFilePaths()).toEqual([fakeDevice.sharedFiles[0].path]);
});

test('removes the copy once it has expired', async () => {
  await shareAsset(addPhoto().id, 'photo');
  jest.advanceTimersByTime(SHARE_FILE_MAX_AGE_MS + 1);

  await shareService.removeExpiredFiles();

  expect(listAppFilePaths()).toEqual([]);
});

test('removes an expired copy before the next share', async () => {
  await shareAsset(addPhoto().id, 'photo');
  jest.advanceTimersByTime(SHARE_FILE_MAX_AGE_MS + 1);

  await shareAsset(addPhoto().id, 'photo');

  expect(listAppFilePaths()).toEqual([fakeDevice.sharedFiles[1].path]);
});
