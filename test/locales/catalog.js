import fs from 'node:fs';
import path from 'node:path';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Nested translations as { 'dotted.key': text }. */
function flattenCatalog(catalog, prefix = '') {
  return Object.fromEntries(
    Object.entries(catalog).flatMap(([name, value]) =>
      typeof value === 'string'
        ? [[prefix + name, value]]
        : Object.entries(flattenCatalog(value, `${prefix}${name}.`)),
    ),
  );
}

export function readCatalog(directory, language) {
  return flattenCatalog(
    JSON.parse(fs.readFileSync(path.join(directory, `${language}.json`), 'utf8')),
  );
}

export const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX, '');

/** The keys that `language` needs for `englishCatalog`, with each of its plural forms. */
export function listExpectedKeys(englishCatalog, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishCatalog).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => `${removePluralSuffix(key)}_${category}`)
      : [key],
  );
  return [...new Set(keys)];
}

const listPlaceholders = (text) => [...new Set(text.match(/{{.+?}}/g))].sort().join();

/** The keys whose placeholders differ from the English ones. A singular may omit its count. */
export function listPlaceholderMismatches(englishCatalog, catalog) {
  return Object.keys(catalog).filter((key) => {
    const englishText = englishCatalog[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
    const acceptedTexts = key.endsWith('_one')
      ? [englishText, englishText.replaceAll('{{count}}', ''), englishCatalog[key] ?? '']
      : [englishText];
    return !acceptedTexts.map(listPlaceholders).includes(listPlaceholders(catalog[key]));
  });
}
