import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getListingPrice } from '../../../functions/domain/market/listing.js';
import { comparePriceToValuation } from '../../../functions/domain/market/valuation.js';
import { getPlayerPosition } from '../../../functions/domain/positions.js';
import {
  Badge,
  Card,
  Divider,
  IconButton,
  ListRow,
  Pill,
  Row,
  SwipeToDelete,
  Text,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { ListingPrice } from '../market/ListingPrice';
import { PositionBadge } from '../squad/PositionBadge';

const STANDING_TONES = { below: 'positive', within: 'secondary', above: 'warning' };

function ValuationLine({ valuation, listing }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  if (valuation === null) {
    return (
      <Text variant="caption" tone="secondary">
        {t('valuation.noSales.title')}
      </Text>
    );
  }
  const { standing } = comparePriceToValuation(getListingPrice(listing), valuation);
  return (
    <Row wrap justify="space-between">
      <Text variant="caption" tone="secondary">
        {t('alerts.followed.valuation', { price: formatMoney(valuation.estimate) })}
      </Text>
      {valuation.isLowConfidence ? (
        <Pill tone="secondary" label={t('valuation.lowConfidence')} />
      ) : (
        <Pill tone={STANDING_TONES[standing]} label={t(`alerts.followed.standing.${standing}`)} />
      )}
    </Row>
  );
}

/** A followed player. Without a `listing` it shows `statusText`. `children` are his alert toggles. */
export function FollowCard({ follow, listing, valuation, statusText, onRemove, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { playerId, playerName } = follow;
  const player = listing?.player;

  return (
    <SwipeToDelete onDelete={onRemove} isDisabled={!isOnline}>
      <Card style={styles.card} testID={`follow-${playerId}`}>
        <Row gap="xxs">
          <ListRow
            title={playerName}
            subtitle={
              player ? t('market.card.player', { age: player.age, form: player.form }) : statusText
            }
            leading={
              player ? (
                <PositionBadge position={getPlayerPosition(player)} />
              ) : (
                <Badge icon={UserRound} tone="secondary" />
              )
            }
            trailing={listing && <ListingPrice listing={listing} />}
            onPress={() => navigation.navigate('ListedPlayer', { playerId, listing })}
            style={styles.summary}
          />
          <IconButton
            icon={Star}
            tone="warning"
            isFilled
            label={t('alerts.follow.remove', { name: playerName })}
            isDisabled={!isOnline}
            onPress={onRemove}
          />
        </Row>
        {listing && valuation !== undefined && (
          <ValuationLine valuation={valuation} listing={listing} />
        )}
        {children && <Divider />}
        {children}
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  summary: { flex: 1, paddingVertical: spacing.xs },
});
