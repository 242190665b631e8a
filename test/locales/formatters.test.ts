import { createLocalization } from '@/locales/createLocalization';

const english = createLocalization('en', false, 'android');
const AFTERNOON = new Date(2026, 10, 14, 16, 5).getTime();

const normalizeSpaces = (text: string | null) => text?.replace(/\s/g, ' ') ?? null;

test.each([
  ['en', false, 'Nov 14, 2026 · 4:05 PM'],
  ['en', true, 'Nov 14, 2026 · 16:05'],
  ['de', true, '14. Nov. 2026 · 16:05'],
  ['ja', true, '2026年11月14日 · 16:05'],
  ['ar', false, '14 نوفمبر 2026 · 4:05 م'],
] as const)('a time in %s with uses24HourClock %s reads %s', (languageTag, uses24HourClock, expectedText) => {
  const { formatDateTime } = createLocalization(languageTag, uses24HourClock, 'ios');

  expect(normalizeSpaces(formatDateTime(AFTERNOON))).toBe(expectedText);
});

test('midnight reads as 12 AM', () => {
  expect(english.formatDateTime(new Date(2026, 0, 1).getTime())).toBe('Jan 1, 2026 · 12:00 AM');
});

test.each([
  [5, '0:05'],
  [59.6, '1:00'],
  [3725, '1:02:05'],
  [-3, '0:00'],
  [NaN, '0:00'],
])('a duration of %d s reads %s', (durationSec, expectedText) => {
  expect(english.formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [0, '0 KB'],
  [3_840_000, '3.8 MB'],
  [412_400_000, '412 MB'],
  [999_600_000, '1 GB'],
  [1_250_000_000_000, '1.3 TB'],
])('%d bytes read %s', (byteCount, expectedText) => {
  expect(normalizeSpaces(english.formatBytes(byteCount))).toBe(expectedText);
});

test('a size uses the separator and unit of the language', () => {
  expect(normalizeSpaces(createLocalization('fr', true, 'ios').formatBytes(1_200_000_000))).toBe('1,2 Go');
});

test.each([
  ['android', 0, '2 GB'],
  ['android', 1, 'at least 2 GB'],
  ['ios', 0, 'up to 2 GB'],
  ['ios', 1, 'up to 2 GB, plus 1 of unknown size'],
  ['ios', 3, null],
] as const)('on %s, freeable space with %i of 3 sizes unknown reads %s', (platform, unknownCount, expectedText) => {
  const { formatFreeableSize } = createLocalization('en', false, platform);

  expect(normalizeSpaces(formatFreeableSize({ itemCount: 3, byteCount: 2e9, unknownCount }))).toBe(expectedText);
});
