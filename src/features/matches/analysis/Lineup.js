import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPitchCoordinates } from '../../../../functions/domain/matches/pitchLayout.js';
import {
  getShape,
  getStarters,
  getSubstitutes,
} from '../../../../functions/domain/matches/report.js';
import { Card, Column, DividedList, Icon, Pill, Row, Text } from '../../../components';
import { Pitch, PitchMarker } from '../../../components/Pitch';
import { colors, radii, spacing } from '../../../theme';
import { POSITION_TONES } from '../../squad/PositionBadge';
import { formatContributions, formatPlayerName, joinDetails } from '../matchText';
import { PlayerRatingRow } from '../PlayerRatingRow';
import { Football } from './footballIcons';

function GoalBadge({ goalCount }) {
  return (
    <Row gap="xxs" style={styles.goalBadge}>
      <Icon icon={Football} tone="onAccent" size="iconSmall" />
      {goalCount > 1 && (
        <Text
          variant="smallStrong"
          tone="onAccent"
          maxFontSizeMultiplier={1}
          style={styles.goalCount}
        >
          {goalCount}
        </Text>
      )}
    </Row>
  );
}

function StarterMarker({ player, coordinates }) {
  const { t } = useTranslation();
  const label = t('matches.lineups.playerLabel', {
    name: formatPlayerName(t, player),
    position: t(`skills.positions.${player.position}`),
    rating: player.rating,
  });
  return (
    <PitchMarker
      {...coordinates}
      label={player.rating}
      name={player.surname}
      tone={POSITION_TONES[player.position]}
      badge={player.goals > 0 && <GoalBadge goalCount={player.goals} />}
      aria-label={joinDetails(label, formatContributions(t, player))}
    />
  );
}

/** One side of a report: its starters on the pitch, and the substitutes who came on. */
export function Lineup({ team, tone }) {
  const { t } = useTranslation();
  const starters = sortBy(getStarters(team), 'width');
  const coordinates = getPitchCoordinates(starters.map((player) => player.position));
  const substitutes = getSubstitutes(team);
  return (
    <Column gap="md" testID="lineup">
      <Row justify="space-between" style={styles.heading}>
        <Text role="heading" variant="bodyStrong">
          {team.name}
        </Text>
        <Pill label={getShape(team)} tone={tone} />
      </Row>
      <Pitch>
        {starters.map((player, index) => (
          <StarterMarker key={index} player={player} coordinates={coordinates[index]} />
        ))}
      </Pitch>
      {substitutes.length > 0 && (
        <Card style={styles.substitutes}>
          <DividedList>
            {substitutes.map((player, index) => (
              <PlayerRatingRow
                key={index}
                player={player}
                detail={t('matches.lineups.cameOn', { minute: player.minuteIn })}
              />
            ))}
          </DividedList>
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs },
  substitutes: { paddingVertical: spacing.xs },
  goalBadge: { padding: 1, borderRadius: radii.round, backgroundColor: colors.text },
  goalCount: { paddingRight: spacing.xs },
});
