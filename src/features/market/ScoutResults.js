import isEmpty from 'lodash/isEmpty';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getListedPerson } from '../../../functions/domain/market/listing.js';
import { Card, Column, Content, EmptyState, ErrorState, List, Skeleton } from '../../components';
import { spacing } from '../../theme';
import { ListingCard } from './ListingCard';
import { OwnTrainerList } from './OwnTrainerList';
import { RetryBanner } from './RetryBanner';
import { ResultSummary } from './ResultSummary';
import { useScout } from './scoutStore';
import { UpdateNotice } from './UpdateNotice';
import { useMarketSearch } from './useMarketSearch';
import { usePullToRefetch } from './usePullToRefetch';

const SKELETON_CARD_COUNT = 5;

function getListingKey(listing) {
  return String(getListedPerson(listing).id);
}

/** Stands in for the list while there is no market to show. The club's trainers need none. */
function MissingResults({ kind, result, error, onRetry }) {
  const { t } = useTranslation();
  if (!result && !error) return <Skeleton count={SKELETON_CARD_COUNT} />;
  return (
    <>
      {result ? (
        <EmptyState
          icon={Store}
          tone="warning"
          title={t('market.unavailable.title')}
          message={t('market.unavailable.message')}
        />
      ) : (
        <ErrorState error={error} title={t('market.loadFailed')} onRetry={onRetry} />
      )}
      {kind === 'trainers' && (
        <Card title={t('market.ownTrainers.title')}>
          <OwnTrainerList />
        </Card>
      )}
    </>
  );
}

function NoResults({ isFiltered, onEditFilters }) {
  const { t } = useTranslation();
  if (!isFiltered)
    return (
      <EmptyState
        icon={Store}
        title={t('market.empty.title')}
        message={t('market.empty.message')}
      />
    );
  return (
    <EmptyState
      icon={SearchX}
      title={t('market.noMatches.title')}
      message={t('market.noMatches.message')}
      actionLabel={t('market.noMatches.action')}
      onAction={onEditFilters}
    />
  );
}

/** The results of the scout's current search, in every state. */
export function ScoutResults({ onEditFilters, onSaveFilter }) {
  const { kind, criteria, sortOrder } = useScout();
  const request = { kind, criteria, sortOrder };
  const { result, listings, error, refetch, hasMore, loadMore, pageError } =
    useMarketSearch(request);
  const refreshProps = usePullToRefetch(refetch);

  if (!result?.isAvailable) {
    return (
      <Content {...refreshProps}>
        <MissingResults kind={kind} result={result} error={error} onRetry={refetch} />
      </Content>
    );
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <UpdateNotice error={error} onRetry={refetch} />
      <ResultSummary result={result} onSave={onSaveFilter} />
    </Column>
  );
  const footer = (
    <View style={styles.footer}>
      {pageError ? <RetryBanner error={pageError} onRetry={loadMore} /> : <Skeleton count={1} />}
    </View>
  );
  return (
    <List
      // A new search starts at the top of its list.
      key={JSON.stringify(request)}
      testID="scout-results"
      data={listings}
      keyExtractor={getListingKey}
      renderItem={({ item }) => <ListingCard listing={item} criteria={criteria} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NoResults isFiltered={!isEmpty(criteria)} onEditFilters={onEditFilters} />
      }
      ListFooterComponent={hasMore ? footer : null}
      onEndReached={pageError ? undefined : loadMore}
      onEndReachedThreshold={1}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
