import { screen } from '@testing-library/react-native';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  changeDevice,
  closeApp,
  getVisibleCellIds,
  launchApp,
  launchInReview,
  openMonth,
  pressButton,
} from '@/test/support/appDriver';
import { createAssets, getStoredChoices } from '@/test/support/device';

test('a call that resolves but removes nothing shows no success toast and keeps the decisions', async () => {
  const assets = createAssets(3);
  const device = await launchInReview(assets);
  device.mediaLibrary.retainedAssetIds = new Set(getItemIds(assets));

  await pressButton('Delete 3 items');

  expect(screen.queryByText(/moved to/, { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText("Couldn't delete 3 items")).toBeOnTheScreen();
  expect(Object.values(getStoredChoices(device))).toEqual(['aside', 'aside', 'aside']);
});

test('a cancelled prompt changes nothing and shows no message', async () => {
  const assets = createAssets(3);
  const device = await launchInReview(assets);
  device.mediaLibrary.deletePrompt.answer = 'cancelled';

  await pressButton('Delete 3 items');

  expect(screen.queryByTestId('toast')).toBeNull();
  expect(screen.queryByText(/^Couldn't/)).toBeNull();
  expect(getVisibleCellIds()).toEqual(getItemIds(assets));
});

test('when 1 of 10 items fails the batch, smaller batches delete the other 9', async () => {
  const assets = createAssets(10);
  assets[6].isDeletable = false;
  const device = await launchInReview(assets);
  await pressButton('Delete 10 items');
  expect(screen.getByText("Couldn't delete 10 items")).toBeOnTheScreen();

  await pressButton('Retry in smaller batches');

  expect(device.library.trash.size).toBe(9);
  expect(getStoredChoices(device)).toEqual({ [assets[6].id]: 'aside' });
  expect(screen.getByText("Couldn't delete 1 item")).toBeOnTheScreen();
});

test('500 items deleted just before a kill are undecided when they are restored after a relaunch', async () => {
  const assets = createAssets(500);
  const device = await launchInReview(assets);
  const verification = device.mediaLibrary.calls.getExistingAssetIds.hold(() => device.library.trash.size > 0);
  await pressButton('Delete 500 items');
  verification.abandon();
  await closeApp();
  expect(Object.keys(getStoredChoices(device))).toHaveLength(500);

  await launchApp(device);
  await changeDevice(() => device.library.restoreFromTrash(getItemIds(assets)));

  await openMonth();
  expect(screen.getByText('0 of 500')).toBeOnTheScreen();
});

describe('with 1,201 items selected', () => {
  test('the number of confirmations is announced before the first one', async () => {
    const device = await launchInReview(createAssets(1201));

    await pressButton('Delete 1,201 items');

    expect(screen.getByText('3 confirmations will follow')).toBeOnTheScreen();
    expect(device.mediaLibrary.deletePrompt.requests).toEqual([]);
  });

  test('cancelling the second prompt removes 500, leaves 701 aside and shows no third prompt', async () => {
    const device = await launchInReview(createAssets(1201));
    device.mediaLibrary.deletePrompt.queuedAnswers = ['confirmed', 'cancelled'];

    await pressButton('Delete 1,201 items');
    await pressButton('Continue');

    expect(device.library.trash.size).toBe(500);
    expect(screen.getByRole('button', { name: 'Delete 701 items' })).toBeOnTheScreen();
    expect(device.mediaLibrary.deletePrompt.requests).toHaveLength(2);
  });
});

test('a deletion that cannot be verified says so and keeps the decisions', async () => {
  const device = await launchInReview(createAssets(2));
  device.mediaLibrary.deletePrompt.handler = () => {
    device.mediaLibrary.calls.getExistingAssetIds.error = new Error('Query failed');
    return 'confirmed';
  };

  await pressButton('Delete 2 items');

  expect(screen.getByText(/^Couldn't confirm what was deleted/)).toBeOnTheScreen();
  expect(Object.values(getStoredChoices(device))).toEqual(['aside', 'aside']);
});

test('a failed check before the prompt shows an error and no prompt', async () => {
  const device = await launchInReview(createAssets(2));
  device.mediaLibrary.calls.getExistingAssetIds.failOnce();

  await pressButton('Delete 2 items');

  expect(screen.getByText("That didn't work. Please try again.")).toBeOnTheScreen();
  expect(device.mediaLibrary.deletePrompt.requests).toEqual([]);
});
