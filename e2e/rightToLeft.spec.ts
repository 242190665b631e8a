import arabic from '@/locales/catalogues/ar.json';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp('access=full&locale=ar');
  await app.openLastMonth();
});

test('in Arabic the card follows a finger that moves right', async ({ app }) => {
  const start = await app.getCenter(app.getTopCard());

  await app.startDrag(start, { x: start.x + 100, y: start.y });

  await expect.poll(async () => (await app.getCenter(app.getTopCard())).x).toBeGreaterThan(start.x + 60);
});

test('in Arabic a right swipe keeps', async ({ app }) => {
  await app.swipeTopCard('right');

  const storedValues = await app.page.evaluate(() => [...fakeServices.keyValue.values.values()].join());
  expect(storedValues.match(/"(keep|aside)"/g)).toEqual(['"keep"']);
});

test('in Arabic the header mirrors while Keep stays on the right', async ({ app }) => {
  const getButtonX = async (name: string) => (await app.getCenter(app.getButton(name))).x;

  expect(await getButtonX(arabic.common.back)).toBeGreaterThan(await getButtonX(arabic.sorter.openGrid));
  expect(await getButtonX(arabic.choices.keep)).toBeGreaterThan(await getButtonX(arabic.choices.aside));
});
