import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const GIGABYTE = 1e9;

/** Sets the 12 largest items aside with one drag across the grid, and confirms their deletion. */
async function deleteLargestItems(app: AppDriver): Promise<void> {
  await app.tapButton(/^Largest/);
  await app.tapButton('Show as grid');
  const firstCell = await app.getCenter(app.getCells().nth(0));
  const lastCell = await app.getCenter(app.getCells().nth(11));
  await app.startDrag(firstCell, { x: lastCell.x, y: firstCell.y }, lastCell);
  await app.endDrag();
  await app.tapButton('Set aside');
  await app.tapButton('Review · 12');
  await app.tapButton('Delete 12 items');
  await app.tapButton('Allow');
}

function getTrashedByteCount(app: AppDriver): Promise<number> {
  return app.page.evaluate(() =>
    [...fakeServices.library.trash.values()].reduce((sum, { asset }) => sum + (asset.byteCount ?? 0), 0),
  );
}

async function launchWithSizes(app: AppDriver, platform: string): Promise<void> {
  await app.launchApp(`access=full&scenario=large&count=60000&os=${platform}`);
  // Screenshots are photos, whose sizes are read last; until then the tile shows a count or a partial total.
  await expect(app.getButton(/^Screenshots, (up to )?[\d.]+\sGB$/)).toBeVisible({ timeout: 90_000 });
}

for (const platform of ['ios', 'android']) {
  test(`20 GB of a 60,000-item ${platform} library are deleted in at most 15 taps and drags`, async ({ app }) => {
    await launchWithSizes(app, platform);

    await deleteLargestItems(app);

    await expect(app.getText(/^12 items moved to/)).toBeVisible();
    expect(await getTrashedByteCount(app)).toBeGreaterThanOrEqual(20 * GIGABYTE);
    expect(app.gestureCount).toBeLessThanOrEqual(15);
  });
}

test('after a partial failure Storage shows the sum of what was really removed', async ({ app }) => {
  await launchWithSizes(app, 'android');
  await app.page.evaluate(() => {
    const assets = [...fakeServices.library.assets.values()];
    const largestAssets = assets.sort((left, right) => (right.byteCount ?? 0) - (left.byteCount ?? 0)).slice(0, 3);
    fakeServices.mediaLibrary.retainedAssetIds = new Set(largestAssets.map((asset) => asset.id));
  });

  await deleteLargestItems(app);
  await expect(app.getText("Couldn't delete 3 items")).toBeVisible();
  await app.tapButton('Close');
  await app.openTab('Settings');
  await app.tapButton(/^Storage/);

  const removedGigabytes = Number(((await getTrashedByteCount(app)) / GIGABYTE).toFixed(1));
  await expect(app.getText(`In Trash: ${removedGigabytes} GB`)).toBeVisible();
  await expect(app.getText(`9 items · ${removedGigabytes} GB`)).toHaveCount(2);
});

test('a drag held at the bottom edge of the grid scrolls and extends the selection', async ({ app }) => {
  await app.launchApp('access=full&scenario=large&count=20000');
  await app.openLastMonth();
  await app.tapButton('Show as grid');
  const firstCell = await app.getCenter(app.getCells().first());
  const { y: actionBarY } = await app.getCenter(app.getButton('Select all'));

  await app.startDrag(firstCell, { x: 300, y: firstCell.y }, { x: 300, y: actionBarY - 30 });

  await expect(app.getText(/^([3-9]\d|\d{3}) of \d+ selected/)).toBeVisible();
});
