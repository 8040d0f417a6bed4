// Hermes has no Intl.PluralRules, and i18next would silently apply English rules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '../../functions/domain/limits.js';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import pl from './pl.json';
import pt from './pt.json';
import ro from './ro.json';
import tr from './tr.json';

const FALLBACK_LANGUAGE = 'en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: mapValues({ de, en, es, fr, it, pl, pt, ro, tr }, (translation) => ({ translation })),
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
});

/**
 * The locale for `chosenLanguage` or, if that is null, for the first supported one of the phone's
 * `locales`. It keeps the phone's region, which decides how dates and numbers are written.
 */
export function resolveLocale(chosenLanguage, locales) {
  const phoneLanguage = locales
    .map((locale) => locale.languageCode)
    .find((code) => LANGUAGES.includes(code));
  const language = chosenLanguage ?? phoneLanguage ?? FALLBACK_LANGUAGE;
  const regionCode = locales.find((locale) => locale.languageCode === language)?.regionCode;
  return regionCode ? `${language}-${regionCode}` : language;
}

export function applyLanguage(chosenLanguage, locales) {
  const locale = resolveLocale(chosenLanguage, locales);
  if (locale !== i18n.language) i18n.changeLanguage(locale);
}
