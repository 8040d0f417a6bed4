import { readCatalog, removePluralSuffix } from './catalog.js';
import { listMentionedPatterns, listTranslatedPatterns, readSource } from './sourceKeys.js';

const source = readSource('src');
const keys = Object.keys(readCatalog('src/locales', 'en')).map(removePluralSuffix);

test('every key that the app translates exists', () => {
  const missingKeys = listTranslatedPatterns(source).filter(
    (pattern) => !keys.some((key) => pattern.test(key)),
  );
  expect(missingKeys).toEqual([]);
});

test('every key is used by the app', () => {
  const patterns = listMentionedPatterns(source);
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
