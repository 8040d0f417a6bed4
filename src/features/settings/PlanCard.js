import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Icon, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useClub, useIsPremium, useUser } from '../club/useClub';

/** Whose account this is and its plan, leading to the Premium screen. */
export function PlanCard() {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const navigation = useNavigation();
  const badgeSize = useIsNarrowScreen() ? 'medium' : 'large';
  const club = useClub();
  const isPremium = useIsPremium();
  const { premiumExpiresAt } = useUser();

  return (
    <Card variant="highlighted" onPress={() => navigation.navigate('Premium')} testID="plan-card">
      <Row gap="md">
        <Badge icon={Crown} tone={isPremium ? 'warning' : 'secondary'} size={badgeSize} />
        <Column flex gap="xxs">
          <Text variant="label" tone={isPremium ? 'warning' : 'accent'}>
            {isPremium ? t('premium.title') : t('settings.plan.free')}
          </Text>
          <Text variant="heading">{club.name}</Text>
          <Text variant="caption" tone="secondary">
            {isPremium
              ? t('premium.active.until', { date: formatLongDate(premiumExpiresAt) })
              : t('settings.plan.upgrade')}
          </Text>
        </Column>
        <Icon icon={ChevronRight} tone="secondary" />
      </Row>
    </Card>
  );
}
