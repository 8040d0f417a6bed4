import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PLANNER_WEEKS, TALENT_SKILLS } from '../../../../functions/domain/forecast/index.js';
import { LIMITS } from '../../../../functions/domain/limits.js';
import { MAX_LEVEL } from '../../../../functions/domain/skills.js';
import { Badge, Button, Card, DividedList, ListRow, Sheet, Text } from '../../../components';
import { useForecastText } from '../useForecastText';
import { BlockForm, suggestBlock } from './BlockForm';

function describeSpan(t, { trainingKind }, { startWeeks, endWeeks }) {
  const kind = t(`skills.trainingKinds.${trainingKind}`);
  if (startWeeks === null)
    return t('forecast.planner.blocks.notStarted', { kind, weeks: PLANNER_WEEKS });
  if (startWeeks === endWeeks) return t('forecast.planner.blocks.reached', { kind });
  const values = { kind, start: startWeeks + 1, end: endWeeks };
  return t(
    endWeeks === null ? 'forecast.planner.blocks.spanOpen' : 'forecast.planner.blocks.span',
    values,
  );
}

/** His trained skill or else an outfield one, preferring a skill that has no block and can still rise. */
function suggestSkill(blocks, trainingPlan, skills) {
  const candidates = [
    trainingPlan.trainedSkill,
    ...TALENT_SKILLS.filter((skill) => skill !== 'keeper'),
  ].filter(
    (skill) => TALENT_SKILLS.includes(skill) && !blocks.some((block) => block.skill === skill),
  );
  return candidates.find((skill) => skills[skill] < MAX_LEVEL) ?? candidates[0];
}

/** The chain of training blocks, with the weeks that each takes in `simulation`. */
export function BlocksCard({ blocks, simulation, trainingPlan, onChange }) {
  const { t } = useTranslation();
  const { formatTraining } = useForecastText();
  // The index after the last block stands for a new one.
  const [editedIndex, setEditedIndex] = useState(null);
  const editedBlock = blocks[editedIndex];
  const skills = simulation.startLevels;

  function replaceEditedBlock(...replacements) {
    onChange([...blocks.slice(0, editedIndex), ...replacements, ...blocks.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  function moveEditedBlockEarlier(block) {
    const previousIndex = editedIndex - 1;
    onChange([
      ...blocks.slice(0, previousIndex),
      block,
      blocks[previousIndex],
      ...blocks.slice(editedIndex + 1),
    ]);
    setEditedIndex(null);
  }

  return (
    <Card title={t('forecast.planner.blocks.title')}>
      <DividedList>
        {blocks.map((block, index) => (
          <ListRow
            key={index}
            leading={<Badge label={index + 1} />}
            title={t('forecast.planner.blocks.until', {
              skill: t(`skills.names.${block.skill}`),
              level: block.untilLevel ?? MAX_LEVEL,
            })}
            subtitle={describeSpan(t, block, simulation.blockSpans[index])}
            onPress={() => setEditedIndex(index)}
            testID={`planner-block-${index}`}
          />
        ))}
        <ListRow
          leading={<Badge icon={Repeat} tone="secondary" />}
          title={t(
            blocks.length > 0 ? 'forecast.planner.blocks.then' : 'forecast.planner.blocks.current',
          )}
          subtitle={formatTraining(trainingPlan)}
        />
      </DividedList>
      {blocks.length === 0 && (
        <Text variant="caption" tone="secondary">
          {t('forecast.planner.blocks.empty')}
        </Text>
      )}
      {blocks.length < LIMITS.plannerBlockCount ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('forecast.planner.blocks.add')}
          onPress={() => setEditedIndex(blocks.length)}
        />
      ) : (
        <Text variant="caption" tone="secondary">
          {t('forecast.planner.blocks.limit', { limit: LIMITS.plannerBlockCount })}
        </Text>
      )}
      {editedIndex !== null && (
        <Sheet
          isOpen
          title={t(editedBlock ? 'forecast.planner.blocks.edit' : 'forecast.planner.blocks.add')}
          onClose={() => setEditedIndex(null)}
        >
          <BlockForm
            initialBlock={
              editedBlock ?? suggestBlock(suggestSkill(blocks, trainingPlan, skills), skills)
            }
            skills={skills}
            onApply={replaceEditedBlock}
            onMoveEarlier={editedBlock && editedIndex > 0 ? moveEditedBlockEarlier : undefined}
            onRemove={editedBlock && (() => replaceEditedBlock())}
          />
        </Sheet>
      )}
    </Card>
  );
}
