import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import Cross from 'lucide-react-native/icons/cross';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildTimeline } from '../../../../functions/domain/matches/timeline.js';
import { Card, Column, Divider, EmptyState, Icon, Pill, Row, Text } from '../../../components';
import { formatPlayerName } from '../matchText';
import { Football, GoalFrame } from './footballIcons';

const EVENT_ICONS = {
  goal: { icon: Football, tone: 'text' },
  penaltyGoal: { icon: Football, tone: 'text' },
  penaltyMiss: { icon: CircleX, tone: 'negative' },
  yellowCard: { icon: RectangleVertical, tone: 'warning', isFilled: true },
  redCard: { icon: RectangleVertical, tone: 'negative', isFilled: true },
  injury: { icon: Cross, tone: 'warning' },
  severeInjury: { icon: Cross, tone: 'negative' },
  woodwork: { icon: GoalFrame, tone: 'secondary' },
  substitution: { icon: ArrowLeftRight, tone: 'positive' },
};

function EventRow({ event, team }) {
  const { t } = useTranslation();
  const { minute, type, side, player, replacedPlayer, score } = event;
  const name = formatPlayerName(t, player);
  const description = replacedPlayer
    ? t('matches.timeline.replaced', { name: formatPlayerName(t, replacedPlayer) })
    : t(`matches.timeline.events.${type}`);
  const align = side === 'home' ? 'left' : 'right';
  return (
    <Row
      accessible
      role="img"
      aria-label={t('matches.timeline.eventLabel', { minute, team: team.name, name, description })}
      gap="md"
      style={side === 'away' && styles.awayRow}
    >
      <Text variant="figureSmall" tone={team.tone} align={align} style={styles.minute}>
        {t('matches.timeline.minute', { minute })}
      </Text>
      <Icon {...EVENT_ICONS[type]} />
      <Column gap="xxs" style={styles.description}>
        <Text variant={score ? 'bodyStrong' : 'body'} align={align}>
          {name}
        </Text>
        <Text variant="caption" tone="secondary" align={align}>
          {description}
        </Text>
      </Column>
      {score && <Pill label={t('matches.score', score)} tone={team.tone} />}
    </Row>
  );
}

function Half({ events, teams, endLabel }) {
  return (
    <>
      {events.map((event, index) => (
        <EventRow key={index} event={event} team={teams[event.side]} />
      ))}
      <Row gap="md">
        <Column flex>
          <Divider />
        </Column>
        <Text variant="label" tone="secondary">
          {endLabel}
        </Text>
        <Column flex>
          <Divider />
        </Column>
      </Row>
    </>
  );
}

/** The match's events in order, those of the home side on the left. */
export function TimelineCard({ report, teams }) {
  const { t } = useTranslation();
  const events = buildTimeline(report);
  const formatScore = (key) =>
    t('matches.score', { home: report.home[key], away: report.away[key] });
  if (events.length === 0) {
    return (
      <EmptyState
        icon={Scale}
        title={t('matches.timeline.emptyTitle')}
        message={t('matches.timeline.emptyMessage')}
      />
    );
  }
  return (
    <Card testID="timeline">
      <Half
        events={events.filter(({ half }) => half === 1)}
        teams={teams}
        endLabel={t('matches.timeline.halfTime', { score: formatScore('halfTimeGoals') })}
      />
      <Half
        events={events.filter(({ half }) => half === 2)}
        teams={teams}
        endLabel={t('matches.timeline.fullTime', { score: formatScore('goals') })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  awayRow: { flexDirection: 'row-reverse' },
  minute: { minWidth: 26, flexShrink: 0 },
  description: { flexShrink: 1 },
});
