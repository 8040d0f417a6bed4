import { useTranslation } from 'react-i18next';
import { getListingPrice } from '../../../functions/domain/market/listing.js';
import { Column, Row, Text } from '../../components';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { DeadlineCountdown } from './DeadlineCountdown';

/** The price of a listing over its countdown, for the end of a row. */
export function ListingPrice({ listing }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  return (
    <Column gap="xxs" align="flex-end" style={{ marginLeft: 'auto' }}>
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
