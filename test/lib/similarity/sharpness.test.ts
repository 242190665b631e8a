import sharp from 'sharp';
import { getSharpness, isBlurry } from '@/lib/similarity';
import { analyzeImage, analyzeSequence, getSamplePath } from './analyzeImages';
import {
  applyDefocus,
  applyHorizontalMotionBlur,
  renderGradient,
  renderScene,
  renderScreenshot,
} from './generatedImages';

describe('isBlurry', () => {
  it.each([
    ['a blurred sample photograph', () => getSamplePath('dogs-retake-3')],
    ['a defocused scene', () => renderScene('park', { hasBlurredBackground: true })],
    ['camera shake in one direction', () => applyHorizontalMotionBlur(getSamplePath('dogs'), 41)],
  ])('is true for %s', async (_description, createImage) => {
    expect(isBlurry((await analyzeImage(createImage())).features)).toBe(true);
  });

  it.each([
    ['a sharp photograph', () => getSamplePath('dogs')],
    ['a dim but sharp photograph', () => sharp(getSamplePath('dogs')).linear(0.3).toBuffer()],
    ['a close-up with shallow depth of field', () => getSamplePath('dragonfly')],
    [
      'a small sharp subject on a blurred background',
      () => renderScene('park', { personX: 240, hasBlurredBackground: true }),
    ],
    ['a screenshot', () => renderScreenshot('inbox')],
    ['a clear sky', () => renderGradient('steelblue', 'lightblue')],
    ['a black frame', () => renderGradient('black', 'black')],
  ])('is false for %s', async (_description, createImage) => {
    expect(isBlurry((await analyzeImage(createImage())).features)).toBe(false);
  });
});

describe('getSharpness', () => {
  it('decreases as defocus increases', async () => {
    const photos = await analyzeSequence([1, 3, 8].map((sigma) => applyDefocus(getSamplePath('dogs'), sigma)));
    const [slight, moderate, severe] = photos.map(({ features }) => getSharpness(features));

    expect(slight).toBeGreaterThan(moderate);
    expect(moderate).toBeGreaterThan(severe);
  });
});
