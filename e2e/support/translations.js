import { readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { ROOT_DIRECTORY } from '../../dev/stack/environment.js';

function readTranslation(language) {
  return JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, `src/locales/${language}.json`), 'utf8'),
  );
}

/** Returns the app's `t` for `language`. It throws on an unknown key, so that a typo does not become a timeout. */
export function createTranslator(language) {
  return i18next.createInstance().init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: readTranslation('en') },
      [language]: { translation: readTranslation(language) },
    },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`Translation key "${key}" does not exist in src/locales/${language}.json.`);
    },
  });
}
