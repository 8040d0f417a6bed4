import round from 'lodash/round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MINIMUM_COMMUNITY_SAMPLES,
  explainForecast,
} from '../../../functions/domain/forecast/index.js';
import {
  Button,
  Card,
  Column,
  DividedList,
  Icon,
  ProgressBar,
  Row,
  Sheet,
  StatTile,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { HiddenHistoryNotice, useOpenHistoryPlans } from './HiddenHistoryNotice';
import { LevelChangeRow } from './LevelChangeRow';
import { SOURCE_LOOKS } from './sourceLooks';
import { useForecastText } from './useForecastText';
import { useVisibleRows } from './useVisibleRows';

const COLLAPSED_POP_COUNT = 5;

function WeekTiles({ skillForecast: { weeksPerPop, weeksSinceLastPop, isProgressKnown } }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const weeksLeft = Math.max(0, weeksPerPop - weeksSinceLastPop);
  return (
    <Column>
      <Row align="stretch">
        <StatTile value={formatNumber(weeksPerPop, 1)} label={t('forecast.why.weeksNeeded')} />
        <StatTile
          value={formatNumber(weeksSinceLastPop, 1)}
          label={t(isProgressKnown ? 'forecast.why.weeksDone' : 'forecast.why.weeksAssumed')}
        />
        <StatTile
          value={formatNumber(weeksLeft, 1)}
          label={t('forecast.why.weeksLeft')}
          tone="accent"
        />
      </Row>
      {!Number.isInteger(round(weeksLeft, 1)) && (
        <Text variant="caption" tone="secondary">
          {t('forecast.why.rounding')}
        </Text>
      )}
    </Column>
  );
}

function SourceCard({ skillForecast }) {
  const { t } = useTranslation();
  const { formatSource } = useForecastText();
  const { source } = skillForecast;
  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Icon {...SOURCE_LOOKS[source]} size="iconSmall" />
          <Text variant="bodyStrong">{formatSource(skillForecast)}</Text>
        </Row>
        <Text variant="caption" tone="secondary">
          {t(`forecast.why.sources.${source}`)}
        </Text>
      </Column>
    </Card>
  );
}

function PaceComparison({ paces, skillForecast: { source, communityMedian } }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const slowestPace = Math.max(...Object.values(paces));

  function getNote(paceSource) {
    if (paceSource === 'own') return paces.own === null ? t('forecast.why.ownMissing') : null;
    if (paceSource === 'default') return null;
    if (!communityMedian)
      return t('forecast.why.communityMissing', { minimum: MINIMUM_COMMUNITY_SAMPLES });
    const { radius, sampleSize } = communityMedian;
    const values = { count: sampleSize, size: formatNumber(sampleSize), radius };
    if (radius === undefined) return t('forecast.why.communityAll', values);
    return t(radius === 0 ? 'forecast.why.communityExact' : 'forecast.why.communityNear', values);
  }

  return (
    <Card title={t('forecast.why.paceTitle')}>
      {Object.entries(paces).map(([paceSource, pace]) => (
        <Column key={paceSource} gap="xs">
          <Row justify="space-between">
            <Text variant={paceSource === source ? 'bodyStrong' : 'body'}>
              {t(`forecast.why.paces.${paceSource}`)}
            </Text>
            <Text variant="figureSmall" tone={SOURCE_LOOKS[paceSource].tone}>
              {pace === null ? '–' : formatNumber(pace, 1)}
            </Text>
          </Row>
          {pace !== null && (
            <ProgressBar progress={pace / slowestPace} tone={SOURCE_LOOKS[paceSource].tone} />
          )}
          {getNote(paceSource) && (
            <Text variant="caption" tone="secondary">
              {getNote(paceSource)}
            </Text>
          )}
        </Column>
      ))}
    </Card>
  );
}

function AssumedTraining({ skillForecast: { skill, share, missedWeeks }, trainingPlan }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { formatTraining } = useForecastText();
  const values = {
    intensity: trainingPlan.intensity,
    skill: t(`skills.names.${skill}`),
    percent: formatPercent(share),
  };
  return (
    <Card title={t('forecast.why.trainingTitle')}>
      <Column gap="xs">
        <Text variant="bodyStrong">{formatTraining(trainingPlan)}</Text>
        <Text variant="caption" tone="secondary">
          {t(skill === 'stamina' ? 'forecast.why.staminaShare' : 'forecast.why.share', values)}
        </Text>
        {missedWeeks > 0 && (
          <Text variant="caption" tone="warning">
            {t('forecast.notices.injured', { count: missedWeeks })}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {t('forecast.why.projectionNote')}
        </Text>
      </Column>
    </Card>
  );
}

function PopList({ pops, skillForecast: { source, sampleSize }, onOpenPlans }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePops = useVisibleRows(pops);
  const listedPops = isExpanded ? visiblePops : visiblePops.slice(0, COLLAPSED_POP_COUNT);
  const hiddenCount = pops.length - visiblePops.length;

  function describeInterval({ intervalWeeks, selectedWeeks }) {
    if (intervalWeeks === null) return t('forecast.why.intervalUnknown');
    if (selectedWeeks === 0) return t('forecast.why.intervalGeneral', { count: intervalWeeks });
    if (selectedWeeks === intervalWeeks)
      return t('forecast.why.intervalSelected', { count: intervalWeeks });
    return t('forecast.why.intervalMixed', { count: intervalWeeks, selectedWeeks });
  }

  return (
    <Card title={t('forecast.why.popsTitle')}>
      {source === 'own' && sampleSize < pops.length && (
        <Text variant="caption" tone="secondary">
          {t('forecast.why.sampledPops', { sampleSize, total: pops.length })}
        </Text>
      )}
      {listedPops.length > 0 && (
        <DividedList>
          {listedPops.map((pop) => (
            <LevelChangeRow
              key={`${pop.skill}-${pop.week}`}
              change={pop}
              subtitle={describeInterval(pop)}
            />
          ))}
        </DividedList>
      )}
      {listedPops.length < visiblePops.length && (
        <Button variant="ghost" label={t('common.seeAll')} onPress={() => setIsExpanded(true)} />
      )}
      {pops.length === 0 && (
        <Text variant="caption" tone="secondary">
          {t('forecast.why.noPops')}
        </Text>
      )}
      {hiddenCount > 0 && (
        <HiddenHistoryNotice
          message={t('forecast.why.hiddenPops', { count: hiddenCount })}
          onOpenPlans={onOpenPlans}
        />
      )}
    </Card>
  );
}

function Explanation({ forecast, skill, trainingPlan, onOpenPlans }) {
  const text = useForecastText();
  const skillForecast = forecast[skill];
  const { paces, pops } = explainForecast(forecast, skill);
  const hasPop = skillForecast.weeksUntilPop !== null;
  return (
    <>
      {hasPop ? (
        <>
          <Text variant="label" tone="accent">
            {`${text.formatStep(skillForecast)} · ${text.formatVerdict(skillForecast, 'headline')}`}
          </Text>
          <WeekTiles skillForecast={skillForecast} />
          <SourceCard skillForecast={skillForecast} />
          <PaceComparison paces={paces} skillForecast={skillForecast} />
          <AssumedTraining skillForecast={skillForecast} trainingPlan={trainingPlan} />
        </>
      ) : (
        <Text tone="secondary">{text.formatTiming(skillForecast, trainingPlan)}</Text>
      )}
      <PopList pops={pops} skillForecast={skillForecast} onOpenPlans={onOpenPlans} />
    </>
  );
}

/** The evidence behind the forecast of `skill`. The sheet is closed while `skill` is null. */
export function WhySheet({ onClose, ...props }) {
  const { t } = useTranslation();
  const openPlans = useOpenHistoryPlans(onClose);
  return (
    <Sheet
      isOpen={props.skill !== null}
      title={t('forecast.why.title')}
      onClose={onClose}
      testID="why-sheet"
    >
      <Explanation {...props} onOpenPlans={openPlans} />
    </Sheet>
  );
}
