import type { Locator } from '@playwright/test';
import { DOUBLE_TAP_ZOOM_SCALE } from '@/constants/media';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function scanLibrary(app: AppDriver): Promise<void> {
  await app.launchApp();
  await app.tapButton(/^Similar,/);
  await app.tapButton('Find similar shots');
  await expect(app.getText(/^\d+ groups · up to/)).toBeVisible();
  await expect(app.getButton('Pause scan')).toBeHidden();
}

function getTransform(element: Locator): Promise<string> {
  return element.evaluate((node) => getComputedStyle(node).transform);
}

test('a group applied in Compare goes to Review and stays resolved after a reload', async ({ app }) => {
  await scanLibrary(app);
  const groupCount = parseInt(await app.getText(/^\d+ groups/).innerText(), 10);
  const retakes = app.page.getByTestId('similar-group').filter({ hasText: '3 photos' }).first();

  await app.tapElement(retakes.getByRole('button', { name: 'Compare' }));
  await app.tapButton('Keep 1, set aside 2');
  await app.tapButton('Go to Review');
  await expect(app.getCells()).toHaveCount(2);

  await app.page.reload();
  await app.tapButton(/^Similar, up to/);
  await expect(app.getText(new RegExp(`^${groupCount - 1} groups`))).toBeVisible();
});

test('Undo brings the first group back into view', async ({ app }) => {
  await scanLibrary(app);
  // A newly opened list has its cards in document order.
  await app.tapButton('Back');
  await app.tapButton(/^Similar,/);
  const firstCell = app.page.getByTestId(String(await app.getCells().first().getAttribute('data-testid')));
  await app.tapElement(app.getButton('Keep all').first());
  await expect(firstCell).toBeHidden();

  await app.tapButton('Undo');

  await expect(firstCell).toBeInViewport();
});

test('zooming and panning one photo in Compare moves the other with it', async ({ app }) => {
  await scanLibrary(app);
  const retakes = app.page.getByTestId('similar-group').filter({ hasText: '3 photos' }).first();
  await app.tapElement(retakes.getByRole('button', { name: 'Compare' }));
  const photos = app.page.getByTestId(/^zoom-.*-content$/);
  const center = await app.getCenter(photos.first());

  await app.page.touchscreen.tap(center.x, center.y);
  await app.page.touchscreen.tap(center.x, center.y);
  const centeredTransform = `matrix(${DOUBLE_TAP_ZOOM_SCALE}, 0, 0, ${DOUBLE_TAP_ZOOM_SCALE}, 0, 0)`;
  await expect(photos.last()).toHaveCSS('transform', centeredTransform);
  await app.startDrag(center, { x: center.x, y: center.y + 80 });

  await expect(photos.last()).not.toHaveCSS('transform', centeredTransform);
  await expect(async () => expect(await getTransform(photos.last())).toBe(await getTransform(photos.first()))).toPass();
});
