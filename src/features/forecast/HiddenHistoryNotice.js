import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';

/** Returns a function that calls `onLeave` and opens Premium. Call it outside a sheet, which has no route. */
export function useOpenHistoryPlans(onLeave) {
  const navigation = useNavigation();
  return () => {
    onLeave?.();
    navigation.navigate('Premium', { feature: 'history' });
  };
}

/** Says in `message` what a free plan leaves out of a list, and leads to Premium. */
export function HiddenHistoryNotice({ message, onOpenPlans }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={Lock}
      message={message}
      actionLabel={t('premium.title')}
      onAction={onOpenPlans}
    />
  );
}
