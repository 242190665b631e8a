import { IMAGE_FEATURES_BYTE_COUNT, type ImageFeatures } from '@/lib/similarity';
import { CopyIndex } from '@/lib/similarity/CopyIndex';
import { FEATURE_FIELDS } from '@/lib/similarity/featureFormat';
import { SeededRandom } from '@/test/fakes/SeededRandom';

const SEEDS = Array.from({ length: 300 }, (_value, index) => index);

function createRandomFeatures(seed: number): ImageFeatures {
  const random = new SeededRandom(seed);
  return new Uint8Array(IMAGE_FEATURES_BYTE_COUNT).map(() => random.getInteger(0, 255));
}

function clearFirstLayoutRow(features: ImageFeatures): ImageFeatures {
  return features.fill(0, FEATURE_FIELDS.layoutHash.start, FEATURE_FIELDS.layoutHash.start + 4);
}

describe('CopyIndex', () => {
  test('finds each value, and no other, after the table has grown', () => {
    const index = new CopyIndex<number>();
    for (const seed of SEEDS) index.addValue(createRandomFeatures(seed), seed);

    expect(SEEDS.flatMap((seed) => [...index.findCandidates(createRandomFeatures(seed))])).toEqual(SEEDS);
  });

  test('finds a value by one shared layout row', () => {
    const index = new CopyIndex<string>();
    index.addValue(clearFirstLayoutRow(createRandomFeatures(1)), 'original');

    expect([...index.findCandidates(clearFirstLayoutRow(createRandomFeatures(2)))]).toEqual(['original']);
  });

  test('returns a bounded number of candidates for a row that every photo shares', () => {
    const index = new CopyIndex<number>();
    for (const seed of SEEDS) index.addValue(clearFirstLayoutRow(createRandomFeatures(seed)), seed);

    expect(index.findCandidates(clearFirstLayoutRow(createRandomFeatures(-1))).size).toBe(8);
  });
});
