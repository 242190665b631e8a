import { swipeTopCard } from '@/test/support/appDriver';
import { getAnnouncements, resetScreenReader } from '@/test/support/screenReader';
import { CLOUD_PHOTO, createMediaDevice, launchInSorter, openSorter, PHOTO } from './media/mediaDriver';

beforeEach(resetScreenReader);

test('a failed write is announced', async () => {
  const { device } = await launchInSorter(PHOTO, PHOTO);
  device.keyValue.isFull = true;

  await swipeTopCard('left');

  expect(getAnnouncements()).toEqual(['Set aside', expect.stringContaining("aren't saved yet")]);
});

test('the load notice of the top card is announced, and not those of the cards under it', async () => {
  const { device } = createMediaDevice(CLOUD_PHOTO, CLOUD_PHOTO, CLOUD_PHOTO);
  device.network.setOnline(false);

  await openSorter(device);

  expect(getAnnouncements()).toEqual(['Available when online']);
});
