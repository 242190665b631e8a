import { expect, test } from '@/e2e/support/fixtures';
import { FAILURE_FLOWS } from './failureFlows';
import { MAIN_FLOWS } from './mainFlows';
import { MEDIA_FLOWS } from './mediaFlows';
import { ScreenshotSession, type Variant } from './ScreenshotSession';

const BASE_VARIANT: Variant = {
  name: 'light',
  languageTag: 'en',
  colorScheme: 'light',
  fontScale: 1,
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const SMALLEST_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const SMALLEST_PHONE_LANGUAGES = ['de', 'ru', 'ja', 'hi', 'ar'] as const;

const VARIANT_OVERRIDES: Partial<Variant>[] = [
  {},
  { name: 'dark', colorScheme: 'dark' },
  ...SMALLEST_PHONE_LANGUAGES.map((languageTag) => ({ name: `small-${languageTag}`, languageTag, ...SMALLEST_PHONE })),
  { name: 'large-phone', viewport: { width: 430, height: 932 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  { name: 'large-text', fontScale: 2 },
];

for (const overrides of VARIANT_OVERRIDES) {
  const variant = { ...BASE_VARIANT, ...overrides };

  test.describe(variant.name, () => {
    test.use({ viewport: variant.viewport, colorScheme: variant.colorScheme, deviceScaleFactor: 1.5 });

    for (const [flowName, runFlow] of Object.entries({ ...MAIN_FLOWS, ...MEDIA_FLOWS, ...FAILURE_FLOWS })) {
      test(flowName, async ({ app }) => {
        const session = new ScreenshotSession(app, variant);
        await runFlow(session, app);
        expect(session.layoutFaults).toEqual([]);
      });
    }
  });
}
