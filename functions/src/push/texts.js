import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import once from 'lodash/once.js';

const getTranslator = once(() => {
  const directory = new URL('./locales/', import.meta.url);
  const resources = readdirSync(directory).map((fileName) => [
    path.parse(fileName).name,
    { translation: JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')) },
  ]);
  return i18next.createInstance().init({
    resources: Object.fromEntries(resources),
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
  });
});

/** Returns `{title, body}` in `language`. A null `values.price` selects the body that names no price. */
export async function translatePush({ messageKey, values, language }) {
  const t = await getTranslator();
  const options = {
    lng: language,
    replace: values,
    context: values.price === null ? 'noPrice' : undefined,
  };
  return { title: t(`${messageKey}.title`, options), body: t(`${messageKey}.body`, options) };
}
