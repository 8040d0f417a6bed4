import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../functions/domain/limits.js';
import { ListRow, OptionSheet } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClubStore, useUser } from '../club/useClub';

// Never translated, so that a user who cannot read the current language still finds his own.
const LANGUAGE_NAMES = {
  en: 'English',
  pl: 'Polski',
  es: 'Español',
  it: 'Italiano',
  ro: 'Română',
  pt: 'Português',
  tr: 'Türkçe',
  de: 'Deutsch',
  fr: 'Français',
};

export function LanguageRow() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { language } = useUser();
  const update = useAction(useClubStore((state) => state.updateUserSettings));
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (code) => LANGUAGE_NAMES[code] ?? t('settings.language.phone');

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.language.title')}
        subtitle={getLabel(language)}
        isDisabled={!isOnline || update.isPending}
        onPress={() => setIsOpen(true)}
        testID="language"
      />
      <OptionSheet
        title={t('settings.language.title')}
        options={[null, ...LANGUAGES].map((code) => ({ value: code, label: getLabel(code) }))}
        value={language}
        onChange={(code) => update.run({ language: code })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
