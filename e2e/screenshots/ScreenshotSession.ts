import path from 'node:path';
import type { Locator } from '@playwright/test';
import type { AppDriver } from '@/e2e/support/AppDriver';
import { createLocalization } from '@/locales/createLocalization';
import type { LanguageTag } from '@/locales/languages';
import type { FormatMessage, MessageKey, MessageValues } from '@/locales/messages.types';
import { findLayoutFaults } from './findLayoutFaults';

const OUTPUT_DIRECTORY = 'screenshots';
/** Covers screen transitions and image decoding. */
const SETTLE_TIME_MS = 700;

export interface Variant {
  name: string;
  languageTag: LanguageTag;
  colorScheme: 'light' | 'dark';
  fontScale: number;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

/** Drives the app in the language of one variant and saves its screenshots. */
export class ScreenshotSession {
  /** The result of `findLayoutFaults` for every screenshot so far. */
  readonly layoutFaults: string[] = [];
  private readonly formatMessage: FormatMessage;

  constructor(
    readonly app: AppDriver,
    private readonly variant: Variant,
  ) {
    this.formatMessage = createLocalization(variant.languageTag, false, 'ios').formatMessage;
  }

  async launchApp(query = 'access=full'): Promise<void> {
    const { insets, languageTag, fontScale } = this.variant;
    await this.app.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.app.launchApp(`${query}&locale=${languageTag}&fontScale=${fontScale}`);
  }

  /** Returns the last control whose name is the message, or starts with it and continues after a separator. */
  getControl(
    key: MessageKey,
    values?: MessageValues,
    role: 'button' | 'tab' | 'radio' | 'menuitem' = 'button',
  ): Locator {
    const escapedMessage = this.formatMessage(key, values)
      .replace(/[.?()+]/g, '\\$&')
      .replace(/\s/g, '\\s');
    return this.app.page.getByRole(role, { name: new RegExp(`^${escapedMessage}($|,| ·)`) }).last();
  }

  async tapControl(...controlArguments: Parameters<ScreenshotSession['getControl']>): Promise<void> {
    await this.getControl(...controlArguments).tap();
  }

  getText(key: MessageKey): Locator {
    return this.app.getText(this.formatMessage(key)).last();
  }

  async waitForMessage(key: MessageKey): Promise<void> {
    await this.getText(key).waitFor();
  }

  async saveScreenshot(name: string, settleTimeMs = SETTLE_TIME_MS): Promise<void> {
    const { page } = this.app;
    await page.waitForTimeout(settleTimeMs);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, this.variant.name, `${name}.png`) });
    this.layoutFaults.push(...(await page.evaluate(findLayoutFaults)).map((fault) => `${name}: ${fault}`));
  }
}

/** Each flow walks through related states and saves a screenshot of each. */
export type Flows = Record<string, (session: ScreenshotSession, app: AppDriver) => Promise<void>>;
