import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AGEING_AGE,
  getLeadingSkill,
  isSoonestPop,
  resolveTrainingPlan,
} from '../../../functions/domain/forecast/index.js';
import { Card, DividedList, ListRow } from '../../components';
import { spacing } from '../../theme';
import { DropsCard } from './DropsCard';
import { ForecastNotices } from './ForecastNotices';
import { NextPopCard } from './NextPopCard';
import { OtherSkillsCard } from './OtherSkillsCard';
import { ProjectionCard } from './ProjectionCard';
import { useForecastInput } from './useForecastInput';
import { usePlayerForecast } from './useForecasts';
import { useVisibleRows } from './useVisibleRows';
import { WhySheet } from './WhySheet';

function ActionsCard({ player, isListed, onExplain }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plannerParams = { playerId: player.id, ...(isListed && { listedPlayer: player }) };
  return (
    <Card style={styles.actions}>
      <DividedList>
        <ListRow
          icon={Route}
          title={t('forecast.planner.open')}
          subtitle={t('forecast.planner.openHint')}
          onPress={() => navigation.navigate('TrainingPlanner', plannerParams)}
          testID="open-planner"
        />
        <ListRow
          icon={CircleQuestionMark}
          title={t('forecast.why.title')}
          subtitle={t('forecast.why.openHint')}
          onPress={onExplain}
          testID="open-why"
        />
      </DividedList>
    </Card>
  );
}

/** The cards of a current or listed player's forecast, for a `Content`. A listed one has no `history`. */
export function ForecastSection({ player }) {
  const forecast = usePlayerForecast(player);
  const input = useForecastInput(player);
  const visibleHistory = useVisibleRows(input.history);
  const [chosenSkill, setChosenSkill] = useState(null);
  const [explainedSkill, setExplainedSkill] = useState(null);

  const isListed = !player.history;
  const trainingPlan = resolveTrainingPlan(input.history, input.trainingPlan);
  const leadingSkill = getLeadingSkill(forecast);
  const skill = chosenSkill ?? leadingSkill;
  const skillForecast = forecast[skill];
  const explainShownSkill = () => setExplainedSkill(skill);
  return (
    <>
      <NextPopCard
        skillForecast={skillForecast}
        trainingPlan={trainingPlan}
        isSoonest={isSoonestPop(forecast, skill)}
        onPress={explainShownSkill}
      />
      <ForecastNotices
        skillForecast={skillForecast}
        trainingPlan={trainingPlan}
        isListed={isListed}
      />
      <ProjectionCard
        forecast={forecast}
        skill={skill}
        leadingSkill={leadingSkill}
        history={visibleHistory}
        onSkillChange={setChosenSkill}
      />
      <ActionsCard player={player} isListed={isListed} onExplain={explainShownSkill} />
      <OtherSkillsCard
        forecast={forecast}
        shownSkill={skill}
        trainingPlan={trainingPlan}
        onExplain={setExplainedSkill}
      />
      {skillForecast.age >= AGEING_AGE && !isListed && <DropsCard forecast={forecast} />}
      <WhySheet
        forecast={forecast}
        skill={explainedSkill}
        trainingPlan={trainingPlan}
        onClose={() => setExplainedSkill(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingVertical: spacing.xs } });
