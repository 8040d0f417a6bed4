import omit from 'lodash/omit';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PLANNER_WEEKS, findTargetArrival } from '../../../../functions/domain/forecast/index.js';
import { SKILLS, getSkillCap } from '../../../../functions/domain/skills.js';
import {
  Button,
  Card,
  Column,
  DividedList,
  IconButton,
  OptionSheet,
  Row,
  Stepper,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { useForecastText } from '../useForecastText';

const SUGGESTED_LEVEL_GAIN = 2;

function describeArrival(t, arrival) {
  if (!arrival) return t('forecast.planner.targets.unreachable', { weeks: PLANNER_WEEKS });
  if (arrival.weeks === 0) return t('forecast.planner.targets.reached');
  return t('forecast.planner.targets.arrival', { count: arrival.weeks, age: arrival.age });
}

function TargetRow({ skill, level, simulations, onChange, onRemove }) {
  const { t } = useTranslation();
  const { formatTrainingDate } = useForecastText();
  const name = t(`skills.names.${skill}`);
  const arrival = findTargetArrival(simulations.plan, skill, level);
  const currentArrival = findTargetArrival(simulations.current, skill, level);
  return (
    <Column gap="xxs" style={styles.target} testID={`target-${skill}`}>
      <Row gap="xxs" style={styles.controls}>
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        <Stepper
          label={t('forecast.planner.targets.level', { skill: name })}
          value={level}
          min={simulations.plan.startLevels[skill] + 1}
          max={getSkillCap(skill)}
          onChange={onChange}
        />
        <IconButton
          icon={X}
          tone="secondary"
          label={t('forecast.planner.targets.remove', { skill: t(`skills.inline.${skill}`) })}
          onPress={onRemove}
        />
      </Row>
      <Text variant="figure" tone={arrival ? 'accent' : 'warning'}>
        {describeArrival(t, arrival)}
      </Text>
      {arrival?.weeks > 0 && (
        <Text variant="caption" tone="secondary">
          {formatTrainingDate(arrival.weeks)}
        </Text>
      )}
      {arrival?.weeks !== currentArrival?.weeks && (
        <Text variant="caption" tone="secondary">
          {t('forecast.planner.targets.current', { arrival: describeArrival(t, currentArrival) })}
        </Text>
      )}
    </Column>
  );
}

/** Target levels by skill, each with the week and age at which the plan reaches it. */
export function TargetsCard({ targetLevels, simulations, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { startLevels } = simulations.plan;
  const targetSkills = SKILLS.filter((skill) => skill in targetLevels);
  const availableSkills = SKILLS.filter(
    (skill) => !(skill in targetLevels) && startLevels[skill] < getSkillCap(skill),
  );
  const setTarget = (skill, level) =>
    onChange({ ...targetLevels, [skill]: Math.min(level, getSkillCap(skill)) });

  return (
    <Card title={t('forecast.planner.targets.title')}>
      {targetSkills.length > 0 ? (
        <DividedList>
          {targetSkills.map((skill) => (
            <TargetRow
              key={skill}
              skill={skill}
              level={targetLevels[skill]}
              simulations={simulations}
              onChange={(level) => setTarget(skill, level)}
              onRemove={() => onChange(omit(targetLevels, skill))}
            />
          ))}
        </DividedList>
      ) : (
        <Text variant="caption" tone="secondary">
          {t('forecast.planner.targets.empty')}
        </Text>
      )}
      {availableSkills.length > 0 && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('forecast.planner.targets.add')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('forecast.planner.targets.add')}
        options={availableSkills.map((skill) => ({
          value: skill,
          label: t(`skills.names.${skill}`),
          description: t('forecast.planner.blocks.levelNow', { level: startLevels[skill] }),
        }))}
        onChange={(skill) => setTarget(skill, startLevels[skill] + SUGGESTED_LEVEL_GAIN)}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: spacing.sm },
  controls: { marginRight: -spacing.md, marginBottom: spacing.xs },
  name: { flex: 1 },
});
