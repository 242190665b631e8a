import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function sortResumeAndDelete(app: AppDriver, platform: string): Promise<void> {
  await app.launchApp(`os=${platform}`);
  await app.tapButton('Allow access');
  await app.tapButton('Allow full access');
  await app.openLastMonth();
  await app.swipeTopCard('left');
  await app.swipeTopCard('right');

  await app.page.reload();
  await app.tapButton(/^Continue sorting/);
  await expect(app.getText(/^2 of \d+$/)).toBeVisible();
  await app.swipeTopCard('left');

  await app.tapButton('Back');
  await app.tapButton('Review · 2');
  await app.tapButton('Delete 2 items');
  await app.tapButton('Allow');
}

for (const [platform, trashName] of [
  ['ios', 'Recently Deleted'],
  ['android', 'Trash'],
]) {
  test(`a new ${platform} user sorts, resumes after a reload and deletes`, async ({ app }) => {
    await sortResumeAndDelete(app, platform);

    await expect(app.getText(new RegExp(`^2 items moved to ${trashName}\\.`))).toBeVisible();
    await expect(app.getText('Nothing set aside.')).toBeVisible();
  });
}

test('a drag that ends short of the threshold decides nothing', async ({ app }) => {
  await app.launchApp();
  await app.openLastMonth();
  const { x: restingX } = await app.getCenter(app.getTopCard());

  await app.dragTopCard(60);

  await expect.poll(async () => (await app.getCenter(app.getTopCard())).x).toBeCloseTo(restingX, 0);
  await expect(app.getText(/^0 of \d+$/)).toBeVisible();
});

test('Undo brings the swiped card back to the centre', async ({ app }) => {
  await app.launchApp();
  await app.openLastMonth();
  const { x: restingX } = await app.getCenter(app.getTopCard());
  const firstCardLabel = await app.getTopCard().getAttribute('aria-label');
  await app.swipeTopCard('left');

  await app.tapButton('Undo');

  await expect(app.getTopCard()).toHaveAttribute('aria-label', String(firstCardLabel));
  await expect.poll(async () => (await app.getCenter(app.getTopCard())).x).toBeCloseTo(restingX, 0);
});

test('a library of 100,000 items opens and sorts', async ({ app }) => {
  await app.launchApp('access=full&scenario=large');
  await app.openLastMonth();

  await app.swipeTopCard('left');

  await expect(app.getText(/^1 of [\d,]+$/)).toBeVisible();
});
