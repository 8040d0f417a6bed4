import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, Pill, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import { useUser } from '../club/useClub';
import { FEATURE_ICONS } from './premiumFeatures';

function Hero({ icon, title, message, children }) {
  // A small phone needs the height for the plans.
  const isCompact = useIsNarrowScreen();
  return (
    <Card variant="highlighted" style={[styles.card, !isCompact && styles.spacious]}>
      {!isCompact && <Badge icon={icon} tone="warning" size="large" />}
      <Column gap="xs">
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

/** What a free user gets: the `feature` that he came for, or premium as a whole. */
export function OfferHero({ feature }) {
  const { t } = useTranslation();
  if (!feature) {
    return (
      <Hero icon={Crown} title={t('premium.offer.title')} message={t('premium.offer.message')} />
    );
  }
  return (
    <Hero
      icon={FEATURE_ICONS[feature]}
      title={t(`premium.features.${feature}.title`)}
      message={t(`premium.features.${feature}.description`)}
    />
  );
}

/** The current plan and its expiry. */
export function ActivePlanHero() {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const { premiumExpiresAt, premiumPlanId } = useUser();
  return (
    <Hero
      icon={Crown}
      title={t('premium.active.title')}
      message={t('premium.active.until', { date: formatLongDate(premiumExpiresAt) })}
    >
      {premiumPlanId && <Pill tone="warning" label={t(`premium.plans.${premiumPlanId}.current`)} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  spacious: { paddingVertical: spacing.xl },
});
