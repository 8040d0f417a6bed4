import { LANGUAGES } from '../../functions/domain/limits.js';
import { listExpectedKeys, listPlaceholderMismatches, readCatalog } from './catalog.js';

describe.each(['src/locales', 'functions/src/push/locales'])('%s', (directory) => {
  const englishCatalog = readCatalog(directory, 'en');

  test.each(LANGUAGES)('%s has every key and plural form, and no other', (language) => {
    const keys = Object.keys(readCatalog(directory, language));
    expect(keys.sort()).toEqual(listExpectedKeys(englishCatalog, language).sort());
  });

  test.each(LANGUAGES)('%s keeps the placeholders', (language) => {
    expect(listPlaceholderMismatches(englishCatalog, readCatalog(directory, language))).toEqual([]);
  });
});
