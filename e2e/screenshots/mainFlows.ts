import { expect } from '@/e2e/support/fixtures';
import type { Flows, ScreenshotSession } from './ScreenshotSession';

/** Sets aside the first `itemCount` items of last month and opens Review. */
export async function openReviewWithItems(session: ScreenshotSession, itemCount: number): Promise<void> {
  await session.app.openLastMonth();
  await session.tapControl('sorter.openGrid');
  for (let index = 0; index < itemCount; index++) await session.app.getCells().nth(index).tap();
  await session.tapControl('grid.setAside');
  await session.tapControl('review.title');
}

export const MAIN_FLOWS: Flows = {
  async sorting(session, app) {
    await session.launchApp('');
    await session.waitForMessage('gate.allow');
    await session.saveScreenshot('gate');
    await session.tapControl('gate.allow');
    await app.tapButton('Allow full access');

    await app.openLastMonth();
    await session.saveScreenshot('sorter-hint');
    for (const direction of ['right', 'left', 'right', 'right'] as const) await app.swipeTopCard(direction);
    const { x, y } = await app.getCenter(app.getTopCard());
    await app.startDrag({ x: x * 0.5, y }, { x: x * 1.25, y });
    await session.saveScreenshot('sorter-drag');
    await app.endDrag();
    await session.tapControl('common.back');
    await session.getControl('months.continue').evaluate((card) => card.scrollIntoView({ block: 'end' }));
    await session.saveScreenshot('months');

    await session.tapControl('months.continue');
    await session.tapControl('sorter.openGrid');
    await session.saveScreenshot('grid');
    await session.tapControl('grid.sortAgain');
    await session.saveScreenshot('grid-menu');
    await session.tapControl('common.dismiss');
    await session.tapControl('common.selectAll');
    await session.saveScreenshot('grid-selection');
    await session.tapControl('grid.setAside');
    await session.saveScreenshot('grid-toast');
    await session.tapControl('common.back');
    await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
    while (await app.getTopCard().isVisible()) await app.swipeTopCard('right');
    await session.saveScreenshot('month-finished');
    await session.tapControl('finished.reviewMonth');
    await app.getCells().nth(1).tap();
    await session.saveScreenshot('review');
  },

  async review(session, app) {
    await session.launchApp();
    await openReviewWithItems(session, 3);
    await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
    await app.longPressElement(app.getCells().first());
    await session.saveScreenshot('review-item-menu');
    await session.tapControl('common.preview', {}, 'menuitem');
    await session.saveScreenshot('review-viewer');
    await session.tapControl('common.close');
    await session.tapControl('review.allMonths');
    await session.saveScreenshot('review-month-menu');
    await session.tapControl('review.allMonths', {}, 'menuitem');
    await session.tapControl('review.delete', { count: 3 });
    await app.tapButton('Allow');
    await session.saveScreenshot('review-empty');

    await session.tapControl('settings.title', {}, 'tab');
    await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
    await session.saveScreenshot('settings');
    await session.tapControl('settings.reset');
    await session.saveScreenshot('settings-reset-dialog');
    await session.tapControl('common.cancel');
    await session.tapControl('about.title');
    await session.saveScreenshot('settings-about');
  },

  async storage(session, app) {
    await session.launchApp('access=full&os=android&scenario=large&count=6000');
    await openReviewWithItems(session, 3);
    await session.tapControl('review.delete', { count: 3 });
    await app.tapButton('Allow');
    await session.tapControl('months.title', {}, 'tab');
    await session.tapControl('storage.title');
    await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
    await session.saveScreenshot('storage-android');
    await session.getText('storage.trashDetail').tap();
    await session.tapControl('common.selectAll');
    await session.saveScreenshot('trash');
    await session.tapControl('trash.deletePermanently');
    await session.saveScreenshot('trash-dialog');
    await session.tapControl('trash.deletePermanently');
    await app.tapButton('Allow');
    await session.saveScreenshot('trash-empty');
    await app.page.evaluate(() => fakeServices.trash?.calls.listTrashedAssets.failOnce());
    await app.returnToForeground();
    await session.saveScreenshot('trash-error');

    await session.launchApp();
    await session.tapControl('storage.title');
    await session.saveScreenshot('storage-ios');
    await session.getText('storage.deletedTotal').scrollIntoViewIfNeeded();
    await session.saveScreenshot('storage-ios-end');
    await session.getText('storage.recentlyDeletedDetail').tap();
    await session.saveScreenshot('storage-recently-deleted');
  },

  async similar(session, app) {
    await session.launchApp();
    await session.tapControl('collections.similar');
    await session.saveScreenshot('similar-not-started');
    await app.page.evaluate(() => fakeServices.mediaContent.calls.readPixelBuffers.failOnce());
    await session.tapControl('scan.start');
    await session.saveScreenshot('similar-failed');
    await app.page.evaluate(() => (fakeServices.mediaContent.calls.readPixelBuffers.delayMs = 300));
    await session.tapControl('common.retry');
    await session.saveScreenshot('similar-searching', 100);
    await session.getControl('similar.apply', { keepCount: 1, asideCount: 2 }).waitFor();
    await session.saveScreenshot('similar-scanning');
    await session.tapControl('scan.pause');
    await session.saveScreenshot('similar-paused');
    const retakeGroups = app.page
      .getByTestId('similar-group')
      .filter({ has: session.getControl('similar.apply', { keepCount: 1, asideCount: 2 }) });
    await retakeGroups.first().locator(session.getControl('compare.title')).tap();
    await session.saveScreenshot('similar-compare');

    await session.tapControl('common.close');
    await app.page.evaluate(() => fakeServices.library.removeAssets([...fakeServices.library.assets.keys()].slice(45)));
    await session.tapControl('scan.resume');
    await expect(async () => {
      const keepAllButton = session.getControl('similar.keepAll');
      if (await keepAllButton.isVisible()) await keepAllButton.tap({ timeout: 2000 });
      await expect(session.getText('similar.resolvedTitle')).toBeVisible({ timeout: 2000 });
    }).toPass({ timeout: 90_000 });
    await session.saveScreenshot('similar-resolved');

    await session.launchApp('access=full&scenario=large&count=1');
    await session.tapControl('collections.similar');
    await session.tapControl('scan.start');
    await session.waitForMessage('similar.nothingFoundTitle');
    await session.saveScreenshot('similar-nothing-found');
  },
};
