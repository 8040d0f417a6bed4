import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WEEKS_PER_SEASON } from '../../../functions/domain/calendar.js';
import { PROJECTION_WEEKS, isProjectionRaised } from '../../../functions/domain/forecast/index.js';
import { SKILLS } from '../../../functions/domain/skills.js';
import { Card, ChipGroup, Column, Icon, Row, Slider, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { SkillGrid } from '../squad/SkillGrid';
import { ForecastChart } from './ForecastChart';

/** The slider's weeks, and a setter that plays a tick whenever it crosses a projected pop. */
function useSliderWeeks(projectedLevels) {
  const { haptics } = useServices();
  const [weeks, setWeeks] = useState(WEEKS_PER_SEASON);
  const latestWeeksRef = useRef(weeks);
  const changeWeeks = useCallback(
    (nextWeeks) => {
      if (projectedLevels[nextWeeks - 1] !== projectedLevels[latestWeeksRef.current - 1])
        haptics.playTick();
      latestWeeksRef.current = nextWeeks;
      setWeeks(nextWeeks);
    },
    [projectedLevels, haptics],
  );
  return [weeks, changeWeeks];
}

function Readout({ skillForecast, weeks }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { level, projectedLevels, projectedWeeksPerPop } = skillForecast;
  const weeksPerPop = projectedWeeksPerPop[weeks - 1];
  const paceKey = isProjectionRaised(skillForecast, weeks)
    ? 'forecast.projection.paceWithProgress'
    : 'forecast.projection.pace';
  return (
    <Column gap="xxs">
      <Row>
        <Text variant="heading" style={styles.horizon}>
          {t('forecast.projection.inWeeks', { count: weeks })}
        </Text>
        <Text variant="figureLarge" tone="secondary" testID="current-level">
          {level}
        </Text>
        <Icon icon={ArrowRight} tone="secondary" />
        <Text variant="figureLarge" tone="accent" testID="projected-level">
          {projectedLevels[weeks - 1]}
        </Text>
      </Row>
      {/* One line, so that the slider does not move under the finger. */}
      <Text variant="caption" tone="secondary" numberOfLines={1} adjustsFontSizeToFit>
        {weeksPerPop === null
          ? t('forecast.projection.noGrowth')
          : t(paceKey, { weeks: formatNumber(weeksPerPop, 1) })}
      </Text>
    </Column>
  );
}

function ProjectedSkills({ forecast, weeks }) {
  const { formatSigned } = useFormat();
  const skills = mapValues(forecast, ({ projectedLevels }) => projectedLevels[weeks - 1]);
  const gains = mapValues(forecast, ({ skill, level }) => skills[skill] - level);
  return (
    <Column gap="xxs" testID="projected-skills">
      <SkillGrid skills={skills} deltas={gains} />
      <Row gap="xs" aria-hidden>
        {SKILLS.map((skill) => (
          <Text
            key={skill}
            variant="smallStrong"
            tone="positive"
            align="center"
            style={styles.gain}
          >
            {gains[skill] > 0 ? formatSigned(gains[skill]) : ' '}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

// The slider's state lives here, so that moving it renders nothing outside this card's body.
function Projection({ forecast, skill, history }) {
  const { t } = useTranslation();
  const skillForecast = forecast[skill];
  const [weeks, changeWeeks] = useSliderWeeks(skillForecast.projectedLevels);
  return (
    <>
      <ForecastChart history={history} skillForecast={skillForecast} weeks={weeks} />
      <Column gap="xxs">
        <Readout skillForecast={skillForecast} weeks={weeks} />
        <Slider
          value={weeks}
          min={1}
          max={PROJECTION_WEEKS}
          onChange={changeWeeks}
          label={t('forecast.projection.sliderLabel')}
          valueText={t('forecast.projection.sliderValue', {
            count: weeks,
            level: skillForecast.projectedLevels[weeks - 1],
          })}
          testID="projection-slider"
        />
        <Row justify="space-between" aria-hidden style={styles.scale}>
          {[1, PROJECTION_WEEKS].map((count) => (
            <Text key={count} variant="small" tone="secondary">
              {t('common.weeks', { count })}
            </Text>
          ))}
        </Row>
      </Column>
      <ProjectedSkills forecast={forecast} weeks={weeks} />
    </>
  );
}

/** The chart of `skill` with the 1–52 week slider and every projected skill. */
export function ProjectionCard({ forecast, skill, leadingSkill, history, onSkillChange }) {
  const { t } = useTranslation();
  const orderedSkills = sortBy(SKILLS, [
    (name) => name !== leadingSkill,
    (name) => forecast[name].weeksUntilPop ?? Infinity,
  ]);
  return (
    <Card style={styles.card}>
      <ChipGroup
        label={t('forecast.skill')}
        options={orderedSkills.map((value) => ({ value, label: t(`skills.names.${value}`) }))}
        value={skill}
        onChange={onSkillChange}
      />
      <Projection forecast={forecast} skill={skill} history={history} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  scale: { marginTop: -spacing.sm, pointerEvents: 'none' },
  horizon: { flex: 1 },
  gain: { flex: 1 },
});
