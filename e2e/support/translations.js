import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { ROOT_DIRECTORY } from '../../dev/stack/environment.js';

function readTranslation(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src/locales', language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.parse(fileName).name,
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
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
      throw new Error(`Translation key "${key}" does not exist in src/locales/${language}.`);
    },
  });
}
