import * as pluralRules from 'make-plural/cardinals';
import ar from './catalogues/ar.json';
import de from './catalogues/de.json';
import en from './catalogues/en.json';
import es from './catalogues/es.json';
import fr from './catalogues/fr.json';
import hi from './catalogues/hi.json';
import it from './catalogues/it.json';
import ja from './catalogues/ja.json';
import ko from './catalogues/ko.json';
import ptBR from './catalogues/pt-BR.json';
import ru from './catalogues/ru.json';
import zhHans from './catalogues/zh-Hans.json';
import zhHant from './catalogues/zh-Hant.json';

/** `script` is an ISO 15924 code. */
export const LANGUAGES = {
  ar: { catalogue: ar, getPluralCategory: pluralRules.ar, script: 'Arab' },
  de: { catalogue: de, getPluralCategory: pluralRules.de, script: 'Latn' },
  en: { catalogue: en, getPluralCategory: pluralRules.en, script: 'Latn' },
  es: { catalogue: es, getPluralCategory: pluralRules.es, script: 'Latn' },
  fr: { catalogue: fr, getPluralCategory: pluralRules.fr, script: 'Latn' },
  hi: { catalogue: hi, getPluralCategory: pluralRules.hi, script: 'Deva' },
  it: { catalogue: it, getPluralCategory: pluralRules.it, script: 'Latn' },
  ja: { catalogue: ja, getPluralCategory: pluralRules.ja, script: 'Jpan' },
  ko: { catalogue: ko, getPluralCategory: pluralRules.ko, script: 'Kore' },
  'pt-BR': { catalogue: ptBR, getPluralCategory: pluralRules.pt, script: 'Latn' },
  ru: { catalogue: ru, getPluralCategory: pluralRules.ru, script: 'Cyrl' },
  'zh-Hans': { catalogue: zhHans, getPluralCategory: pluralRules.zh, script: 'Hans' },
  'zh-Hant': { catalogue: zhHant, getPluralCategory: pluralRules.zh, script: 'Hant' },
} as const;

export type LanguageTag = keyof typeof LANGUAGES;
