import keyBy from 'lodash/keyBy';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Target from 'lucide-react-native/icons/target';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildPredictionRecord } from '../../../functions/domain/forecast/index.js';
import {
  Card,
  Column,
  DividedList,
  Icon,
  ListRow,
  Pill,
  ProgressRing,
  Row,
  Sheet,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useAllPlayers } from '../club/useClub';
import { HiddenHistoryNotice, useOpenHistoryPlans } from './HiddenHistoryNotice';
import { useForecastText } from './useForecastText';
import { useVisibleRows } from './useVisibleRows';

const RING_SIZE = 68;
const OUTCOME_LOOKS = {
  withinRange: { tone: 'positive', icon: Check },
  early: { tone: 'accent' },
  late: { tone: 'warning' },
};

function RecordList({ pops, players, onOpenPlans }) {
  const { t } = useTranslation();
  const { formatStep, formatRange } = useForecastText();
  const visiblePops = useVisibleRows(pops);
  const playersById = keyBy(players, 'id');

  function describePop(pop) {
    const step = formatStep({ skill: pop.skill, level: pop.level - 1 });
    const actual = t('common.weeks', { count: pop.actualWeeks });
    const result =
      pop.earliestWeeks === null
        ? t('forecast.record.unexpected')
        : t('forecast.record.result', { actual, range: formatRange(pop) });
    return `${step}\n${result}`;
  }

  return (
    <>
      <Text variant="caption" tone="secondary">
        {t('forecast.record.method')}
      </Text>
      <DividedList>
        {visiblePops.map((pop) => (
          <ListRow
            key={`${pop.playerId}-${pop.skill}-${pop.week}`}
            title={playersById[pop.playerId].name}
            subtitle={describePop(pop)}
            trailing={
              <Pill
                label={t(`forecast.record.outcomes.${pop.outcome}`)}
                {...OUTCOME_LOOKS[pop.outcome]}
              />
            }
          />
        ))}
      </DividedList>
      {visiblePops.length < pops.length && (
        <HiddenHistoryNotice
          message={t('forecast.why.hiddenPops', { count: pops.length - visiblePops.length })}
          onOpenPlans={onOpenPlans}
        />
      )}
    </>
  );
}

/** How many of the club's latest pops came within the range predicted at the time. */
export function PredictionRecordCard() {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const players = useAllPlayers();
  const { pops, hitCount } = useMemo(() => buildPredictionRecord(players), [players]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const openPlans = useOpenHistoryPlans(closeSheet);
  const title = t('forecast.record.title');

  if (pops.length === 0) {
    return (
      <Card title={title} testID="prediction-record">
        <ListRow
          icon={Target}
          title={t('forecast.record.emptyTitle')}
          subtitle={t('forecast.record.emptyMessage')}
        />
      </Card>
    );
  }
  const hitRate = hitCount / pops.length;
  const summary = t('forecast.record.summary', { hitCount, count: pops.length });
  return (
    <>
      <Card
        onPress={() => setIsSheetOpen(true)}
        aria-label={`${title}. ${summary}`}
        testID="prediction-record"
      >
        <Row gap="md">
          <ProgressRing progress={hitRate} tone="positive" size={RING_SIZE} label={summary}>
            <Text variant="figureSmall" maxFontSizeMultiplier={1}>
              {formatPercent(hitRate)}
            </Text>
          </ProgressRing>
          <Column flex gap="xxs">
            <Text variant="label" tone="secondary">
              {title}
            </Text>
            <Text variant="bodyStrong">{summary}</Text>
          </Column>
          <Icon icon={ChevronRight} tone="secondary" />
        </Row>
      </Card>
      <Sheet
        isOpen={isSheetOpen}
        title={title}
        onClose={closeSheet}
        testID="prediction-record-sheet"
      >
        <Text variant="bodyStrong">{summary}</Text>
        <RecordList pops={pops} players={players} onOpenPlans={openPlans} />
      </Sheet>
    </>
  );
}
