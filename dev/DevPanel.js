import { useQuery } from '@tanstack/react-query';
import FastForward from 'lucide-react-native/icons/fast-forward';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  Card,
  ChipGroup,
  Column,
  DividedList,
  ListRow,
  SwitchRow,
  Text,
  useToast,
} from '../src/components';
import { syncClub } from '../src/features/club/syncClub';
import { useUser } from '../src/features/club/useClub';
import { refreshEntitlement, submitReceipt } from '../src/features/premium/entitlement';
import { useAction } from '../src/hooks/useAction';
import { useIsOnline } from '../src/hooks/useIsOnline';
import { useServices } from '../src/hooks/useServices';
import { useUserScope } from '../src/hooks/useUserScope';
import { PURCHASE_OUTCOMES } from './fakeBilling';
import { createGameControl } from './fakeGameServer/controlClient';
import { createPremiumReceipt } from './fakeReceipt';

function ActionRow({ action, doneMessage, ...props }) {
  const showToast = useToast();
  const { run, isPending } = useAction(action, {
    onSuccess: () => showToast({ tone: 'violet', message: doneMessage }),
  });
  return (
    <ListRow
      iconTone="violet"
      trailing={null}
      isDisabled={isPending}
      onPress={() => run()}
      {...props}
    />
  );
}

function BillingOutcomePicker() {
  const { billing } = useServices();
  const outcomeQuery = useQuery({ queryKey: ['billingOutcome'], queryFn: billing.getOutcome });
  const { run } = useAction(billing.setOutcome, { onSuccess: () => outcomeQuery.refetch() });
  return (
    <Column gap="xs">
      <Text variant="bodyStrong">Billing outcome</Text>
      <ChipGroup
        wrap
        label="Billing outcome"
        options={PURCHASE_OUTCOMES.map((outcome) => ({ value: outcome, label: outcome }))}
        value={outcomeQuery.data}
        onChange={(outcome) => run(outcome)}
      />
    </Column>
  );
}

/** Drives the fakes from the Settings screen. Its text is for developers and is not translated. */
export function DevPanel() {
  const scope = useUserScope();
  const isOnline = useIsOnline();
  const { teamId, gameUserId } = useUser();
  const { billing, network, gameUrl } = useServices();
  const game = createGameControl(gameUrl);

  async function advanceWeek() {
    await game.advanceWeek(teamId);
    await syncClub(scope);
  }

  // A test account's premium comes from the seed's receipt, and a purchase from the fake store's.
  async function expirePremium() {
    await billing.expireSubscription();
    await submitReceipt(scope, createPremiumReceipt(gameUserId, Date.now()));
    await refreshEntitlement(scope);
  }

  return (
    <Card title="Developer panel" testID="dev-panel">
      <DividedList>
        <ActionRow
          icon={FastForward}
          title="Advance one week"
          subtitle="Runs a training in the fake game, then syncs"
          action={advanceWeek}
          doneMessage="The fake game advanced one week."
        />
        <ActionRow
          icon={KeyRound}
          title="Expire the game session"
          subtitle="The next refresh returns to Sign-in"
          action={() => game.expireSession(teamId)}
          doneMessage="The game session has expired."
        />
        <SwitchRow
          icon={WifiOff}
          iconTone="violet"
          title="Go offline"
          value={!isOnline}
          onChange={network.setOffline}
        />
        <ActionRow
          icon={TimerOff}
          title="Expire premium"
          subtitle="Ends the paid period now"
          action={expirePremium}
          doneMessage="Premium has expired."
        />
        <ActionRow
          icon={Smartphone}
          title="Remove the receipt"
          subtitle="As on a new phone, only Restore finds the purchase"
          action={billing.removeReceipt}
          doneMessage="The receipt is removed from this phone."
        />
      </DividedList>
      <BillingOutcomePicker />
    </Card>
  );
}
