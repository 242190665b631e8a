import type { LanguageTag } from './languages';

/** Always uses the digits 0 to 9, as the catalogues do. The default for Arabic differs between system versions. */
export function createNumberFormat(languageTag: LanguageTag, options?: Intl.NumberFormatOptions): Intl.NumberFormat {
  return new Intl.NumberFormat(languageTag, { numberingSystem: 'latn', ...options });
}
