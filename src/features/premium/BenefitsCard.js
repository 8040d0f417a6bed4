import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Card, DividedList, Icon, ListRow, Text } from '../../components';
import { FEATURE_ICONS, PREMIUM_FEATURES } from './premiumFeatures';

export function BenefitsCard({ isPremium }) {
  const { t } = useTranslation();
  return (
    <Card title={isPremium ? t('premium.benefitsIncluded') : t('premium.benefits')}>
      <DividedList>
        {PREMIUM_FEATURES.map((feature) => (
          <ListRow
            key={feature}
            icon={FEATURE_ICONS[feature]}
            iconTone="warning"
            title={t(`premium.features.${feature}.title`)}
            subtitle={t(`premium.features.${feature}.summary`)}
            trailing={isPremium && <Icon icon={Check} tone="positive" size="iconSmall" />}
          />
        ))}
      </DividedList>
      <Text variant="caption" tone="secondary">
        {isPremium ? t('premium.active.manage') : t('premium.alwaysFree')}
      </Text>
    </Card>
  );
}
