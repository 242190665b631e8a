import type { Locator } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openFirstVideo(app: AppDriver, locale = 'en-US'): Promise<Locator> {
  await app.launchApp(`access=full&locale=${locale}`);
  await app.tapElement(app.page.getByRole('radio').last());
  await app.tapElement(app.page.getByTestId(/^month-row-/).first());
  const video = app.page.locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  return video;
}

function getPlayedFraction(video: Locator): Promise<number> {
  return video.evaluate((element: HTMLVideoElement) => element.currentTime / element.duration);
}

test('a video card plays its clip once, to the end', async ({ app }) => {
  const video = await openFirstVideo(app);

  await expect(app.getButton('Replay')).toBeVisible();

  await expect(video).toHaveJSProperty('ended', true);
  await expect(video).toHaveJSProperty('paused', true);
  expect(await video.evaluate(({ played }: HTMLVideoElement) => [played.length, played.start(0)])).toEqual([1, 0]);
});

for (const locale of ['en-US', 'ar']) {
  test(`in ${locale}, a scrub to the right seeks forward and does not drag the card`, async ({ app }) => {
    const video = await openFirstVideo(app, locale);
    await expect(video).toHaveJSProperty('ended', true);
    const cardCenter = await app.getCenter(app.getTopCard());
    const { x, y } = await app.getCenter(app.page.getByTestId('scrubber-slider'));

    await app.startDrag({ x: x - 40, y }, { x: x + 40, y });

    await expect.poll(() => getPlayedFraction(video)).toBeCloseTo(0.75, 1);
    expect(await app.getCenter(app.getTopCard())).toEqual(cardCenter);
  });
}

test('a drag down closes the viewer', async ({ app }) => {
  await app.launchApp();
  await app.openLastMonth();
  await app.tapButton('Expand');
  const viewer = app.page.getByTestId('viewer');
  const { x, y } = await app.getCenter(viewer);

  await app.startDrag({ x, y }, { x, y: y + 220 });
  await app.endDrag();

  await expect(viewer).toHaveCount(0);
  await expect(app.getTopCard()).toBeVisible();
});
