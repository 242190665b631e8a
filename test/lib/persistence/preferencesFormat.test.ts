import { DEFAULT_PREFERENCES, parsePreferences } from '@/lib/persistence/preferencesFormat';

test.each(['', '{"filter":', 'null', '7'])('the stored text %p gives the defaults', (storedText) => {
  expect(parsePreferences(storedText)).toEqual(DEFAULT_PREFERENCES);
});

test('an invalid field takes its default and the other fields are kept', () => {
  const preferences = parsePreferences(JSON.stringify({ filter: 'audio', lastMonthKey: '2025-06' }));

  expect(preferences).toMatchObject({ filter: 'all', lastMonthKey: '2025-06' });
});

test('a newer schemaVersion is read although the other fields changed type', () => {
  expect(parsePreferences(JSON.stringify({ schemaVersion: 99, filter: { types: [] } })).schemaVersion).toBe(99);
});
