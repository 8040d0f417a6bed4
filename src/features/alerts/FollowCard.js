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
  Column,
  IconButton,
  ListRow,
  Row,
  SwipeToDelete,
  Text,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { DeadlineCountdown } from '../market/DeadlineCountdown';
import { PositionBadge } from '../squad/PositionBadge';
import { STANDING_TONES } from '../valuation/standingTones';

function Figure({ label, children }) {
  return (
    <Column flex gap="xxs" align="center">
      {children}
      <Text variant="small" tone="secondary" align="center">
        {label}
      </Text>
    </Column>
  );
}

function ValuationVerdict({ valuation, price }) {
  const { t } = useTranslation();
  let verdict = { tone: 'secondary', text: t('valuation.noSales.title') };
  if (valuation?.isLowConfidence) {
    verdict = { tone: 'secondary', text: t('alerts.followed.lowConfidence') };
  } else if (valuation) {
    const { standing } = comparePriceToValuation(price, valuation);
    verdict = { tone: STANDING_TONES[standing], text: t(`alerts.followed.standing.${standing}`) };
  }
  return (
    <Text variant="caption" tone={verdict.tone} align="center" testID="follow-valuation">
      {verdict.text}
    </Text>
  );
}

/** `valuation` is null if no sale is comparable, and undefined while it is not known. */
function ListingFigures({ listing, valuation }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  const price = getListingPrice(listing);
  const priceLabel =
    listing.currentBid === null ? t('market.auction.askingPrice') : t('market.auction.currentBid');
  return (
    <Column>
      <Row align="flex-start">
        <Figure label={priceLabel}>
          <Text variant="figureSmall">{formatMoney(price)}</Text>
        </Figure>
        <Figure label={t('valuation.title')}>
          <Text variant="figureSmall">{valuation ? formatMoney(valuation.estimate) : '–'}</Text>
        </Figure>
        <Figure label={t('market.auction.endsIn')}>
          <DeadlineCountdown
            deadline={listing.deadline}
            variant="figureSmall"
            tone="text"
            align="center"
          />
        </Figure>
      </Row>
      {valuation !== undefined && <ValuationVerdict valuation={valuation} price={price} />}
    </Column>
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
            trailing={null}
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
        {listing && <ListingFigures listing={listing} valuation={valuation} />}
        {children}
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flex: 1, paddingVertical: 0 },
});
