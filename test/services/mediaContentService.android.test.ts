import './mocks/registerMocks';
import { mediaContentService } from '@/services/mediaContentService';
import { addPhoto, addVideo } from './mocks/fakeDevice';

describe('loadLocalThumbnail', () => {
  test('returns null', async () => {
    expect(await mediaContentService.loadLocalThumbnail(addPhoto().id, 512)).toBeNull();
  });
});

describe('loadVideoClip', () => {
  test('returns the asset id for the original version', async () => {
    const { id } = addVideo();

    expect(await mediaContentService.loadVideoClip(id, 'original')).toMatchObject({ uri: id });
  });
});
