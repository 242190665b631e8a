import * as pluralRules from 'make-plural/cardinals';
import { englishCatalogue } from './catalogue';

interface Language {
  catalogue: object;
  getPluralCategory(count: number): string;
  /** False when Poppins or Inter lacks the language's script. */
  usesBundledFonts: boolean;
  direction: 'ltr' | 'rtl';
}

export type LanguageTag = 'en';

export const LANGUAGES: Record<LanguageTag, Language> = {
  en: { catalogue: englishCatalogue, getPluralCategory: pluralRules.en, usesBundledFonts: true, direction: 'ltr' },
};
