import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { groupAssetsByMonth } from '@/lib/library/groupAssetsByMonth';
import { createFakeAsset } from '@/test/fakes/createFakeAsset';
import { setTimeZone } from '@/test/support/timeZone';
import { createItems, NOW } from './createItems';

test.each([
  ['null', null],
  ['NaN', NaN],
  ['Infinity', Infinity],
  ['-Infinity', -Infinity],
  ['the Unix epoch', 0],
  ['-1', -1],
  ['the QuickTime epoch', Date.UTC(1904, 0, 1)],
  ['seconds instead of milliseconds', NOW / 1000],
  ['microseconds instead of milliseconds', NOW * 1000],
  ['before photography', Date.UTC(1601, 0, 1)],
  ['a week ahead', NOW + 7 * DAY_MS],
])('a creation time that is %s is undated', (_, creationTime) => {
  expect(createItems(1, { creationTime })).toMatchObject([{ monthKey: 'undated', creationTime: null }]);
});

test.each([
  ['1890-05', Date.UTC(1890, 4, 15)],
  ['1965-07', Date.UTC(1965, 6, 15)],
  ['1970-03', Date.UTC(1970, 2, 15)],
  ['2026-01', NOW + DAY_MS],
])('a date in %s is plausible', (monthKey, creationTime) => {
  expect(createItems(1, { creationTime })).toMatchObject([{ monthKey, creationTime }]);
});

// Asunción skipped the first hour of October 2023, and Havana repeated the first hour of November 2020.
test.each(['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'America/Asuncion', 'America/Havana'])(
  'times around a month boundary fall in their local month in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    const monthFormat = new Intl.DateTimeFormat('sv-SE', { timeZone, year: 'numeric', month: '2-digit' });
    const intervalMs = 15 * MINUTE_MS;
    const times = [Date.UTC(2020, 10, 1), Date.UTC(2023, 9, 1), Date.UTC(2025, 0, 1)]
      .flatMap((boundary) =>
        Array.from({ length: (2 * DAY_MS) / intervalMs }, (_, index) => boundary - DAY_MS + index * intervalMs),
      )
      .flatMap((time) => [time - 1, time]);
    const assets = [...times, ...[...times].reverse()].map((creationTime) => createFakeAsset({ creationTime }));

    const groups = [...groupAssetsByMonth(assets, NOW)];

    const matchingAssets = groups.flatMap(([monthKey, group]) =>
      group.filter((asset) => monthFormat.format(asset.creationTime ?? NaN) === monthKey),
    );
    expect(matchingAssets).toHaveLength(assets.length);
  },
);
