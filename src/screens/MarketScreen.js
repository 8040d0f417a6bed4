import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MARKET_KINDS } from '../../functions/domain/market/criteria.js';
import { IconButton, Screen, SegmentedControl, TabHeader, Toolbar } from '../components';
import { AlertsButton } from '../features/alerts/AlertsButton';
import { ScoutChips } from '../features/market/ScoutChips';
import { ScoutResults } from '../features/market/ScoutResults';
import { ScoutSheets } from '../features/market/ScoutSheets';
import { useScout } from '../features/market/scoutStore';

export function MarketScreen() {
  const { t } = useTranslation();
  const { kind, setKind } = useScout();
  const [openSheet, setOpenSheet] = useState(null);
  return (
    <Screen testID="market-screen">
      <TabHeader title={t('market.title')}>
        <IconButton
          icon={Bookmark}
          label={t('market.saved.title')}
          onPress={() => setOpenSheet('savedFilters')}
        />
        <AlertsButton />
      </TabHeader>
      <Toolbar>
        <SegmentedControl
          options={MARKET_KINDS.map((value) => ({
            value,
            label: t(`market.kinds.${value}`),
            testID: `market-${value}`,
          }))}
          value={kind}
          onChange={setKind}
        />
      </Toolbar>
      <ScoutChips onOpenSheet={setOpenSheet} />
      <ScoutResults
        onEditFilters={() => setOpenSheet('filters')}
        onSaveFilter={() => setOpenSheet('saveFilter')}
      />
      <ScoutSheets openSheet={openSheet} onClose={() => setOpenSheet(null)} />
    </Screen>
  );
}
