import sharp from 'sharp';
import { analyzeSequence, getGroupedIndexes, getSamplePath, groupPhotos } from './analyzeImages';
import {
  renderPhotographedPage,
  renderScannedPage,
  renderScene,
  renderScreenshot,
  SCENE_WIDTH,
  spliceScenes,
} from './generatedImages';

const RETAKE_PAIR = ['dogs', 'dogs-retake-1'].map(getSamplePath);

describe('retakes', () => {
  test('groups the retakes of each sample scene, including the blurred one', async () => {
    const names = ['dogs', 'paint-brushes'].flatMap((name) => [
      name,
      `${name}-retake-1`,
      `${name}-retake-2`,
      `${name}-retake-3`,
    ]);

    expect(getGroupedIndexes(await analyzeSequence(names.map(getSamplePath)))).toEqual([
      [0, 1, 2, 3],
      [4, 5, 6, 7],
    ]);
  });

  test('does not group different scenes taken seconds apart', async () => {
    const names = ['autumn-ridge', 'mountain-path', 'stream', 'fig', 'dragonfly', 'nuthatch', 'bridge', 'sunset'];

    expect(getGroupedIndexes(await analyzeSequence(names.map(getSamplePath)))).toEqual([]);
  });

  test('groups a retake with different framing and exposure', async () => {
    const retake = sharp(await renderScene('garden', { panX: 70 }))
      .linear(0.7)
      .toBuffer();

    expect(getGroupedIndexes(await analyzeSequence([renderScene('garden'), retake]))).toEqual([[0, 1]]);
  });

  test('leaves out an unrelated photo between two retakes', async () => {
    const photos = await analyzeSequence(['dogs', 'bridge', 'dogs-retake-1'].map(getSamplePath));

    expect(getGroupedIndexes(photos)).toEqual([[0, 2]]);
  });

  test('does not group photos taken an hour apart', async () => {
    expect(getGroupedIndexes(await analyzeSequence(RETAKE_PAIR, { intervalMs: 3_600_000 }))).toEqual([]);
  });

  test('does not group undated photos', async () => {
    expect(getGroupedIndexes(await analyzeSequence(RETAKE_PAIR, { creationTime: null }))).toEqual([]);
  });

  test('groups a burst of nearly identical frames as retakes, not copies', async () => {
    const frames = Array.from({ length: 8 }, (_value, index) => renderScene('park', { personX: 200 + index }));
    const photos = await analyzeSequence(frames, { intervalMs: 100 });

    expect(groupPhotos(photos)).toEqual([{ id: '0', kind: 'retakes', members: photos }]);
  });

  test('splits a slow pan, so that the frames of each group overlap', async () => {
    const framesPerSceneWidth = 6;
    const frames = Array.from({ length: 3 * framesPerSceneWidth }, (_value, index) =>
      renderScene('valley', { panX: (index * SCENE_WIDTH) / framesPerSceneWidth }),
    );

    const groups = getGroupedIndexes(await analyzeSequence(frames));

    expect(groups.length).toBeGreaterThanOrEqual(3);
    for (const indexes of groups) expect(Math.max(...indexes) - Math.min(...indexes)).toBeLessThan(framesPerSceneWidth);
  });

  test('does not merge two groups through one photo that resembles both', async () => {
    const scenes = await Promise.all(
      ['garden', 'valley'].flatMap((seed) => [renderScene(seed), renderScene(seed, { panX: 10 })]),
    );
    const photos = await analyzeSequence([...scenes, spliceScenes(scenes[0], scenes[2])]);

    expect(getGroupedIndexes([photos[1], photos[4]])).toEqual([[0, 1]]);
    expect(getGroupedIndexes(photos)).toEqual([
      [0, 1],
      [2, 3, 4],
    ]);
  });

  test.each([
    ['scanned pages', renderScannedPage],
    ['photographed pages', renderPhotographedPage],
    ['light screenshots', (seed: string) => renderScreenshot(seed)],
    ['dark screenshots', (seed: string) => renderScreenshot(seed, { isDark: true })],
  ])('does not group different %s with one layout', async (_description, renderImage) => {
    expect(getGroupedIndexes(await analyzeSequence(['first', 'second', 'third'].map(renderImage)))).toEqual([]);
  });

  test('does not group screen captures that show similar photographs', async () => {
    expect(getGroupedIndexes(await analyzeSequence(RETAKE_PAIR, { isScreenCapture: true }))).toEqual([]);
  });
});
