import { useLayoutEffect } from 'react';
import { useServices } from './useServices';
import { applyLanguage } from '../locales/i18n';

/** Shows the app in `chosenLanguage`, or in the phone's language if that is null. */
export function useLanguage(chosenLanguage) {
  const { locale } = useServices();
  useLayoutEffect(
    () => applyLanguage(chosenLanguage, locale.getLocales()),
    [chosenLanguage, locale],
  );
}
