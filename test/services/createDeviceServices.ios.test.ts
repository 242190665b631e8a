import './mocks/registerMocks';
import { MediaSubtype } from 'expo-media-library';
import { createDeviceServices } from '@/services/createDeviceServices';
import { addPhoto, addVideo, fakeDevice, listAppFilePaths, TEMPORARY_PATH } from './mocks/fakeDevice';

test('has no trash service', () => {
  expect(createDeviceServices().trash).toBeNull();
});

test('removes the Live Photo clips and slow-motion exports that a killed process left', async () => {
  const { mediaContent } = createDeviceServices();
  await mediaContent.loadLivePhotoClip(addPhoto({ mediaSubtypes: [MediaSubtype.LIVE_PHOTO] }).id);
  await mediaContent.loadVideoClip(addVideo({ isSlowMotion: true }).id, 'original');
  expect(listAppFilePaths()).toHaveLength(2);

  createDeviceServices();

  expect(listAppFilePaths()).toEqual([]);
});

test('keeps the temporary files of other libraries', () => {
  const otherFilePath = `${TEMPORARY_PATH}/download.tmp`;
  fakeDevice.files.set(otherFilePath, 'other');

  createDeviceServices();

  expect(listAppFilePaths()).toEqual([otherFilePath]);
});
