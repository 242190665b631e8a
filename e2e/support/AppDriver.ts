import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import type { Point } from '@/types/ui.types';
import { createMonthKey } from '@/utils/monthKeys';

const DRAG_STEP_COUNT = 8;
const FRAME_MS = 16;
/** How long a finger rests before a release that must not count as a flick. */
const REST_MS = 150;
const LONG_PRESS_MS = 1000;

/** Drives the dev entry with real touch events. */
export class AppDriver {
  /** The taps and drags made so far. */
  gestureCount = 0;

  constructor(
    readonly page: Page,
    readonly devTools: CDPSession,
  ) {}

  /** `query` holds the URL parameters that dev/README.md lists. */
  async launchApp(query = 'access=full'): Promise<void> {
    await this.page.goto(`/?${query}`);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getTopCard(): Locator {
    return this.page.getByTestId('top-card');
  }

  getCells(): Locator {
    return this.page.getByTestId(/^cell-/).filter({ visible: true });
  }

  async tapElement(element: Locator): Promise<void> {
    this.gestureCount++;
    await element.tap();
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.tapElement(this.getButton(name));
  }

  async openTab(name: 'Months' | 'Review' | 'Settings'): Promise<void> {
    await this.tapElement(this.page.getByRole('tab', { name }));
  }

  /** Opens the month before the current one, which has many items on any date. */
  async openLastMonth(): Promise<void> {
    const today = new Date();
    const lastMonth = new Date(today.getFullYear(), today.getMonth() - 1);
    const monthKey = createMonthKey(lastMonth.getFullYear(), lastMonth.getMonth());
    await this.tapElement(this.page.getByTestId(`month-row-${monthKey}`));
    await expect(this.getTopCard()).toBeVisible();
  }

  async getCenter(element: Locator): Promise<Point> {
    const box = await element.boundingBox();
    if (!box) throw new Error(`${element} has no bounding box`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  /** Touches the first of `path` and moves through the other points, leaving the finger down. */
  async startDrag(...path: Point[]): Promise<void> {
    this.gestureCount++;
    await this.devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [path[0]] });
    for (let index = 1; index < path.length; index++) await this.moveFinger(path[index - 1], path[index]);
  }

  private async moveFinger(start: Point, end: Point): Promise<void> {
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const fraction = step / DRAG_STEP_COUNT;
      const point = { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
      await this.devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      await this.page.waitForTimeout(FRAME_MS);
    }
  }

  async endDrag(): Promise<void> {
    await this.page.waitForTimeout(REST_MS);
    await this.devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async longPressElement(element: Locator): Promise<void> {
    await element.evaluate((node) => node.scrollIntoView({ block: 'nearest' }));
    await this.startDrag(await this.getCenter(element));
    await this.page.waitForTimeout(LONG_PRESS_MS);
    await this.endDrag();
  }

  async returnToForeground(): Promise<void> {
    await this.page.evaluate(() => fakeServices.system.setForeground(false));
    await this.page.evaluate(() => fakeServices.system.setForeground(true));
  }

  async dragTopCard(distanceX: number): Promise<void> {
    const start = await this.getCenter(this.getTopCard());
    await this.startDrag(start, { x: start.x + distanceX, y: start.y });
    await this.endDrag();
  }

  /** Swipes past the distance threshold and waits until the card has left. */
  async swipeTopCard(direction: 'left' | 'right'): Promise<void> {
    const card = this.page.getByTestId(/^card-/).filter({ has: this.getTopCard() });
    const cardTestId = await card.getAttribute('data-testid');
    const distance = (await this.getCenter(card)).x * 0.85;
    await this.dragTopCard(direction === 'right' ? distance : -distance);
    await expect(this.page.getByTestId(String(cardTestId))).toHaveCount(0);
  }
}
