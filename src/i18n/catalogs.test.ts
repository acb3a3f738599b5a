import { LANGUAGES } from '../domain/language';
import { catalogs } from './catalogs';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node, prefix) {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}.${key}`, value]]
      : flattenMessages(value, `${prefix}.${key}`),
  );
}

function getMessages(language) {
  return Object.fromEntries(
    Object.entries(catalogs).flatMap(([feature, catalog]) =>
      flattenMessages(catalog[language], feature),
    ),
  );
}

/** A plural form may spell out its count, so "count" is not compared. */
function getPlaceholders(message) {
  const names = Array.from(message.matchAll(/{{(\w+)/g), (match) => match[1]);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const englishMessages = getMessages('en');

describe.each(LANGUAGES)('%s', (language) => {
  const messages = getMessages(language);

  test('has every key, with the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishMessages).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );

    expect(Object.keys(messages).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders of the English messages', () => {
    const mismatchedKeys = Object.keys(messages).filter((key) => {
      const englishMessage = englishMessages[key.replace(PLURAL_SUFFIX, '_other')];
      return String(getPlaceholders(messages[key])) !== String(getPlaceholders(englishMessage));
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no empty message', () => {
    expect(Object.keys(messages).filter((key) => messages[key].trim() === '')).toEqual([]);
  });
});
