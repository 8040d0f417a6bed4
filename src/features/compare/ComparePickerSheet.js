import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { Button, DividedList, Icon, ListRow, Sheet, Text } from '../../components';
import { openRoute } from '../../navigation/openRoute';
import { useClub, usePlayers } from '../club/useClub';
import { useGetPlayerPosition } from '../playerSettings/usePlayerPosition';
import { PositionBadge } from '../squad/PositionBadge';
import { getShortName } from './series';

/** Offers the club's own players or trainers that `records` lacks, and the way to the market. */
export function ComparePickerSheet({ kind, records, isOpen, onPick, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPosition = useGetPlayerPosition();
  const ownRecords = { players: usePlayers(), trainers: useClub().trainers }[kind];
  const candidates = sortBy(
    ownRecords.filter((candidate) => !records.some(({ id }) => id === candidate.id)),
    getShortName,
  );

  function openMarket() {
    onClose();
    openRoute(navigation, 'Market');
  }

  return (
    <Sheet title={t(`compare.add.${kind}`)} isOpen={isOpen} onClose={onClose}>
      <Button
        variant="secondary"
        icon={Search}
        label={t('compare.openMarket')}
        onPress={openMarket}
      />
      {candidates.length === 0 && <Text tone="secondary">{t('compare.nobodyLeft')}</Text>}
      <DividedList>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.id}
            leading={kind === 'players' && <PositionBadge position={getPosition(candidate)} />}
            title={candidate.name}
            subtitle={t('common.years', { count: candidate.age })}
            trailing={<Icon icon={Plus} tone="accent" />}
            onPress={() => onPick(candidate)}
            testID="compare-candidate"
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
