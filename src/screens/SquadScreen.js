import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import DoorOpen from 'lucide-react-native/icons/door-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { arrangeSquadList, SORT_ORDERS } from '../../functions/domain/squad/squadList.js';
import {
  EmptyState,
  IconButton,
  List,
  OptionSheet,
  Screen,
  SegmentedControl,
  TabHeader,
  TextField,
  Toolbar,
} from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { useRefresh } from '../features/club/useRefresh';
import { SquadRow } from '../features/squad/SquadRows';
import { SquadToolsSheet } from '../features/squad/SquadToolsSheet';
import { useSquadEntries } from '../features/squad/useSquadEntries';

const EMPTY_ICONS = { seniors: Users, juniors: GraduationCap, former: DoorOpen, search: Search };

export function SquadScreen() {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const entriesBySection = useSquadEntries();
  const [section, setSection] = useState('seniors');
  const [searchText, setSearchText] = useState(null);
  const [sortOrdersBySection, setSortOrdersBySection] = useState({});
  const [openSheet, setOpenSheet] = useState(null);

  const isSearching = searchText !== null;
  const sortOrder = sortOrdersBySection[section] ?? SORT_ORDERS[section][0];
  const entries = arrangeSquadList(entriesBySection[section], {
    searchText: searchText ?? '',
    sortOrder,
  });
  const emptyReason = entriesBySection[section].length > 0 ? 'search' : section;
  const sections = Object.entries(entriesBySection).map(([value, { length }]) => ({
    value,
    label: t(`squad.sections.${value}`, { total: length }),
    testID: `squad-${value}`,
  }));

  return (
    <Screen testID="squad-screen">
      <TabHeader title={t('common.tabs.Squad')}>
        <IconButton
          icon={isSearching ? X : Search}
          label={isSearching ? t('squad.clearSearch') : t('squad.search')}
          onPress={() => setSearchText(isSearching ? null : '')}
          testID="squad-search"
        />
        <IconButton
          icon={ArrowUpDown}
          label={t('squad.sortBy')}
          onPress={() => setOpenSheet('sort')}
        />
        <IconButton
          icon={LayoutGrid}
          label={t('squad.tools.title')}
          onPress={() => setOpenSheet('tools')}
          testID="squad-tools"
        />
      </TabHeader>
      <Toolbar>
        <OfflineNotice />
        {isSearching && (
          <TextField
            label={t('squad.search')}
            isLabelHidden
            placeholder={t('squad.search')}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
            autoCorrect={false}
            enterKeyHint="search"
          />
        )}
        <SegmentedControl options={sections} value={section} onChange={setSection} />
      </Toolbar>
      <List
        key={`${section}-${sortOrder}`}
        data={entries}
        keyExtractor={({ type, record }) => `${type}-${record.id}`}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <SquadRow entry={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={EMPTY_ICONS[emptyReason]}
            title={t(`squad.empty.${emptyReason}.title`)}
            message={t(`squad.empty.${emptyReason}.message`)}
          />
        }
        {...refresh}
      />
      <OptionSheet
        title={t('squad.sortBy')}
        isOpen={openSheet === 'sort'}
        onClose={() => setOpenSheet(null)}
        options={SORT_ORDERS[section].map((value) => ({
          value,
          label: t(`squad.sortOrders.${value}`),
        }))}
        value={sortOrder}
        onChange={(value) => setSortOrdersBySection({ ...sortOrdersBySection, [section]: value })}
      />
      <SquadToolsSheet isOpen={openSheet === 'tools'} onClose={() => setOpenSheet(null)} />
    </Screen>
  );
}
