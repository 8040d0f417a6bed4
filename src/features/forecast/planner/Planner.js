import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { simulatePlan } from '../../../../functions/domain/forecast/index.js';
import { Banner, Button, ConfirmSheet, Content, Footer, Skeleton } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { OfflineNotice } from '../../club/SyncStatus';
import { useCommunityTable } from '../../community/useCommunityTable';
import { useForecastInput } from '../useForecastInput';
import { BlocksCard } from './BlocksCard';
import { OutcomeCard } from './OutcomeCard';
import { TargetsCard } from './TargetsCard';
import { usePlanDraft } from './usePlanDraft';

const NO_BLOCKS = [];

function useSimulation(input, blocks) {
  const communityTable = useCommunityTable();
  return useMemo(
    () => simulatePlan({ ...input, communityTable, blocks }),
    [input, communityTable, blocks],
  );
}

function DiscardGuard({ isDirty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

/** The body of the training planner. It calculates offline; only saving needs a connection. */
export function Planner({ player }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const input = useForecastInput(player);
  const { plan, isDirty, isLoading, loadError, reload, editPlan, save } = usePlanDraft(player.id);
  const simulations = {
    plan: useSimulation(input, plan.plannerBlocks),
    current: useSimulation(input, NO_BLOCKS),
  };

  if (isLoading) {
    return (
      <Content>
        <Skeleton />
      </Content>
    );
  }
  return (
    <>
      <Content>
        <OfflineNotice />
        {loadError && isOnline && (
          <Banner
            tone="negative"
            message={t('forecast.planner.loadFailed')}
            actionLabel={t('common.retry')}
            onAction={() => reload()}
          />
        )}
        <OutcomeCard
          playerName={player.name}
          simulations={simulations}
          hasBlocks={plan.plannerBlocks.length > 0}
        />
        <BlocksCard
          blocks={plan.plannerBlocks}
          simulation={simulations.plan}
          trainingPlan={input.trainingPlan}
          onChange={(plannerBlocks) => editPlan({ plannerBlocks })}
        />
        <TargetsCard
          targetLevels={plan.targetLevels}
          simulations={simulations}
          onChange={(targetLevels) => editPlan({ targetLevels })}
        />
      </Content>
      {isDirty && (
        <Footer>
          {save.errorMessage && <Banner tone="negative" message={save.errorMessage} />}
          <Button
            label={t('forecast.planner.save')}
            isLoading={save.isPending}
            isDisabled={!isOnline}
            onPress={() => save.run()}
          />
        </Footer>
      )}
      <DiscardGuard isDirty={isDirty} />
    </>
  );
}
