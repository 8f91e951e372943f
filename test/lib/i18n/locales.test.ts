import { RESOURCES } from '@/lib/i18n';

const PLURAL_SUFFIX = /_(zero|one|few|many|other)$/;

function flattenMessages(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the placeholders in its text. */
function getPlaceholdersByKey(resources: object) {
  const messages = flattenMessages(resources).filter(
    ([key]) => key.endsWith('_other') || !PLURAL_SUFFIX.test(key),
  );
  return Object.fromEntries(
    messages.map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]),
  );
}

const TRANSLATIONS = Object.entries(RESOURCES).filter(([language]) => language !== 'en');

test.each(TRANSLATIONS)('%s has the keys and placeholders of English', (_language, resources) => {
  expect(getPlaceholdersByKey(resources)).toEqual(getPlaceholdersByKey(RESOURCES.en));
});

test.each(Object.entries(RESOURCES))('%s has every plural form', (language, resources) => {
  const keys = flattenMessages(resources).map(([key]) => key);
  const categories = [0, 1, 2, 5, 21].map((count) => new Intl.PluralRules(language).select(count));

  const missingKeys = keys
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => categories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)))
    .filter((key) => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});
