import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
} from '../../functions/domain/compare/comparison.js';
import {
  Button,
  Card,
  Content,
  EmptyState,
  Header,
  IconButton,
  Pill,
  Screen,
  SegmentedControl,
  Text,
  useToast,
} from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { CompareChips } from '../features/compare/CompareChips';
import { ComparePickerSheet } from '../features/compare/ComparePickerSheet';
import { CompareRadar } from '../features/compare/CompareRadar';
import { compareStore } from '../features/compare/compareStore';
import { CompareTable } from '../features/compare/CompareTable';
import { CompareVerdict } from '../features/compare/CompareVerdict';
import { useComparedRecords } from '../features/compare/useComparedRecords';
import { useUserStore } from '../hooks/useUserScope';

const KINDS = ['players', 'trainers'];
const HORIZON_WEEKS = [0, 13, 52];

export function CompareScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { kind, addRecord, removeRecord, resetComparison } = useUserStore(compareStore);
  const [horizonWeeks, setHorizonWeeks] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const records = useComparedRecords(horizonWeeks);
  const isEmpty = records.length === 0;
  const isProjected = kind === 'players' && horizonWeeks > 0;
  const horizons = HORIZON_WEEKS.map((value) => ({
    value,
    label: value === 0 ? t('compare.today') : t('compare.inWeeks', { count: value }),
  }));

  function openPicker() {
    if (records.length < MAX_COMPARED_COUNT) setIsPickerOpen(true);
    else
      showToast({
        tone: 'warning',
        message: t('compare.refusals.full', { max: MAX_COMPARED_COUNT }),
      });
  }

  function pickRecord(record) {
    setIsPickerOpen(false);
    addRecord(kind, record);
  }

  return (
    <Screen testID="compare-screen">
      <Header title={t('compare.title')}>
        <Pill
          tone="secondary"
          label={t('compare.count', { total: records.length, max: MAX_COMPARED_COUNT })}
        />
        <IconButton
          icon={Plus}
          label={t(`compare.add.${kind}`)}
          onPress={openPicker}
          testID="compare-add"
        />
      </Header>
      <Content>
        <OfflineNotice />
        {isEmpty ? (
          <SegmentedControl
            options={KINDS.map((value) => ({ value, label: t(`compare.kinds.${value}`) }))}
            value={kind}
            onChange={resetComparison}
          />
        ) : (
          <CompareChips records={records} onRemove={removeRecord} />
        )}
        {records.length < MIN_COMPARED_COUNT ? (
          <>
            <EmptyState
              icon={GitCompareArrows}
              title={isEmpty ? t('compare.emptyTitle') : t('compare.oneMoreTitle')}
              message={isEmpty ? t('compare.emptyMessage') : t('compare.oneMoreMessage')}
            />
            <Button icon={Plus} label={t(`compare.add.${kind}`)} onPress={openPicker} />
          </>
        ) : (
          <>
            <Card variant="highlighted">
              <CompareVerdict records={records} />
              <CompareRadar kind={kind} records={records} />
            </Card>
            {kind === 'players' && (
              <SegmentedControl
                options={horizons}
                value={horizonWeeks}
                onChange={setHorizonWeeks}
              />
            )}
            {isProjected && (
              <Text variant="caption" tone="secondary">
                {t('compare.projectionNotice')}
              </Text>
            )}
            <CompareTable kind={kind} records={records} isProjected={isProjected} />
          </>
        )}
      </Content>
      <ComparePickerSheet
        kind={kind}
        records={records}
        isOpen={isPickerOpen}
        onPick={pickRecord}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
