import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WEEKS_PER_SEASON } from '../../../../functions/domain/calendar.js';
import {
  AGEING_AGE,
  PROJECTION_WEEKS,
  getTotalGain,
} from '../../../../functions/domain/forecast/index.js';
import { SKILLS } from '../../../../functions/domain/skills.js';
import { Card, Column, Row, SegmentedControl, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getTint, radii, spacing } from '../../../theme';

const HORIZONS = [WEEKS_PER_SEASON, 2 * WEEKS_PER_SEASON, PROJECTION_WEEKS];

function getDifferenceTone(difference) {
  if (difference === 0) return 'secondary';
  return difference > 0 ? 'positive' : 'negative';
}

function LevelRow({ label, getLevel, getTone }) {
  const { t } = useTranslation();
  const summary = SKILLS.map((skill) => `${t(`skills.names.${skill}`)} ${getLevel(skill)}`).join(
    ', ',
  );
  return (
    <Column accessible role="img" aria-label={`${label}: ${summary}`} gap="xs">
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <Row gap="xs">
        {SKILLS.map((skill) => {
          const tone = getTone?.(skill) ?? 'secondary';
          return (
            <Text
              key={skill}
              variant="figureSmall"
              tone={tone === 'secondary' ? 'text' : tone}
              align="center"
              maxFontSizeMultiplier={1.3}
              style={[styles.cell, styles.level, { backgroundColor: getTint(tone) }]}
            >
              {getLevel(skill)}
            </Text>
          );
        })}
      </Row>
    </Column>
  );
}

function CaptionRow({ getCaption, getTone }) {
  return (
    <Row aria-hidden gap="xs">
      {SKILLS.map((skill) => (
        <Text
          key={skill}
          variant="small"
          tone={getTone?.(skill) ?? 'secondary'}
          align="center"
          maxFontSizeMultiplier={1}
          style={styles.cell}
        >
          {getCaption(skill)}
        </Text>
      ))}
    </Row>
  );
}

/** What the plan gains by a chosen week, skill by skill beside the current training. */
export function OutcomeCard({ playerName, simulations: { plan, current }, hasBlocks }) {
  const { t } = useTranslation();
  const { formatSigned } = useFormat();
  const [weeks, setWeeks] = useState(HORIZONS[1]);
  const gain = getTotalGain(plan, weeks);
  const difference = gain - getTotalGain(current, weeks);
  const getDifference = (skill) => plan.levels[skill][weeks - 1] - current.levels[skill][weeks - 1];
  const getTone = (skill) => getDifferenceTone(getDifference(skill));

  function describeDifference() {
    if (!hasBlocks) return t('forecast.planner.onCurrentTraining');
    if (difference === 0) return t('forecast.planner.sameAsCurrent');
    return t('forecast.planner.versusCurrent', { difference: formatSigned(difference) });
  }

  return (
    <Card variant="highlighted" title={playerName} testID="planner-outcome">
      <Row gap="md">
        <Text variant="figureHero">{formatSigned(gain)}</Text>
        <Column flex gap="xxs">
          <Text variant="heading">
            {t('forecast.planner.levelsGained', { count: gain, weeks })}
          </Text>
          <Text variant="caption" tone={getDifferenceTone(difference)}>
            {describeDifference()}
          </Text>
        </Column>
      </Row>
      <Column>
        <CaptionRow getCaption={(skill) => t(`skills.short.${skill}`)} />
        <LevelRow label={t('forecast.now')} getLevel={(skill) => plan.startLevels[skill]} />
        <LevelRow
          label={t('forecast.planner.afterCurrent', { count: weeks })}
          getLevel={(skill) => current.levels[skill][weeks - 1]}
        />
        {hasBlocks && (
          <Column gap="xxs">
            <LevelRow
              label={t('forecast.planner.afterPlan', { count: weeks })}
              getLevel={(skill) => plan.levels[skill][weeks - 1]}
              getTone={getTone}
            />
            <CaptionRow
              getCaption={(skill) =>
                getDifference(skill) === 0 ? ' ' : formatSigned(getDifference(skill))
              }
              getTone={getTone}
            />
          </Column>
        )}
      </Column>
      <SegmentedControl
        options={HORIZONS.map((count) => ({ value: count, label: t('common.weeks', { count }) }))}
        value={weeks}
        onChange={setWeeks}
      />
      {plan.ages[weeks - 1] >= AGEING_AGE && (
        <Text variant="caption" tone="warning">
          {t('forecast.notices.ageing', { age: AGEING_AGE })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  level: { paddingVertical: spacing.xxs, borderRadius: radii.small, overflow: 'hidden' },
});
