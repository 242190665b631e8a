import {
  extractImageFeatures,
  IMAGE_FEATURES_BYTE_COUNT,
  IMAGE_FEATURES_VERSION,
  PIXEL_BUFFER_SIZES,
} from '@/lib/similarity';
import { SeededRandom } from '@/test/fakes/SeededRandom';
import type { PixelBuffers } from '@/types/media.types';
import { hashString } from '@/utils/hash';

function createNoiseBuffers(): PixelBuffers {
  const random = new SeededRandom('noise');
  const createNoise = (length: number) => new Uint8Array(length).map(() => random.getInteger(0, 255));
  return {
    color: createNoise(PIXEL_BUFFER_SIZES.colorSize ** 2 * 4),
    grayscale: createNoise(PIXEL_BUFFER_SIZES.grayscaleSize ** 2),
  };
}

describe('extractImageFeatures', () => {
  const buffers = createNoiseBuffers();

  test('returns a fixed number of bytes, within the cache budget of 320', () => {
    expect(extractImageFeatures(buffers)).toHaveLength(IMAGE_FEATURES_BYTE_COUNT);
    expect(IMAGE_FEATURES_BYTE_COUNT).toBeLessThanOrEqual(320);
  });

  test('ignores the unused byte of each colour pixel', () => {
    const color = buffers.color.map((value, index) => (index % 4 === 3 ? 0 : value));

    expect(extractImageFeatures({ ...buffers, color })).toEqual(extractImageFeatures(buffers));
  });

  test.each(['color', 'grayscale'] as const)('rejects a %s buffer of the wrong length', (bufferName) => {
    expect(() => extractImageFeatures({ ...buffers, [bufferName]: new Uint8Array(10) })).toThrow(
      `buffers.${bufferName} has 10 bytes`,
    );
  });

  test('changes its output only together with IMAGE_FEATURES_VERSION', () => {
    const outputHash = hashString(extractImageFeatures(buffers).join());

    expect({ version: IMAGE_FEATURES_VERSION, outputHash }).toEqual({ version: 4, outputHash: 1975198541 });
  });
});
