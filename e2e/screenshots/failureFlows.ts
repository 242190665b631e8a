import type { MessageKey } from '@/locales/messages.types';
import { openReviewWithItems } from './mainFlows';
import type { Flows } from './ScreenshotSession';

const LAUNCH_STATES: { name: string; query: string; messageKey: MessageKey }[] = [
  { name: 'gate-denied', query: 'scenario=denied', messageKey: 'gate.deniedTitle' },
  { name: 'months-limited', query: 'scenario=limited', messageKey: 'limited.banner' },
  { name: 'months-empty', query: 'access=full&scenario=empty', messageKey: 'months.emptyTitle' },
  { name: 'months-error', query: 'access=full&scenario=listing-error', messageKey: 'errors.listingTitle' },
  { name: 'launch-read-error', query: 'access=full&scenario=read-error', messageKey: 'errors.readTitle' },
];

export const FAILURE_FLOWS: Flows = {
  async launch(session, app) {
    for (const { name, query, messageKey } of LAUNCH_STATES) {
      await session.launchApp(query);
      await session.waitForMessage(messageKey);
      await session.saveScreenshot(name);
    }

    await session.launchApp();
    await session.waitForMessage('collections.largest');
    await app.page.evaluate(() => fakeServices.mediaLibrary.calls.listAssets.failOnce());
    await app.returnToForeground();
    await session.saveScreenshot('months-reload-error');
    await app.page.evaluate(() => fakeServices.keyValue.setValues([['preferences', '{"schemaVersion":999}']]));
    await session.launchApp();
    await session.waitForMessage('errors.updateTitle');
    await session.saveScreenshot('launch-update-required');
  },

  async loading(session, app) {
    await session.launchApp('');
    await session.tapControl('gate.allow');
    const firstPage = await app.page.evaluateHandle(() => {
      fakeServices.mediaLibrary.calls.listAssets.hold((limit) => limit === undefined);
      return fakeServices.mediaLibrary.calls.listAssets.hold();
    });
    await app.tapButton('Allow full access');
    await session.saveScreenshot('loading-months');
    await firstPage.evaluate((hold) => hold.release());
    await session.saveScreenshot('loading-months-first-page');
    await app.page
      .getByTestId(/^month-row-/)
      .first()
      .tap();
    await session.saveScreenshot('loading-sorter');
    await session.tapControl('common.back');
    await session.tapControl('storage.title');
    await session.saveScreenshot('loading-storage');
    await session.tapControl('common.back');
    await session.tapControl('review.title', {}, 'tab');
    await session.saveScreenshot('loading-review');
  },

  async recovery(session, app) {
    await session.launchApp();
    await session.waitForMessage('collections.largest');
    await app.page.evaluate(() => fakeServices.keyValue.setValues([['decisions.0', 'corrupt']]));
    await session.launchApp();
    await session.waitForMessage('errors.corruptData');
    await session.saveScreenshot('months-corrupt-data');

    await openReviewWithItems(session, 1);
    await session.tapControl('filters.video');
    await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
    await session.saveScreenshot('review-no-match');

    await app.page.evaluate(() => {
      fakeServices.mediaContent.getImageSource = () => {
        throw new Error('Simulated render error');
      };
      // Expo would cover the screen with its own overlay for an error that React logs.
      console.error = () => {};
    });
    await session.tapControl('months.showAll');
    await session.waitForMessage('errors.crashTitle');
    await session.saveScreenshot('render-error');
  },

  async deletion(session, app) {
    await session.launchApp('access=full&scenario=disk-full');
    await app.openLastMonth();
    await session.saveScreenshot('sorter-write-error');

    await session.launchApp();
    await openReviewWithItems(session, 2);
    await app.page.evaluate(() => (fakeServices.mediaLibrary.calls.trashAssets.error = new Error('Deletion failed')));
    await session.tapControl('review.delete', { count: 2 });
    await session.saveScreenshot('deletion-failed-dialog');
    await session.tapControl('deletion.retrySmaller');
    await session.saveScreenshot('deletion-protected-dialog');

    await session.launchApp('access=full&scenario=large&count=15000');
    await session.tapControl('collections.screenshots');
    await session.tapControl('sorter.openGrid');
    await session.tapControl('common.selectAll');
    await session.tapControl('grid.setAside');
    await session.tapControl('review.title');
    await app.page.getByTestId('review').getByRole('button').last().tap();
    await session.saveScreenshot('deletion-batches-dialog');
  },
};
