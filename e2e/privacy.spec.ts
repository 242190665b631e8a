import { expect, test } from './support/fixtures';

test('a full run makes no request to another origin', async ({ app, page, baseURL }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));

  await app.launchApp('');
  await app.tapButton('Allow access');
  await app.tapButton('Allow full access');
  await app.tapButton(/^Similar,/);
  await app.tapButton('Find similar shots');
  await app.tapElement(app.getButton('Compare').first());
  await app.tapButton('Close');
  await app.tapButton('Back');
  await app.tapButton(/^Largest/);
  await expect(page.locator('video')).toBeVisible();
  for (const buttonName of [/^(Favorite|Remove from favorites)$/, 'Share', 'Save to Files', 'Expand', 'Close']) {
    await app.tapButton(buttonName);
  }
  await app.swipeTopCard('left');
  for (const buttonName of ['Back', 'Review · 1', 'Delete 1 item', 'Allow']) await app.tapButton(buttonName);
  await app.openTab('Settings');
  for (const buttonName of [/^Storage/, 'Back', /^About Rollsift/]) await app.tapButton(buttonName);
  await expect(app.getText('Credits')).toBeVisible();

  const networkUrls = requestUrls.filter((url) => !/^(blob|data):/.test(url));
  expect([...new Set(networkUrls.map((url) => new URL(url).host))]).toEqual([new URL(String(baseURL)).host]);
});
