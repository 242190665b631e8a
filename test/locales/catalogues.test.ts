import { createLocalization } from '@/locales/createLocalization';
import { LANGUAGES, type LanguageTag } from '@/locales/languages';
import type { MessageKey } from '@/locales/messages.types';

type PluralForms = Record<string, string>;

const PLURAL_TEST_COUNTS = [0, 1, 2, 3, 11, 21, 100, 1_000_000];

/** Flattens a catalogue to its messages by dotted key. A message without plural forms has the single form `text`. */
function listMessages(node: object, keyPrefix = ''): [key: string, forms: PluralForms][] {
  return Object.entries(node).flatMap(([name, value]: [string, string | PluralForms]) => {
    if (typeof value === 'string') return [[keyPrefix + name, { text: value }]];
    return 'other' in value ? [[keyPrefix + name, value]] : listMessages(value, `${keyPrefix}${name}.`);
  });
}

function listPlaceholders(text: string): string[] {
  return [...text.matchAll(/%\{(\w+)\}/g)].map(([, name]) => name).sort();
}

const englishMessages = new Map(listMessages(LANGUAGES.en.catalogue));

function getEnglishText(key: string): string {
  const forms = englishMessages.get(key);
  return forms?.text ?? forms?.other ?? '';
}

describe.each(Object.keys(LANGUAGES) as LanguageTag[])('the %s catalogue', (languageTag) => {
  const messages = listMessages(LANGUAGES[languageTag].catalogue);
  const pluralMessages = messages.filter(([key]) => englishMessages.get(key)?.other);
  const cldrRules = new Intl.PluralRules(languageTag);

  /** Arabic has forms for exactly 0, 1 and 2, which may spell out their count. */
  function canOmitCount(formName: string): boolean {
    return languageTag === 'ar' && ['zero', 'one', 'two'].includes(formName);
  }

  test('has exactly the English keys', () => {
    expect(messages.map(([key]) => key)).toEqual([...englishMessages.keys()]);
  });

  test('has every CLDR plural form', () => {
    const expectedNames = [...cldrRules.resolvedOptions().pluralCategories].sort();

    for (const [key, forms] of pluralMessages) expect([key, Object.keys(forms).sort()]).toEqual([key, expectedNames]);
  });

  test('has the English placeholders in every form', () => {
    for (const [key, forms] of messages) {
      for (const [formName, text] of Object.entries(forms)) {
        const isRequired = (name: string) => name !== 'count' || !canOmitCount(formName);
        const expectedNames = listPlaceholders(getEnglishText(key)).filter(isRequired);
        expect([key, formName, listPlaceholders(text).filter(isRequired)]).toEqual([key, formName, expectedNames]);
      }
    }
  });

  test.each(PLURAL_TEST_COUNTS)('selects the CLDR form for a count of %i', (count) => {
    const { formatMessage } = createLocalization(languageTag, false, 'ios');

    for (const [key, forms] of pluralMessages) {
      const expectedText = forms[cldrRules.select(count)]
        .replace('%{count}', count.toLocaleString(`${languageTag}-u-nu-latn`))
        .replace('%{size}', '1 GB');
      expect(formatMessage(key as MessageKey, { count, size: '1 GB' })).toBe(expectedText);
    }
  });
});

test.each(Object.entries(LANGUAGES).filter(([languageTag]) => languageTag !== 'en'))(
  'the %s catalogue leaves no English sentence',
  (_languageTag, { catalogue }) => {
    const untranslatedKeys = listMessages(catalogue)
      .filter(([key, forms]) => Object.values(forms).includes(getEnglishText(key)))
      .map(([key]) => key)
      .filter((key) => /[a-z]+ [a-z]+ [a-z]+/i.test(getEnglishText(key)));

    expect(untranslatedKeys).toEqual([]);
  },
);
