import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Footer } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePurchase } from './usePurchase';

const OUTCOME_TONES = {
  cancelled: 'accent',
  pending: 'warning',
  nothingToRestore: 'warning',
  unconfirmed: 'warning',
  storeFailed: 'negative',
  receiptInvalid: 'negative',
  receiptInUse: 'negative',
};

/** Purchases `plan`, if there is one, or restores a purchase, and says how that went. */
export function PurchaseFooter({ plan, onUnlocked }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { purchase, restore, pendingAction, outcome } = usePurchase({ onUnlocked });
  // The store has charged for an unconfirmed purchase, so a second one is not offered.
  const canPurchase = isOnline && pendingAction !== 'restore' && outcome !== 'unconfirmed';

  return (
    <Footer>
      {outcome && (
        <Banner tone={OUTCOME_TONES[outcome]} message={t(`premium.outcomes.${outcome}`)} />
      )}
      <Column gap="xxs">
        {plan && (
          <Button
            label={t(`premium.plans.${plan.id}.purchase`, { price: plan.formattedPrice })}
            isDisabled={!canPurchase}
            isLoading={pendingAction === 'purchase'}
            onPress={() => purchase(plan.id)}
            testID="purchase"
          />
        )}
        <Button
          variant="ghost"
          label={t('premium.restore')}
          isDisabled={!isOnline || pendingAction === 'purchase'}
          isLoading={pendingAction === 'restore'}
          onPress={restore}
        />
      </Column>
    </Footer>
  );
}
