import { useMutation } from '@tanstack/react-query';
import { useUserScope } from '../../hooks/useUserScope';
import { submitReceipt } from './entitlement';

const UNLOCKING_OUTCOMES = ['purchased', 'restored'];
const OUTCOMES_BY_ERROR_CODE = {
  receipt_invalid: 'receiptInvalid',
  receipt_in_use: 'receiptInUse',
};

async function confirmReceipt(scope, receipt, { activeOutcome, inactiveOutcome }) {
  try {
    const { isPremium } = await submitReceipt(scope, receipt);
    return isPremium ? activeOutcome : inactiveOutcome;
  } catch (error) {
    return OUTCOMES_BY_ERROR_CODE[error.code] ?? 'unconfirmed';
  }
}

async function purchasePlan(scope, planId) {
  const { status, entitlement } = await scope.services.billing.purchase(planId);
  if (status !== 'purchased') return status;
  return confirmReceipt(scope, entitlement.receipt, {
    activeOutcome: 'purchased',
    inactiveOutcome: 'unconfirmed',
  });
}

async function restoreSubscription(scope) {
  const entitlement = await scope.services.billing.restore();
  if (!entitlement) return 'nothingToRestore';
  return confirmReceipt(scope, entitlement.receipt, {
    activeOutcome: 'restored',
    inactiveOutcome: 'nothingToRestore',
  });
}

/**
 * Runs a purchase or a restore, one at a time. `pendingAction` is 'purchase', 'restore' or null.
 * An outcome is a key of `premium.outcomes`: one that unlocks premium goes to `onUnlocked`, and
 * any other is returned as `outcome`.
 */
export function usePurchase({ onUnlocked }) {
  const scope = useUserScope();
  const { mutate, data, variables, isPending, isError } = useMutation({
    mutationFn: ({ action, planId }) =>
      action === 'purchase' ? purchasePlan(scope, planId) : restoreSubscription(scope),
  });

  // A callback given to `mutate` does not run once the screen has been left.
  function runAction(request) {
    mutate(request, {
      onSuccess: (outcome) => UNLOCKING_OUTCOMES.includes(outcome) && onUnlocked(outcome),
    });
  }

  const outcome = isError ? 'storeFailed' : data;
  return {
    purchase: (planId) => runAction({ action: 'purchase', planId }),
    restore: () => runAction({ action: 'restore' }),
    pendingAction: isPending ? variables.action : null,
    outcome: UNLOCKING_OUTCOMES.includes(outcome) ? undefined : outcome,
  };
}
