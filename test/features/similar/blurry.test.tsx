import { screen } from '@testing-library/react-native';
import { changeDevice, getTopCardId, getVisibleCellIds, pressButton, swipeTopCard } from '@/test/support/appDriver';
import { getStoredChoices } from '@/test/support/device';
import { createPhoto, scanPhotos } from './similarDriver';

async function scanBlurryPhotos() {
  const blurriest = createPhoto('dogs-blurriest');
  const blurry = createPhoto('dogs-blurry');
  const device = await scanPhotos([blurriest, blurry, createPhoto('bridge-sharp')]);
  await pressButton('Back');
  return { device, blurriest, blurry };
}

test('Months has no Blurry tile when every photo is sharp', async () => {
  await scanPhotos([createPhoto('dogs-sharp')]);

  await pressButton('Back');

  expect(screen.queryByRole('button', { name: /^Blurry/ })).not.toBeOnTheScreen();
});

test('the Blurry tile opens the Sorter, blurriest first', async () => {
  const { device, blurriest, blurry } = await scanBlurryPhotos();

  await pressButton('Blurry, 2 items');
  await swipeTopCard('left');

  expect(getStoredChoices(device)).toEqual({ [blurriest.id]: 'aside' });
  expect(getTopCardId()).toBe(blurry.id);
});

test('the grid shows the blurry photos in the same order', async () => {
  const { blurriest, blurry } = await scanBlurryPhotos();

  await pressButton('Blurry, 2 items');
  await pressButton('Show as grid');

  expect(getVisibleCellIds()).toEqual([blurriest.id, blurry.id]);
});

test('a deleted photo is no longer counted', async () => {
  const { device, blurry } = await scanBlurryPhotos();

  await changeDevice(() => device.library.removeAssets([blurry.id]));

  expect(screen.getByRole('button', { name: 'Blurry, 1 item' })).toBeOnTheScreen();
});
