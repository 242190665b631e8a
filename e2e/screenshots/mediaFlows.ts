import { expect } from '@/e2e/support/fixtures';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import type { Flows, ScreenshotSession } from './ScreenshotSession';

/** Reduces the library to the first asset that has `fields`, and opens its card. */
async function openMatchingCard({ app }: ScreenshotSession, fields: Partial<FakeAsset>): Promise<void> {
  const monthRows = app.page.getByTestId(/^month-row-/);
  await monthRows.first().waitFor();
  await app.page.evaluate((expectedFields) => {
    const isMatch = (asset: FakeAsset) =>
      Object.entries(expectedFields).every(([name, value]) => asset[name as keyof FakeAsset] === value);
    const assets = [...fakeServices.library.assets.values()];
    const matchingAsset = assets.find(isMatch);
    fakeServices.library.removeAssets(assets.filter((asset) => asset !== matchingAsset).map((asset) => asset.id));
  }, fields);
  await monthRows.nth(1).waitFor({ state: 'detached' });
  await monthRows.tap();
  await expect(app.page.getByTestId('swipe-hint')).toHaveCSS('opacity', '0');
}

export const MEDIA_FLOWS: Flows = {
  async media(session, app) {
    await session.launchApp();
    await openMatchingCard(session, { mediaType: 'video' });
    await session.tapControl('playback.replay');
    await session.saveScreenshot('sorter-video');
    await session.tapControl('media.expand');
    await session.saveScreenshot('viewer-video');

    await session.launchApp('access=full&reset');
    await openMatchingCard(session, { isLivePhoto: true });
    await session.saveScreenshot('sorter-live-photo');
    await app.page.evaluate(() => fakeServices.mediaLibrary.calls.setFavorite.failOnce());
    await session.tapControl('media.favorite');
    await session.saveScreenshot('sorter-error-toast');

    await session.launchApp('access=full&reset');
    await openMatchingCard(session, { isReadable: false });
    await session.saveScreenshot('sorter-unreadable');
    await app.page.evaluate(() => fakeServices.library.removeAssets([...fakeServices.library.assets.keys()]));
    await session.waitForMessage('collections.emptyTitle');
    await session.saveScreenshot('sorter-empty');
  },

  async cloud(session, app) {
    await session.launchApp('access=full&scenario=offline');
    await openMatchingCard(session, { isInCloud: true, mediaType: 'photo', isScreenCapture: false });
    await session.saveScreenshot('sorter-offline');
    await session.tapControl('media.expand');
    await session.saveScreenshot('viewer-offline');
    await session.tapControl('common.close');
    await app.swipeTopCard('right');
    await session.saveScreenshot('month-finished-library');
    await session.tapControl('finished.backToMonths');
    await session.tapControl('filters.video', {}, 'radio');
    await session.saveScreenshot('months-no-videos');

    await session.launchApp('access=full&scenario=cloud&count=50');
    await openMatchingCard(session, { isInCloud: true, mediaType: 'photo', isScreenCapture: false });
    await session.waitForMessage('media.downloadingTitle');
    await session.saveScreenshot('sorter-downloading');
    await session.waitForMessage('media.cloudErrorTitle');
    await session.saveScreenshot('sorter-cloud-error');
  },
};
