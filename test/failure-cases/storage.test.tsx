import { screen } from '@testing-library/react-native';
import { WRITE_RETRY_DELAY_MS } from '@/constants/limits';
import {
  advanceTime,
  changeDevice,
  getTopCardId,
  launchApp,
  openMonth,
  pressButton,
  swipeTopCard,
} from '@/test/support/appDriver';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';

const WRITE_FAILURE_TEXT = /aren't saved yet/;

describe('when the disk is full on the third swipe', () => {
  async function swipeUntilDiskIsFull() {
    const assets = createAssets(4);
    const device = createDevice(assets);
    await launchApp(device);
    await openMonth();
    await swipeTopCard('left');
    await swipeTopCard('right');
    device.keyValue.isFull = true;
    await swipeTopCard('left');
    return { assets, device };
  }

  test('earlier decisions are intact and a banner shows', async () => {
    const { assets, device } = await swipeUntilDiskIsFull();

    expect(getStoredChoices(device)).toEqual({ [assets[0].id]: 'aside', [assets[1].id]: 'keep' });
    expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
  });

  test('deletion still works', async () => {
    const { assets, device } = await swipeUntilDiskIsFull();

    await pressButton('Back');
    await pressButton('Review · 2');
    await pressButton('Delete 2 items');

    expect([...device.library.trash.keys()]).toEqual([assets[0].id, assets[2].id]);
  });

  test('the caches are deleted to make room', async () => {
    const { device } = await swipeUntilDiskIsFull();

    expect(await device.cache.listFiles('sizes')).toEqual([]);
  });

  test('the decision is saved and the banner goes once there is room', async () => {
    const { assets, device } = await swipeUntilDiskIsFull();

    device.keyValue.isFull = false;
    await advanceTime(WRITE_RETRY_DELAY_MS);

    expect(getStoredChoices(device)[assets[2].id]).toBe('aside');
    expect(screen.queryByText(WRITE_FAILURE_TEXT)).toBeNull();
  });
});

test('60,000 decisions load from a store that rejects values over 2 MB', async () => {
  const assets = createAssets(60_000);
  const device = createDevice(assets);
  await storeChoice(device, assets, 'aside');

  await launchApp(device);

  expect(screen.getByRole('button', { name: 'Review · 60,000' })).toBeOnTheScreen();
});

test('no card can be swiped before the stored decisions have loaded', async () => {
  const assets = createAssets(2);
  const device = createDevice(assets);
  await storeChoice(device, [assets[0]], 'keep');
  const reads = device.keyValue.calls.getValue.hold((key) => key.startsWith('decisions'));
  await launchApp(device);

  await openMonth();

  expect(screen.queryByTestId('top-card')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Aside' })).toBeNull();
  await changeDevice(reads.release);
  expect(getTopCardId()).toBe(assets[1].id);
  expect(getStoredChoices(device)).toEqual({ [assets[0].id]: 'keep' });
});

test('a failed read shows an error, and Retry loads the decisions', async () => {
  const assets = createAssets(2);
  const device = createDevice(assets);
  await storeChoice(device, assets, 'aside');
  device.keyValue.calls.getValue.failOnce();
  await launchApp(device);
  expect(screen.getByText("Couldn't read your saved choices")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Review · 2' })).toBeOnTheScreen();
});

test('a corrupt shard is reported on Months', async () => {
  const device = createDevice(createAssets(1));
  device.keyValue.values.set('decisions.7', '{broken');

  await launchApp(device);

  expect(screen.getByText(/^Some saved progress was damaged/)).toBeOnTheScreen();
});

test('data of a newer schemaVersion asks for an update and is not written to', async () => {
  const device = createDevice(createAssets(1));
  device.keyValue.values.set('preferences', JSON.stringify({ schemaVersion: 2 }));

  await launchApp(device);

  expect(screen.getByText('Please update Rollsift')).toBeOnTheScreen();
  expect(device.keyValue.writtenEntries).toEqual([]);
});
