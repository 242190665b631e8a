import './mocks/registerMocks';
import { createDeviceServices } from '@/services/createDeviceServices';
import { addPhoto } from './mocks/fakeDevice';

test('has a trash service that lists what the media library service trashed', async () => {
  const { mediaLibrary, trash } = createDeviceServices();
  const { id } = addPhoto();

  await mediaLibrary.trashAssets([id]);

  expect(await trash?.listTrashedAssets()).toMatchObject([{ id }]);
});
