import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Shuffle from 'lucide-react-native/icons/shuffle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SUGGESTION_WEEKS,
  suggestTrainingChanges,
} from '../../../functions/domain/training/index.js';
import { ListRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useClub, usePlayers } from '../club/useClub';
import { useCommunityTable } from '../community/useCommunityTable';
import { ActionItem } from './ActionItem';
import { ListCard } from './ListCard';

const TYPE_ICONS = {
  freeSlot: UserPlus,
  swapSlot: ArrowLeftRight,
  roleSkill: Dumbbell,
  playerRole: Shuffle,
};

function Suggestion({ suggestion, period }) {
  const { t } = useTranslation();
  const { formatSigned } = useFormat();
  const { key, type, player, otherPlayer, role, skill, gain } = suggestion;
  const title = t(`training.suggestions.${type}`, {
    name: player?.surname,
    otherName: otherPlayer?.surname,
    role: role && t(`skills.positionsShort.${role}`),
    skill: skill && t(`skills.inline.${skill}`),
  });
  return (
    <ActionItem
      icon={TYPE_ICONS[type]}
      iconTone="positive"
      title={title}
      subtitle={t('training.suggestions.gain', { gain: formatSigned(gain, 1), period })}
      task={{ key, title }}
    />
  );
}

/** The changes to the audited `slots` that gain the most levels. */
export function SuggestionsCard({ slots }) {
  const { t } = useTranslation();
  const club = useClub();
  const players = usePlayers();
  const communityTable = useCommunityTable();
  const suggestions = useMemo(
    () => suggestTrainingChanges({ players, slots, club, communityTable }),
    [players, slots, club, communityTable],
  );
  const period = t('common.weeks', { count: SUGGESTION_WEEKS });
  const hasSuggestions = suggestions.length > 0;

  return (
    <ListCard
      title={t('training.suggestions.title')}
      note={hasSuggestions && t('training.suggestions.note')}
      testID="training-suggestions"
    >
      {suggestions.map((suggestion) => (
        <Suggestion key={suggestion.key} suggestion={suggestion} period={period} />
      ))}
      {!hasSuggestions && (
        <ListRow
          icon={CircleCheck}
          iconTone="positive"
          title={t('training.suggestions.noneTitle')}
          subtitle={t('training.suggestions.noneMessage', { period })}
        />
      )}
    </ListCard>
  );
}
