import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { getPlayerPosition } from '../../../functions/domain/positions.js';
import {
  Card,
  CardLink,
  Column,
  DividedList,
  EmptyState,
  ErrorState,
  ListRow,
  Skeleton,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { openRoute } from '../../navigation/openRoute';
import { PositionBadge } from '../squad/PositionBadge';
import { ListingPrice } from './ListingPrice';
import { openListing } from './openListing';
import { useScout } from './scoutStore';
import { useFirstSearchPage } from './useMarketSearch';
import { useRefetchWhenStale } from './useRefetchWhenStale';

const LISTING_COUNT = 3;

function NextListings({ criteria }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const now = useNow();
  const query = useFirstSearchPage({ kind: 'players', criteria, sortOrder: 'deadline' });
  const { data, error, refetch } = query;
  useRefetchWhenStale(query);

  if (!data)
    return error ? (
      <ErrorState isCompact error={error} onRetry={refetch} />
    ) : (
      <Skeleton isCompact count={LISTING_COUNT} />
    );
  const listings = data.listings
    .filter((listing) => listing.deadline > now)
    .slice(0, LISTING_COUNT);
  if (listings.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={Store}
        title={t('market.home.emptyTitle')}
        message={t('market.home.emptyMessage')}
      />
    );
  }

  const total = { count: data.totalCount, total: formatNumber(data.totalCount) };
  return (
    <Column gap="xs">
      <Text variant="caption" tone="secondary">
        {isEmpty(criteria) ? t('market.home.listed', total) : t('market.home.matching', total)}
      </Text>
      <DividedList>
        {listings.map((listing) => (
          <ListRow
            key={listing.player.id}
            leading={<PositionBadge position={getPlayerPosition(listing.player)} />}
            title={listing.player.name}
            subtitle={t('market.card.player', {
              age: listing.player.age,
              form: listing.player.form,
            })}
            trailing={<ListingPrice listing={listing} />}
            onPress={() => openListing(navigation, listing)}
          />
        ))}
      </DividedList>
    </Column>
  );
}

/** The auctions that end next among those that meet the scout's current player criteria. */
export function MarketCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { criteriaByKind, setKind } = useScout();

  function openScout() {
    setKind('players');
    openRoute(navigation, 'Market');
  }

  return (
    <Card
      testID="market-card"
      title={t('market.home.title')}
      accessory={<CardLink label={t('market.home.open')} onPress={openScout} />}
    >
      <NextListings criteria={criteriaByKind.players} />
    </Card>
  );
}
