import { statSync } from 'node:fs';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { type AnalyzedPhoto, getSharpness, type SimilarityItem, suggestBestShot } from '@/lib/similarity';
import type { Choice } from '@/types/decision.types';
import { analyzeImage, DAY_MS, getSamplePath } from './analyzeImages';

const ORIGINAL_PATH = getSamplePath('dogs');

function updateItem({ item, features }: AnalyzedPhoto, overrides: Partial<SimilarityItem>): AnalyzedPhoto {
  return { item: { ...item, ...overrides }, features };
}

function getSuggestion(members: AnalyzedPhoto[], choices: Record<string, Choice | null> = {}) {
  const suggestion = suggestBestShot(members, ({ id }) => choices[id] ?? null);
  return (
    suggestion && { id: suggestion.bestShot.id, reason: suggestion.reason, marks: Object.fromEntries(suggestion.marks) }
  );
}

describe('suggestBestShot', () => {
  let original: AnalyzedPhoto;
  let blurred: AnalyzedPhoto;
  let smallCopy: AnalyzedPhoto;

  beforeAll(async () => {
    original = await analyzeImage(ORIGINAL_PATH, { id: 'original' });
    blurred = await analyzeImage(getSamplePath('dogs-retake-3'), { id: 'blurred', creationTime: 2000 });
    smallCopy = await analyzeImage(sharp(ORIGINAL_PATH).resize(500).sharpen().toBuffer(), {
      id: 'smallCopy',
      creationTime: DAY_MS,
    });
  });

  test('keeps the sharpest retake and marks the rest aside', () => {
    expect(getSuggestion([blurred, original])).toEqual({
      id: 'original',
      reason: 'sharpest',
      marks: { original: 'keep', blurred: 'aside' },
    });
  });

  test('prefers a sharp retake to a blurred one with more pixels', () => {
    expect(getSuggestion([blurred, smallCopy])).toMatchObject({ id: 'smallCopy', reason: 'sharpest' });
  });

  test('prefers the copy with the most pixels, even to one that measures sharper', () => {
    expect(getSharpness(smallCopy.features)).toBeGreaterThan(getSharpness(original.features));
    expect(getSuggestion([smallCopy, original])).toMatchObject({ id: 'original', reason: 'highestResolution' });
  });

  test('prefers the largest copy of the sharpest retake', () => {
    expect(getSuggestion([smallCopy, blurred, original])).toMatchObject({ id: 'original', reason: 'sharpest' });
  });

  test('prefers an original to a converted copy with more than twice its bytes', async () => {
    const convertedImage = await sharp(ORIGINAL_PATH).png().toBuffer();
    const converted = await analyzeImage(convertedImage, { id: 'converted', creationTime: DAY_MS });

    expect(convertedImage.length).toBeGreaterThan(2 * statSync(ORIGINAL_PATH).size);
    expect(getSuggestion([converted, original])).toMatchObject({ id: 'original', reason: 'original' });
  });

  test('gives the reason "original" when the two largest copies have equal dimensions', () => {
    const duplicate = updateItem(original, { id: 'duplicate', creationTime: DAY_MS });

    expect(getSuggestion([smallCopy, duplicate, original])).toMatchObject({ id: 'original', reason: 'original' });
  });

  test('prefers the kept one of two equal copies', () => {
    const duplicate = updateItem(original, { id: 'duplicate', creationTime: DAY_MS });

    expect(getSuggestion([duplicate, original], { duplicate: 'keep' })?.marks).toEqual({
      duplicate: 'keep',
      original: 'aside',
    });
  });

  test('prefers a favorite to a sharper photo', () => {
    expect(getSuggestion([original, updateItem(blurred, { isFavorite: true })])).toMatchObject({
      id: 'blurred',
      reason: 'favorite',
    });
  });

  test('passes over a sharper photo that is already aside', () => {
    expect(getSuggestion([original, blurred], { original: 'aside' })?.marks).toEqual({
      original: 'aside',
      blurred: 'keep',
    });
  });

  test('gives no reason when a sharper photo is already aside', () => {
    expect(getSuggestion([original, blurred], { original: 'aside' })?.reason).toBeNull();
  });

  test('returns null when every member is already aside', () => {
    expect(getSuggestion([original, blurred], { original: 'aside', blurred: 'aside' })).toBeNull();
  });

  test('never marks the best shot, a favorite or a kept photo aside', () => {
    const state = fc.record({
      isFavorite: fc.boolean(),
      choice: fc.constantFrom<Choice | null>('keep', 'aside', null),
    });

    fc.assert(
      fc.property(fc.tuple(state, state, state), (states) => {
        fc.pre(states.some(({ choice }) => choice !== 'aside'));
        const members = [smallCopy, blurred, original].map(({ item, features }, index) => ({
          item: { ...item, ...states[index] },
          features,
        }));

        const suggestion = suggestBestShot(members, ({ choice }) => choice);

        expect(['keep', null]).toContain(suggestion?.bestShot.choice);
        const protectedMembers = members.filter(
          ({ item }) => item === suggestion?.bestShot || item.isFavorite || item.choice === 'keep',
        );
        for (const { item } of protectedMembers) expect(suggestion?.marks.get(item.id)).toBe('keep');
      }),
    );
  });
});
