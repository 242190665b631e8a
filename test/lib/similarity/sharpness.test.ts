import sharp from 'sharp';
import { getSharpness, isBlurry } from '@/lib/similarity';
import { analyzeImage, analyzeSequence, getSamplePath } from './analyzeImages';
import {
  applyDefocus,
  applyHorizontalMotionBlur,
  renderGradient,
  renderScene,
  renderScreenshot,
  renderStripes,
  SCENE_WIDTH,
} from './generatedImages';

describe('isBlurry', () => {
  test.each([
    ['a blurred sample photograph', () => getSamplePath('dogs-retake-3')],
    ['a defocused scene', () => renderScene('park', { hasBlurredBackground: true })],
    ['camera shake in one direction', () => applyHorizontalMotionBlur(getSamplePath('dogs'), 41)],
  ])('is true for %s', async (_description, createImage) => {
    expect(isBlurry((await analyzeImage(createImage())).features)).toBe(true);
  });

  test.each([
    ['a sharp photograph', () => getSamplePath('dogs')],
    ['a dim but sharp photograph', () => sharp(getSamplePath('dogs')).linear(0.3).toBuffer()],
    ['a close-up with shallow depth of field', () => getSamplePath('dragonfly')],
    [
      'a small sharp subject on a blurred background',
      () => renderScene('park', { personX: 240, hasBlurredBackground: true }),
    ],
    ['a photograph of crossing cables against the sky', () => getSamplePath('bridge-portrait')],
    ['a screenshot', () => renderScreenshot('inbox')],
    ['a clear sky', () => renderGradient('steelblue', 'lightblue')],
    ['a black frame', () => renderGradient('black', 'black')],
  ])('is false for %s', async (_description, createImage) => {
    expect(isBlurry((await analyzeImage(createImage())).features)).toBe(false);
  });

  describe.each([
    ['cables', 3, 70],
    ['blinds', 17, 6],
    ['tree trunks', 35, 55],
    ['a horizon', SCENE_WIDTH, SCENE_WIDTH],
  ])('with the parallel edges of %s', (_description, stripeWidth, gapWidth) => {
    test.each([0, 3, 22, 45, 70, 90])('is false at %i degrees', async (angleDegrees) => {
      const { features } = await analyzeImage(renderStripes(stripeWidth, gapWidth, angleDegrees));

      expect(isBlurry(features)).toBe(false);
    });

    test('is true when they are defocused', async () => {
      const { features } = await analyzeImage(applyDefocus(await renderStripes(stripeWidth, gapWidth, 22), 4));

      expect(isBlurry(features)).toBe(true);
    });
  });
});

describe('getSharpness', () => {
  test('decreases as defocus increases', async () => {
    const photos = await analyzeSequence([1, 3, 8].map((sigma) => applyDefocus(getSamplePath('dogs'), sigma)));
    const [slight, moderate, severe] = photos.map(({ features }) => getSharpness(features));

    expect(slight).toBeGreaterThan(moderate);
    expect(moderate).toBeGreaterThan(severe);
  });

  test('is lower for camera shake that leaves parallel streaks than for the sharp photograph', async () => {
    const imagePath = getSamplePath('dogs');
    const photos = await analyzeSequence([imagePath, applyHorizontalMotionBlur(imagePath, 101)]);
    const [steady, shaken] = photos.map(({ features }) => getSharpness(features));

    expect(shaken).toBeLessThan(steady);
  });
});
