import { screen, within } from '@testing-library/react-native';
import { getMonthRow, launchApp, openMonth, openTab, pressButton, returnToForeground } from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';
import { setTimeZone } from '@/test/support/timeZone';

function getListedMonthKeys(): string[] {
  return screen.getAllByTestId(/^month-row-/).map((row) => String(row.props.testID).replace('month-row-', ''));
}

test.each(['Etc/GMT-8', 'Etc/GMT+8'])('2025-06 is labelled June in %s', async (timeZone) => {
  setTimeZone(timeZone);

  await launchApp(createDevice(createAssets(1)));

  expect(within(getMonthRow('2025-06')).getByText('June 2025')).toBeOnTheScreen();
});

test("New Year's Eve in Los Angeles moves to January on every screen when the zone changes to Tokyo", async () => {
  setTimeZone('America/Los_Angeles');
  const assets = createAssets(2, { creationTime: Date.parse('2024-12-31T20:47:00-08:00') });
  const device = createDevice(assets);
  await storeChoice(device, [assets[0]], 'aside');
  await launchApp(device);
  expect(getListedMonthKeys()).toEqual(['2024-12']);

  setTimeZone('Asia/Tokyo');
  await returnToForeground(device);

  expect(getListedMonthKeys()).toEqual(['2025-01']);
  await openMonth('2025-01');
  expect(screen.getByLabelText('Photo, Jan 1, 2025 · 1:47 PM')).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Review');
  expect(screen.getByRole('heading', { name: 'January 2025' })).toBeOnTheScreen();
});

test('a scan dated 1965 has its month, while times of 0 and null are Undated', async () => {
  const creationTimes = [0, null, Date.UTC(1965, 6, 15)];

  await launchApp(
    createDevice(createAssets(3).map((asset, index) => ({ ...asset, creationTime: creationTimes[index] }))),
  );

  expect(getListedMonthKeys()).toEqual(['1965-07', 'undated']);
});

test.each([NaN, Infinity, 9e15, -9e15])('an item with creationTime %p is sortable as Undated', async (creationTime) => {
  const [asset] = createAssets(1, { width: 0, height: 0 });
  await launchApp(createDevice([{ ...asset, creationTime }]));

  await openMonth('undated');

  expect(screen.getByLabelText('Photo, Undated')).toBeOnTheScreen();
});
