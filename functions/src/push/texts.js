import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import once from 'lodash/once.js';
import { attachCurrencySymbol } from '../../domain/currency.js';

const getTranslator = once(async () => {
  const directory = new URL('./locales/', import.meta.url);
  const resources = readdirSync(directory).map((fileName) => [
    path.parse(fileName).name,
    { translation: JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')) },
  ]);
  const translator = i18next.createInstance();
  await translator.init({
    resources: Object.fromEntries(resources),
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
  });
  return translator;
});

function formatMoney(t, { price, currencySymbol }) {
  const amount = price.toLocaleString(t.lng);
  return attachCurrencySymbol(amount, currencySymbol, (parts) => t('money', parts));
}

/** Returns `{title, body}` in `language`. A null `values.price` selects the body that names no price. */
export async function translatePush({ messageKey, values, language }) {
  const t = (await getTranslator()).getFixedT(language);
  const options =
    values.price === null
      ? { replace: values, context: 'noPrice' }
      : { replace: { ...values, money: formatMoney(t, values) } };
  return { title: t(`${messageKey}.title`, options), body: t(`${messageKey}.body`, options) };
}
