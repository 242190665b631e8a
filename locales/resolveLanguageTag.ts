import { LANGUAGES, type LanguageTag } from './languages';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function normalizeTag(deviceTag: string): string {
  const [language, ...subtags] = deviceTag.toLowerCase().split('-');
  if (language === 'pt') return 'pt-BR';
  if (language !== 'zh') return language;
  // The script outranks the region, as in zh-Hans-HK.
  const isTraditional = !subtags.includes('hans') && subtags.some((tag) => TRADITIONAL_CHINESE_SUBTAGS.includes(tag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language in the user's `deviceTags`, or English. */
export function resolveLanguageTag(deviceTags: string[]): LanguageTag {
  return deviceTags.map(normalizeTag).find((tag): tag is LanguageTag => Object.hasOwn(LANGUAGES, tag)) ?? 'en';
}
