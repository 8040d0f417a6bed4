import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { rankCandidates } from '../../../functions/domain/formation/index.js';
import { Badge, Button, DividedList, ListRow, Pill, Sheet } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { POSITION_TONES } from '../squad/PositionBadge';
import { getPlayerStatus } from './playerStatus';

function getPlacementText(t, playerSlot, selectedSlot) {
  if (!playerSlot) return t('formation.picker.onBench');
  if (playerSlot === selectedSlot) return t('formation.picker.inSlot');
  return t('formation.picker.inLineUp', {
    position: t(`skills.positionsShort.${playerSlot.position}`),
  });
}

/** Lists the squad by rating in the position of slot `slotIndex` and assigns the chosen player. */
export function SlotPickerSheet({ lineUp, slotIndex, onClose }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { slots } = lineUp.description;
  const selectedSlot = slots[slotIndex];

  function selectPlayer(playerId) {
    if (playerId !== selectedSlot.player?.id) lineUp.assignPlayer(slotIndex, playerId);
    onClose();
  }

  function renderCandidate({ player, rating, absenceReason }) {
    const playerSlot = slots.find((slot) => slot.player === player);
    const isSelected = playerSlot === selectedSlot;
    const status = getPlayerStatus(t, player);
    return (
      <ListRow
        key={player.id}
        leading={
          <Badge
            label={formatNumber(rating)}
            tone={absenceReason ? 'secondary' : POSITION_TONES[selectedSlot.position]}
          />
        }
        title={player.name}
        titleTone={isSelected ? 'accent' : 'text'}
        subtitle={getPlacementText(t, playerSlot, selectedSlot)}
        trailing={status && <Pill label={status.label} tone={status.tone} style={styles.status} />}
        onPress={() => selectPlayer(player.id)}
      />
    );
  }

  return (
    <Sheet
      isOpen
      title={t(`skills.positions.${selectedSlot.position}`)}
      onClose={onClose}
      testID="slot-picker"
    >
      <DividedList>
        {rankCandidates(lineUp.players, selectedSlot.position).map(renderCandidate)}
      </DividedList>
      {selectedSlot.player && (
        <Button
          variant="ghost"
          label={t('formation.picker.clear')}
          onPress={() => selectPlayer(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ status: { maxWidth: '42%' } });
