import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Column, Pill, Sheet, Text } from '../../components';
import { FEATURE_ICONS } from './premiumFeatures';

/** Explains a premium `feature` behind a control, and leads to the Premium screen like `LockedCard`. */
export function LockedSheet({ feature, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPremium() {
    onClose();
    navigation.navigate('Premium', { feature });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`premium.features.${feature}.title`)}>
      <Column gap="md" align="center">
        <Badge icon={FEATURE_ICONS[feature]} tone="warning" size="large" />
        <Pill icon={Lock} label={t('premium.title')} tone="warning" />
        <Text tone="secondary" align="center">
          {t(`premium.features.${feature}.description`)}
        </Text>
      </Column>
      <Button label={t('premium.seePlans')} testID={`locked-${feature}`} onPress={openPremium} />
      <Button variant="ghost" label={t('premium.notNow')} onPress={onClose} />
    </Sheet>
  );
}
