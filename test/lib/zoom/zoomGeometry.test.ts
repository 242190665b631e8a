import * as fc from 'fast-check';
import { MAX_DECODED_PIXEL_COUNT, MAX_DECODED_SIDE_LENGTH } from '@/constants/media';
import { resolvePageStep, shouldDismissViewer } from '@/lib/zoom/viewerDrag';
import {
  clampOffset,
  createZoomLayout,
  getDetailScale,
  IDENTITY_TRANSFORM,
  zoomAboutPoint,
} from '@/lib/zoom/zoomGeometry';

const VIEWPORT = { width: 400, height: 800 };
const LANDSCAPE_LAYOUT = createZoomLayout({ width: 4000, height: 3000 }, VIEWPORT);

test('a source of unknown size fills the viewport', () => {
  expect(createZoomLayout({ width: 0, height: 0 }, VIEWPORT).content).toEqual(VIEWPORT);
});

test('content stays centred on an axis where it is smaller than the viewport', () => {
  expect(clampOffset({ scale: 2, x: 500, y: 500 }, LANDSCAPE_LAYOUT)).toEqual({ scale: 2, x: 200, y: 0 });
});

test('the scale does not fall below 1', () => {
  expect(zoomAboutPoint(IDENTITY_TRANSFORM, 0.3, { x: 0, y: 0 }, LANDSCAPE_LAYOUT).scale).toBe(1);
});

test('a 12-megapixel photo is decoded in full for a zoom on a phone', () => {
  const { content } = createZoomLayout({ width: 3024, height: 4032 }, VIEWPORT);

  expect(content.width * 3 * getDetailScale(content, 3)).toBeGreaterThanOrEqual(3024);
});

test('the decoded size for a zoom stays within the bitmap limits on any screen', () => {
  const sideLength = fc.integer({ min: 1, max: 1400 });
  fc.assert(
    fc.property(sideLength, sideLength, fc.integer({ min: 1, max: 4 }), (width, height, pixelRatio) => {
      const pixelsPerPoint = pixelRatio * getDetailScale({ width, height }, pixelRatio);
      expect(Math.round(width * height * pixelsPerPoint ** 2)).toBeLessThanOrEqual(MAX_DECODED_PIXEL_COUNT);
      expect(Math.round(Math.max(width, height) * pixelsPerPoint)).toBeLessThanOrEqual(MAX_DECODED_SIDE_LENGTH);
    }),
  );
});

test.each([
  { translationX: -40, velocityX: -1000, expectedStep: 1 },
  { translationX: 200, velocityX: 0, expectedStep: -1 },
  { translationX: -200, velocityX: 800, expectedStep: 0 },
])(
  'a drag of $translationX pt at $velocityX pt/s steps $expectedStep pages',
  ({ translationX, velocityX, expectedStep }) => {
    expect(resolvePageStep(translationX, velocityX, VIEWPORT.width)).toBe(expectedStep);
  },
);

test('a long drag down that ends in a flick up does not close the viewer', () => {
  expect(shouldDismissViewer(200, -900)).toBe(false);
});
