import { screen } from '@testing-library/react-native';
import { launchApp, openStorage, openTab, pressButton } from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';

describe('with a 400 GB iCloud library on a 128 GB phone', () => {
  beforeEach(async () => {
    const assets = createAssets(400, { mediaType: 'video', byteCount: 1e9, isInCloud: true });
    const device = createDevice(assets);
    device.system.setFreeByteCount(11e9);
    await storeChoice(device, assets.slice(0, 20), 'aside');
    await launchApp(device);
  });

  test('Months shows only the used and free space of the phone', () => {
    expect(screen.getByRole('button', { name: 'Storage, 117 GB used, 11 GB free' })).toBeOnTheScreen();
  });

  test('tiles and month rows present their sizes as upper bounds', () => {
    expect(screen.getByRole('button', { name: 'Largest, up to 400 GB' })).toBeOnTheScreen();
    expect(screen.getByText('400 items · up to 400 GB')).toBeOnTheScreen();
  });

  test('Storage shows the library size apart from the phone, as including iCloud', async () => {
    await openStorage();

    expect(screen.getByText('Used 117 GB')).toBeOnTheScreen();
    expect(screen.getByText('Library size, including iCloud')).toBeOnTheScreen();
    expect(screen.getAllByText('400 items · 400 GB')).not.toHaveLength(0);
  });

  test('Review promises only up to the size of the selection', async () => {
    await openTab('Review');

    expect(screen.getByText('20 of 20 selected · up to 20 GB')).toBeOnTheScreen();
  });

  test('after a deletion Storage leads to the steps for Recently Deleted', async () => {
    await openTab('Review');
    await pressButton('Delete 20 items');
    await openStorage();

    await pressButton(/^Recently Deleted: up to 20 GB/);

    expect(screen.getByText(/^iCloud keeps no other copy/)).toBeOnTheScreen();
  });
});
