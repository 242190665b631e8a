import { type AnalyzedPhoto, PhotoGrouper } from '@/lib/similarity';
import { splitIntoBatches } from '@/utils/arrays';
import { analyzeSequence, getGroupedIndexes, getSamplePath, groupPhotos } from './analyzeImages';
import { recompressImage } from './generatedImages';

describe('PhotoGrouper', () => {
  let photos: AnalyzedPhoto[];

  beforeAll(async () => {
    const names = ['paint-brushes', 'paint-brushes-retake-1', 'bridge', 'fig', 'sunset', 'dogs-retake-1', 'dogs'];
    photos = await analyzeSequence([recompressImage(getSamplePath('dogs'), 300), ...names.map(getSamplePath)]);
  });

  test('has no groups before any photo is added', () => {
    expect(new PhotoGrouper().getGroups()).toEqual([]);
  });

  test('puts a copy, its original and their retake in one group of retakes', () => {
    expect(groupPhotos(photos)).toContainEqual({
      id: '0',
      kind: 'retakes',
      members: [photos[0], photos[6], photos[7]],
    });
  });

  test('orders groups by their newest member, not by when they were found', () => {
    expect(groupPhotos(photos).map(({ id }) => id)).toEqual(['0', '1']);
  });

  test.each([1, 2, 7])('gives the same groups for batches of %i as for one batch', (batchSize) => {
    const grouper = new PhotoGrouper();
    for (const batch of splitIntoBatches(photos, batchSize)) {
      grouper.addPhotos(batch);
      grouper.getGroups();
    }

    expect(grouper.getGroups()).toEqual(groupPhotos(photos));
  });

  test('returns the same array after a batch that changes no group', () => {
    const grouper = new PhotoGrouper();
    grouper.addPhotos(photos.slice(0, 3));
    const groups = grouper.getGroups();

    grouper.addPhotos(photos.slice(3, 6));

    expect(grouper.getGroups()).toBe(groups);
  });

  test('keeps the identity of a group while another one changes', () => {
    const grouper = new PhotoGrouper();
    grouper.addPhotos(photos.slice(0, 3));
    const [group] = grouper.getGroups();

    grouper.addPhotos(photos.slice(3));

    expect(grouper.getGroups()[1]).toBe(group);
  });

  test('reads features from an unaligned subarray', () => {
    const unalignedPhotos = photos.map(({ item, features }) => ({
      item,
      features: Uint8Array.of(255, ...features, 255).subarray(1, -1),
    }));

    expect(getGroupedIndexes(unalignedPhotos)).toEqual(getGroupedIndexes(photos));
  });
});
