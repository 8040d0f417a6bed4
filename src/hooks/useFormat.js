import memoize from 'lodash/memoize';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../lib/format';

const getFormatters = memoize(createFormatters);

/** Number and date formatters for the app's language and the phone's region. */
export function useFormat() {
  const { i18n } = useTranslation();
  return getFormatters(i18n.language);
}
