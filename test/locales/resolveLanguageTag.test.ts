import { resolveLanguageTag } from '@/locales/resolveLanguageTag';

test.each([
  [['zh-CN'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['pt-PT'], 'pt-BR'],
  [['es-419'], 'es'],
  [['ar-SA-u-ca-islamic'], 'ar'],
  [['th-TH', 'fr-CA', 'de'], 'fr'],
  [['fa-IR'], 'en'],
  [[], 'en'],
])('%j resolves to %s', (deviceTags, expectedTag) => {
  expect(resolveLanguageTag(deviceTags)).toBe(expectedTag);
});
