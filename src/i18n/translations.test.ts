import { translations } from '.';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  // Hindi uses the singular form for zero too, so only that form may differ in showing the count.
  const findPlaceholders = text => [...new Set(text.match(/{{(?!count)\w+/g))].sort();
  return Object.fromEntries(flattenTexts(translations[language]).map(([key, text]) => [key, findPlaceholders(text)]));
}

test('Hindi has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey('hi')).toEqual(getPlaceholdersByKey('en'));
});
