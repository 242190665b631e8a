import { getSwipeProgress, resolveSwipe } from '@/lib/decisions/swipe';

/** The distance threshold is 140. */
const CARD_WIDTH = 400;

test.each([
  { translationX: 141, velocityX: 0, expected: 'keep' },
  { translationX: -141, velocityX: 0, expected: 'aside' },
  { translationX: 140, velocityX: 800, expected: null },
  { translationX: 10, velocityX: 801, expected: 'keep' },
  { translationX: -10, velocityX: -801, expected: 'aside' },
  { translationX: -200, velocityX: 800, expected: 'aside' },
  { translationX: -200, velocityX: 801, expected: null },
  { translationX: 0, velocityX: -2000, expected: null },
])(
  'a release at $translationX pt and $velocityX pt/s resolves to $expected',
  ({ translationX, velocityX, expected }) => {
    expect(resolveSwipe(translationX, velocityX, CARD_WIDTH)).toBe(expected);
  },
);

test('swipe progress is the travel toward the threshold, limited to -1 and 1', () => {
  const progress = [-300, -70, 0, 140, 300].map((translationX) => getSwipeProgress(translationX, CARD_WIDTH));

  expect(progress).toEqual([-1, -0.5, 0, 1, 1]);
});
