import { useTranslation } from 'react-i18next';
import { getListingPrice } from '../../../functions/domain/market/listing.js';
import { Card, Column, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { DeadlineCountdown } from './DeadlineCountdown';

function Figure({ label, caption, children }) {
  return (
    <Column gap="xxs" style={{ flexGrow: 1 }}>
      <Text variant="label" tone="accent">
        {label}
      </Text>
      {children}
      <Text variant="caption" tone="secondary">
        {caption}
      </Text>
    </Column>
  );
}

/** The price and the deadline of `listing`, with `children` below them. */
export function AuctionCard({ listing, children }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { formatExactMoney } = useMoneyFormat();
  const hasBid = listing.currentBid !== null;
  return (
    <Card variant="highlighted" testID="auction-card">
      <Row wrap gap="md" align="flex-start">
        <Figure
          label={hasBid ? t('market.auction.currentBid') : t('market.auction.askingPrice')}
          caption={
            hasBid
              ? t('market.auction.listedAt', { price: formatExactMoney(listing.askingPrice) })
              : t('market.auction.noBids')
          }
        >
          <Text variant="figureLarge">{formatExactMoney(getListingPrice(listing))}</Text>
        </Figure>
        <Figure label={t('market.auction.endsIn')} caption={formatDateTime(listing.deadline)}>
          <DeadlineCountdown deadline={listing.deadline} variant="figureLarge" tone="text" />
        </Figure>
      </Row>
      {children}
    </Card>
  );
}
