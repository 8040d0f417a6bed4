import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REQUIRED_POSITIONS, TALENT_SKILLS } from '../../../../functions/domain/forecast/index.js';
import { MAX_LEVEL } from '../../../../functions/domain/skills.js';
import {
  Button,
  ChipGroup,
  Column,
  ListRow,
  SegmentedControl,
  Stepper,
  Text,
} from '../../../components';

const TRAINING_KINDS = ['advanced', 'formation'];
const SUGGESTED_LEVEL_GAIN = 3;

/** A block of advanced training that raises `skill` a few levels above `skills`. */
export function suggestBlock(skill, skills) {
  return {
    skill,
    trainingKind: 'advanced',
    untilLevel: Math.min(MAX_LEVEL, skills[skill] + SUGGESTED_LEVEL_GAIN),
  };
}

/** Edits one block of a plan. Without `onRemove` it is a new block. */
export function BlockForm({ initialBlock, skills, onApply, onMoveEarlier, onRemove }) {
  const { t } = useTranslation();
  const [block, setBlock] = useState(initialBlock);
  const { skill, trainingKind } = block;
  const requiredPosition = REQUIRED_POSITIONS[skill];
  const untilLabel = t('forecast.planner.blocks.untilLevel');

  return (
    <>
      <Column gap="xs">
        <Text variant="label" tone="secondary">
          {t('forecast.skill')}
        </Text>
        <ChipGroup
          wrap
          label={t('forecast.skill')}
          options={TALENT_SKILLS.map((value) => ({ value, label: t(`skills.names.${value}`) }))}
          value={skill}
          onChange={(nextSkill) => setBlock({ ...suggestBlock(nextSkill, skills), trainingKind })}
        />
        {requiredPosition && (
          <Text variant="caption" tone="secondary">
            {t('forecast.planner.blocks.position', {
              position: t(`skills.positionsShort.${requiredPosition}`),
            })}
          </Text>
        )}
      </Column>
      <Column>
        <Text variant="label" tone="secondary">
          {t('forecast.planner.blocks.kind')}
        </Text>
        <SegmentedControl
          options={TRAINING_KINDS.map((value) => ({
            value,
            label: t(`skills.trainingKinds.${value}`),
          }))}
          value={trainingKind}
          onChange={(nextKind) => setBlock({ ...block, trainingKind: nextKind })}
        />
      </Column>
      <ListRow
        title={untilLabel}
        subtitle={t('forecast.planner.blocks.levelNow', { level: skills[skill] })}
        trailing={
          <Stepper
            label={untilLabel}
            value={block.untilLevel ?? MAX_LEVEL}
            min={skills[skill] + 1}
            max={MAX_LEVEL}
            onChange={(untilLevel) => setBlock({ ...block, untilLevel })}
          />
        }
      />
      <Button
        label={t('forecast.planner.blocks.apply')}
        onPress={() => onApply(block)}
        testID="apply-block"
      />
      {onMoveEarlier && (
        <Button
          variant="secondary"
          icon={ArrowUp}
          label={t('forecast.planner.blocks.moveEarlier')}
          onPress={() => onMoveEarlier(block)}
        />
      )}
      {onRemove && (
        <Button variant="danger" label={t('forecast.planner.blocks.remove')} onPress={onRemove} />
      )}
    </>
  );
}
