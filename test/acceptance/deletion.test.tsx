import { fireEvent, screen } from '@testing-library/react-native';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  advanceTime,
  getCell,
  getTopCardId,
  launchApp,
  openMonth,
  openTab,
  pressButton,
  pressElement,
  swipeTopCard,
} from '@/test/support/appDriver';
import { createAssets, createDevice, getStoredChoices, PLATFORM } from '@/test/support/device';

/** Sets 4 items aside, returns the first in Review, and deletes the other 3. */
async function returnOneAndDeleteThree() {
  const assets = createAssets(4);
  const device = createDevice(assets);
  await launchApp(device);
  await openMonth();
  for (let index = 0; index < assets.length; index++) await swipeTopCard('left');
  await pressButton('Review this month');

  const [returnedId, ...deletedIds] = getItemIds(assets);
  await fireEvent(getCell(returnedId), 'longPress', { nativeEvent: { pageX: 60, pageY: 200 } });
  await advanceTime();
  await pressElement(screen.getByRole('menuitem', { name: 'Return to kept' }));
  await pressButton('Delete 3 items');
  return { device, returnedId, deletedIds };
}

test('acceptance check 8: Return 1 and Delete 3 trashes 3 items, mentions 30 days and keeps the returned item', async () => {
  const { device, returnedId, deletedIds } = await returnOneAndDeleteThree();

  const trashName = PLATFORM === 'ios' ? 'Recently Deleted' : 'Trash';
  expect([...device.library.assets.keys()]).toEqual([returnedId]);
  expect([...device.library.trash.keys()]).toEqual(deletedIds);
  expect(
    screen.getByText(`3 items moved to ${trashName}. Recoverable for 30 days. Storage may take time to free.`),
  ).toBeOnTheScreen();
  expect(getStoredChoices(device)).toEqual({ [returnedId]: 'keep' });
});

test('acceptance check 9: after a deletion Undo acts only on the surviving item, then is disabled', async () => {
  const { device, returnedId, deletedIds } = await returnOneAndDeleteThree();
  await openTab('Months');
  await openMonth();

  await pressButton('Undo');
  expect(getStoredChoices(device)).toEqual({ [returnedId]: 'aside' });
  await pressButton('Undo');

  expect(getTopCardId()).toBe(returnedId);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  expect([...device.library.trash.keys()]).toEqual(deletedIds);
});
