import FolderOpen from 'lucide-react-native/icons/folder-open';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LINE_UP_MODES, SHAPES } from '../../functions/domain/formation/index.js';
import {
  ChipGroup,
  Content,
  EmptyState,
  Footer,
  Header,
  IconButton,
  Screen,
  SegmentedControl,
} from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { LineUpPitch } from '../features/formation/LineUpPitch';
import { LineUpSummary } from '../features/formation/LineUpSummary';
import { SavedFormationsSheet } from '../features/formation/SavedFormationsSheet';
import { SaveFormationButton } from '../features/formation/SaveFormationButton';
import { SlotPickerSheet } from '../features/formation/SlotPickerSheet';
import { UnavailablePlayersCard } from '../features/formation/UnavailablePlayersCard';
import { useLineUp } from '../features/formation/useLineUp';
import { useCollection } from '../hooks/useCollection';

const SHAPE_OPTIONS = SHAPES.map((shape) => ({ value: shape, label: shape }));

function LineUpEditor({ lineUp, formations }) {
  const { t } = useTranslation();
  const [slotIndex, setSlotIndex] = useState(null);
  const savedFormation = formations.items.find(({ id }) => id === lineUp.savedId);
  const modeOptions = LINE_UP_MODES.map((mode) => ({
    value: mode,
    label: t(`formation.modes.${mode}`),
  }));
  return (
    <>
      <Content>
        <OfflineNotice />
        <LineUpSummary lineUp={lineUp} name={savedFormation?.name} />
        <ChipGroup
          label={t('formation.shape')}
          options={SHAPE_OPTIONS}
          value={lineUp.shape}
          onChange={lineUp.selectShape}
        />
        <LineUpPitch
          shape={lineUp.shape}
          slots={lineUp.description.slots}
          selectedIndex={slotIndex}
          onSelectSlot={setSlotIndex}
        />
        <SegmentedControl options={modeOptions} value={lineUp.mode} onChange={lineUp.selectMode} />
        <UnavailablePlayersCard players={lineUp.players} />
      </Content>
      <Footer>
        <SaveFormationButton
          lineUp={lineUp}
          savedFormation={savedFormation}
          formations={formations}
        />
      </Footer>
      {slotIndex !== null && (
        <SlotPickerSheet lineUp={lineUp} slotIndex={slotIndex} onClose={() => setSlotIndex(null)} />
      )}
    </>
  );
}

export function FormationScreen() {
  const { t } = useTranslation();
  const lineUp = useLineUp();
  const formations = useCollection('formations');
  const [isSavedListOpen, setIsSavedListOpen] = useState(false);
  return (
    <Screen testID="formation-screen">
      <Header title={t('formation.title')}>
        <IconButton
          icon={FolderOpen}
          label={t('formation.saved.title')}
          badgeCount={formations.items.length}
          onPress={() => setIsSavedListOpen(true)}
        />
      </Header>
      {lineUp.players.length > 0 ? (
        <LineUpEditor lineUp={lineUp} formations={formations} />
      ) : (
        <EmptyState
          icon={Shirt}
          title={t('formation.empty.title')}
          message={t('formation.empty.message')}
        />
      )}
      {isSavedListOpen && (
        <SavedFormationsSheet
          formations={formations}
          onOpen={lineUp.openFormation}
          onClose={() => setIsSavedListOpen(false)}
        />
      )}
    </Screen>
  );
}
