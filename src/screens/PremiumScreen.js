import Crown from 'lucide-react-native/icons/crown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Content, Header, Screen, Text, useToast } from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { useIsPremium, useUser } from '../features/club/useClub';
import { BenefitsCard } from '../features/premium/BenefitsCard';
import { PlanPicker } from '../features/premium/PlanPicker';
import { ActivePlanHero, OfferHero } from '../features/premium/PremiumHero';
import { PurchaseFooter } from '../features/premium/PurchaseFooter';
import { usePlans } from '../features/premium/usePlans';
import { useFormat } from '../hooks/useFormat';

/** With the `feature` parameter it presents that feature, and returns to it once it is unlocked. */
export function PremiumScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const showToast = useToast();
  const isPremium = useIsPremium();
  const { premiumExpiresAt } = useUser();
  const plansQuery = usePlans();
  const [chosenPlanId, setChosenPlanId] = useState('yearly');
  const feature = route.params?.feature;
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find((plan) => plan.id === chosenPlanId) ?? plans[0];

  function handleUnlocked(outcome) {
    showToast({ tone: 'positive', icon: Crown, message: t(`premium.outcomes.${outcome}`) });
    if (feature) navigation.goBack();
  }

  return (
    <Screen testID="premium-screen">
      <Header title={t('premium.title')} />
      <Content>
        <OfflineNotice />
        {isPremium ? (
          <ActivePlanHero />
        ) : (
          <>
            {premiumExpiresAt && (
              <Banner
                tone="warning"
                message={t('premium.expired', { date: formatLongDate(premiumExpiresAt) })}
              />
            )}
            <OfferHero feature={feature} />
            <PlanPicker
              plansQuery={plansQuery}
              selectedPlanId={selectedPlan?.id}
              onSelect={setChosenPlanId}
            />
            {selectedPlan && (
              <Text variant="small" tone="secondary" align="center">
                {t('premium.terms')}
              </Text>
            )}
          </>
        )}
        <BenefitsCard isPremium={isPremium} />
        <Button
          variant="ghost"
          label={t('account.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Content>
      {selectedPlan && (
        <PurchaseFooter plan={isPremium ? null : selectedPlan} onUnlocked={handleUnlocked} />
      )}
    </Screen>
  );
}
