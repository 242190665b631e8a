import sharp from 'sharp';
import { analyzeSequence, DAY_MS, getGroupedIndexes, getSamplePath, groupPhotos } from './analyzeImages';
import { recompressImage, renderGradient, renderPhotographedPage, renderScreenshot } from './generatedImages';

const MONTH_APART = { intervalMs: 30 * DAY_MS };
const ORIGINAL_PATH = getSamplePath('budgie');

describe('copies', () => {
  test.each([
    ['an exact', () => ORIGINAL_PATH],
    ['a recompressed', () => recompressImage(ORIGINAL_PATH)],
    ['a resized', () => recompressImage(ORIGINAL_PATH, 200)],
  ])('groups %s copy with an original that is not its neighbour', async (_description, createCopy) => {
    const unrelatedPaths = ['bridge', 'dogs', 'fig', 'stream', 'sunset'].map(getSamplePath);
    const photos = await analyzeSequence([createCopy(), ...unrelatedPaths, ORIGINAL_PATH], MONTH_APART);

    expect(groupPhotos(photos)).toEqual([{ id: '0', kind: 'copies', members: [photos[0], photos[6]] }]);
  });

  test('groups copies whose dates and dimensions are unknown', async () => {
    const photos = await analyzeSequence([recompressImage(ORIGINAL_PATH, 400), ORIGINAL_PATH], {
      creationTime: null,
      width: 0,
      height: 0,
    });

    expect(getGroupedIndexes(photos)).toEqual([[0, 1]]);
  });

  test.each([
    ['a black-and-white edit', () => sharp(ORIGINAL_PATH).grayscale().toBuffer()],
    ['a stretched version', () => sharp(ORIGINAL_PATH).resize(400, 400, { fit: 'fill' }).toBuffer()],
    ['a crop', () => getSamplePath('budgie-portrait')],
  ])('does not treat %s as a copy', async (_description, createEdit) => {
    expect(getGroupedIndexes(await analyzeSequence([createEdit(), ORIGINAL_PATH], MONTH_APART))).toEqual([]);
  });

  test.each([
    ['black frames', 'black', 'black'],
    ['clear skies', 'steelblue', 'lightblue'],
  ])('does not group two %s', async (_description, topColor, bottomColor) => {
    const image = await renderGradient(topColor, bottomColor);

    expect(getGroupedIndexes(await analyzeSequence([image, image]))).toEqual([]);
  });

  test('does not group screenshots that differ by one small mark', async () => {
    const images = [4, 6].map((badgeWidth) => renderScreenshot('inbox', { badgeWidth }));

    expect(getGroupedIndexes(await analyzeSequence(images, MONTH_APART))).toEqual([]);
  });

  test('finds the exact copy of a screenshot behind many near-identical ones', async () => {
    const images = [2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 2].map((badgeWidth) =>
      renderScreenshot('inbox', { badgeWidth }),
    );

    expect(getGroupedIndexes(await analyzeSequence(images, { isScreenCapture: true }))).toEqual([[0, 11]]);
  });

  test('groups a resized page with its own original only', async () => {
    const [page, otherPage] = await Promise.all(['first', 'second'].map(renderPhotographedPage));
    const photos = await analyzeSequence([recompressImage(page, 420), otherPage, page], MONTH_APART);

    expect(getGroupedIndexes(photos)).toEqual([[0, 2]]);
  });
});
