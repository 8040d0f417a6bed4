import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Store from 'lucide-react-native/icons/store';
import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getYearlySavingPercent } from '../../../functions/domain/plans.js';
import { Card, Column, EmptyState, Icon, Pill, Row, Skeleton, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { colors, spacing } from '../../theme';

function PlanOption({ plan, savingPercent, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const isYearly = plan.id === 'yearly';
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      testID={`plan-${plan.id}`}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Row gap="md">
        <Icon icon={isSelected ? CircleCheck : Circle} tone={isSelected ? 'accent' : 'secondary'} />
        <Column flex gap="xxs">
          <Row wrap style={styles.name}>
            <Text variant="bodyStrong">{t(`premium.plans.${plan.id}.name`)}</Text>
            {isYearly && savingPercent && (
              <Pill
                tone="positive"
                label={t('premium.saving', { percent: formatPercent(savingPercent / 100) })}
              />
            )}
          </Row>
          <Text variant="caption" tone="secondary">
            {isYearly
              ? t('premium.pricePerMonth', { price: plan.formattedMonthlyPrice })
              : t('premium.billedMonthly')}
          </Text>
        </Column>
        <Text variant="figure">{plan.formattedPrice}</Text>
      </Row>
    </Card>
  );
}

function PlansPlaceholder({ plansQuery }) {
  const { t } = useTranslation();
  if (plansQuery.isPending) return <Skeleton count={2} isCompact />;
  const content = plansQuery.isError
    ? {
        title: t('premium.plansFailed'),
        message: t('premium.plansFailedMessage'),
        actionLabel: t('common.retry'),
        onAction: () => plansQuery.refetch(),
      }
    : { title: t('premium.unavailable.title'), message: t('premium.unavailable.message') };
  return <EmptyState isCompact icon={Store} tone="warning" {...content} />;
}

/** The plans of `plansQuery` (see `usePlans`) as one choice, or why there are none. */
export function PlanPicker({ plansQuery, selectedPlanId, onSelect }) {
  const { t } = useTranslation();
  const plans = plansQuery.data ?? [];
  if (plans.length === 0) {
    return (
      <Card>
        <PlansPlaceholder plansQuery={plansQuery} />
      </Card>
    );
  }
  return (
    <Column role="radiogroup" aria-label={t('premium.choosePlan')}>
      {orderBy(plans, 'price', 'desc').map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={getYearlySavingPercent(plans)}
          isSelected={plan.id === selectedPlanId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: spacing.md },
  selected: { borderColor: colors.accent, backgroundColor: colors.glow },
  name: { rowGap: spacing.xxs },
});
