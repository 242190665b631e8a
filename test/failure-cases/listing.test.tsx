import { screen, within } from '@testing-library/react-native';
import { FIRST_PAGE_SIZE } from '@/constants/limits';
import {
  changeDevice,
  getMonthRow,
  launchApp,
  openMonth,
  pressButton,
  returnToForeground,
} from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';

describe('while only the first page of 60,000 assets has loaded', () => {
  /** Every item on the first page is kept, so the month would look finished from that page alone. */
  async function launchWithSlowListing() {
    const assets = createAssets(60_000);
    const device = createDevice(assets);
    await storeChoice(device, assets.slice(-FIRST_PAGE_SIZE), 'keep');
    const fullListing = device.mediaLibrary.calls.listAssets.hold((limit) => limit === undefined);
    await launchApp(device);
    return fullListing;
  }

  test('the incomplete month is listed and not shown as finished', async () => {
    await launchWithSlowListing();

    expect(within(getMonthRow()).getByText('June 2025')).toBeOnTheScreen();
    expect(screen.queryByText(/Done|100%/)).toBeNull();
  });

  test('the month opens, and its cards appear when the listing ends', async () => {
    const fullListing = await launchWithSlowListing();

    await openMonth();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await changeDevice(fullListing.release);

    expect(screen.getByText('600 of 60,000')).toBeOnTheScreen();
  });
});

test('a failed listing shows an error, and Retry lists the library', async () => {
  const device = createDevice(createAssets(2));
  device.mediaLibrary.calls.listAssets.failOnce();
  await launchApp(device);
  expect(screen.getByText("Couldn't load your library")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(getMonthRow()).toBeOnTheScreen();
});

test('a failed reload keeps the months under a banner', async () => {
  const device = createDevice(createAssets(2));
  await launchApp(device);
  device.mediaLibrary.calls.listAssets.failOnce();

  await returnToForeground(device);

  expect(screen.getByText(/^Couldn't refresh your library/)).toBeOnTheScreen();
  expect(getMonthRow()).toBeOnTheScreen();
});
