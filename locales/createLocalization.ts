import { I18n } from 'i18n-js';
import type { DevicePlatform } from '@/types/services.types';
import { createDateFormatters } from './dateFormatters';
import { LANGUAGES, type LanguageTag } from './languages';
import type { FormatMessage } from './messages.types';
import { createNumberFormat } from './numberFormat';
import { createSizeFormatters } from './sizeFormatters';

export type Localization = ReturnType<typeof createLocalization>;

export function createLocalization(languageTag: LanguageTag, uses24HourClock: boolean, platform: DevicePlatform) {
  const { catalogue, getPluralCategory, script } = LANGUAGES[languageTag];
  const direction: 'ltr' | 'rtl' = script === 'Arab' ? 'rtl' : 'ltr';
  const numberFormat = createNumberFormat(languageTag);
  const formatNumber = (value: number) => numberFormat.format(value);

  const i18n = new I18n({ [languageTag]: catalogue }, { locale: languageTag });
  i18n.pluralization.register(languageTag, (_i18n, count) => [getPluralCategory(count), 'other']);

  // `count` must stay a number until it has selected the plural form, so numbers are formatted during interpolation.
  const { interpolate } = i18n;
  i18n.interpolate = (instance, message, values) => {
    const formattedEntries = Object.entries<unknown>(values).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(value) : value,
    ]);
    return interpolate(instance, message, Object.fromEntries(formattedEntries));
  };
  const formatMessage: FormatMessage = (key, values) => i18n.translate(key, values);

  return {
    languageTag,
    direction,
    /** Poppins and Inter together cover only the Latin script. */
    usesBundledFonts: script === 'Latn',
    formatMessage,
    formatNumber,
    ...createDateFormatters(languageTag, uses24HourClock, formatMessage),
    ...createSizeFormatters(platform, formatMessage),
  };
}
