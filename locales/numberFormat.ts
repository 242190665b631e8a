import type { LanguageTag } from './languages';

/**
 * Always uses the digits 0 to 9, as the catalogues do. Arabic's default digits differ between system versions and
 * Hermes on iOS ignores `numberingSystem`, so Arabic takes the English format, which has the same separators.
 */
export function createNumberFormat(languageTag: LanguageTag, options?: Intl.NumberFormatOptions): Intl.NumberFormat {
  return new Intl.NumberFormat(languageTag === 'ar' ? 'en' : languageTag, options);
}
