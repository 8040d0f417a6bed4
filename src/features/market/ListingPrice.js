import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getListingPrice } from '../../../functions/domain/market/listing.js';
import { Column, Row, Text } from '../../components';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { DeadlineCountdown } from './DeadlineCountdown';

/** The price of a listing over its countdown, for the end of a row, or beside it if `isInline`. */
export function ListingPrice({ listing, isInline = false }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  return (
    <Column gap="xxs" style={isInline ? styles.inline : styles.stacked}>
      <Row gap="xs" align="baseline">
        {listing.currentBid !== null && (
          <Text variant="small" tone="accent">
            {t('market.auction.bidShort')}
          </Text>
        )}
        <Text variant="figureSmall">{formatMoney(getListingPrice(listing))}</Text>
      </Row>
      <DeadlineCountdown deadline={listing.deadline} variant="caption" />
    </Column>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stacked: { alignItems: 'flex-end', marginLeft: 'auto' },
});
