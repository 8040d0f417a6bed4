import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPitchCoordinates } from '../../../functions/domain/matches/pitchLayout.js';
import { Icon, Row, Text } from '../../components';
import { Pitch, PitchMarker } from '../../components/Pitch';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, spacing } from '../../theme';
import { POSITION_TONES } from '../squad/PositionBadge';
import { getPlayerStatus } from './playerStatus';

const PITCH_ASPECT_RATIO = 0.8;

function StatusBadge({ status }) {
  return (
    <View style={styles.badge}>
      <Icon icon={status.icon} tone={status.tone} isFilled={status.isFilled} size="iconSmall" />
    </View>
  );
}

function SlotMarker({ slot: { position, player, rating }, ...markerProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const positionName = t(`skills.positions.${position}`);
  if (!player) {
    return (
      <PitchMarker
        label="+"
        name={t('formation.slot.empty')}
        tone="secondary"
        aria-label={t('formation.slot.emptyLabel', { position: positionName })}
        {...markerProps}
      />
    );
  }
  const status = getPlayerStatus(t, player);
  const ratingText = formatNumber(rating);
  return (
    <PitchMarker
      label={ratingText}
      name={player.surname}
      tone={POSITION_TONES[position]}
      badge={status && <StatusBadge status={status} />}
      aria-label={t('formation.slot.playerLabel', {
        position: positionName,
        name: player.name,
        rating: ratingText,
      })}
      accessibilityHint={status?.label}
      {...markerProps}
    />
  );
}

function StatusLegend({ slots }) {
  const { t } = useTranslation();
  const statuses = slots.map(({ player }) => player && getPlayerStatus(t, player)).filter(Boolean);
  if (statuses.length === 0) return null;
  return (
    <Row wrap gap="md" justify="center">
      {uniqBy(statuses, 'label').map((status) => (
        <Row key={status.label} gap="xs">
          <StatusBadge status={status} />
          <Text variant="small" tone="secondary">
            {status.label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** `slots` come from `describeLineUp`. */
export function LineUpPitch({ shape, slots, selectedIndex, onSelectSlot }) {
  const { t } = useTranslation();
  const coordinates = getPitchCoordinates(slots.map(({ position }) => position));
  return (
    <>
      <Pitch
        aspectRatio={PITCH_ASPECT_RATIO}
        role="group"
        aria-label={t('formation.pitch', { shape })}
        testID="line-up"
      >
        {slots.map((slot, index) => (
          <SlotMarker
            key={index}
            slot={slot}
            {...coordinates[index]}
            isSelected={index === selectedIndex}
            onPress={() => onSelectSlot(index)}
            testID={`slot-${index}`}
          />
        ))}
      </Pitch>
      <StatusLegend slots={slots} />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { padding: spacing.xxs, borderRadius: radii.round, backgroundColor: colors.raised },
});
