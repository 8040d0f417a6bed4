import ChartLine from 'lucide-react-native/icons/chart-line';
import LogIn from 'lucide-react-native/icons/log-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSeason, getSeasonWeek } from '../../../functions/domain/calendar.js';
import { getVisibleHistory } from '../../../functions/domain/premium.js';
import { SKILLS } from '../../../functions/domain/skills.js';
import {
  getWeeklyLevels,
  listHistoryEvents,
} from '../../../functions/domain/squad/skillHistory.js';
import {
  Card,
  ChipGroup,
  DividedList,
  EmptyState,
  Icon,
  ListRow,
  Row,
  Text,
} from '../../components';
import { useIsPremium } from '../club/useClub';
import { LockedCard } from '../premium/LockedCard';
import { ChangePill } from '../report/ChangePill';
import { HistoryChart } from './HistoryChart';

function EventRow({ event }) {
  const { t } = useTranslation();
  const { skill, level, delta, week, age, weekCount } = event;
  const subtitle = t('player.history.changeWeek', {
    season: getSeason(week),
    week: getSeasonWeek(week),
    age,
  });
  if (event.isReturn) {
    return (
      <ListRow
        title={t('player.history.returned')}
        subtitle={subtitle}
        trailing={<Icon icon={LogIn} tone="accent" />}
      />
    );
  }
  return (
    <ListRow
      title={t('player.history.change', {
        skill: t(`skills.names.${skill}`),
        from: level - delta,
        to: level,
      })}
      subtitle={subtitle}
      trailing={<ChangePill delta={delta} weekCount={weekCount} />}
    />
  );
}

function SkillHistory({ history, events }) {
  const { t } = useTranslation();
  const initialSkill = history.at(-1).trainedSkill ?? events[0]?.skill ?? SKILLS[0];
  const [skill, setSkill] = useState(initialSkill);
  const weeks = getWeeklyLevels(history, skill);
  return (
    <Card
      variant="highlighted"
      title={t('player.history.period', { count: weeks.length })}
      testID="history-graph"
    >
      <Row justify="space-between">
        <Text variant="heading">{t(`skills.names.${skill}`)}</Text>
        <Text variant="figureLarge" tone="accent">
          <Text variant="figureLarge" tone="secondary">{`${weeks[0].level} → `}</Text>
          {weeks.at(-1).level}
        </Text>
      </Row>
      <HistoryChart skill={skill} weeks={weeks} />
      <ChipGroup
        wrap
        label={t('player.history.skill')}
        options={SKILLS.map((value) => ({ value, label: t(`skills.names.${value}`) }))}
        value={skill}
        onChange={setSkill}
      />
    </Card>
  );
}

/** A player's graph and his pops, as far back as the user's plan shows. */
export function HistorySection({ player }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const history = getVisibleHistory(player.history, {
    isPremium,
    lastWeek: player.history.at(-1)?.week,
  });
  const lockedCard = history.length < player.history.length && <LockedCard feature="history" />;

  if (history.length < 2) {
    return (
      <>
        <EmptyState
          icon={ChartLine}
          title={t('player.history.emptyTitle')}
          message={t('player.history.emptyMessage')}
        />
        {lockedCard}
      </>
    );
  }

  const events = listHistoryEvents(player.history, history[0].week);
  return (
    <>
      <SkillHistory history={history} events={events} />
      {lockedCard}
      <Card title={t('player.history.changes')}>
        {events.length === 0 && <Text tone="secondary">{t('player.history.noChanges')}</Text>}
        <DividedList>
          {events.map((event) => (
            <EventRow key={`${event.week}-${event.skill}`} event={event} />
          ))}
        </DividedList>
      </Card>
    </>
  );
}
