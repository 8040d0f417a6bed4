import { useTranslation } from 'react-i18next';
import { getListingPrice } from '../../../functions/domain/market/listing.js';
import { Card, Text } from '../../components';
import { PlayerFacts } from '../player/PlayerFacts';
import { SkillGrid } from '../squad/SkillGrid';
import { ValuationCard } from '../valuation/ValuationCard';
import { AuctionCard } from './AuctionCard';
import { GameLinkButton } from './GameLinkButton';

/** A listed player's auction, his skills and how the price stands against his valuation. */
export function ListingSection({ listing }) {
  const { t } = useTranslation();
  const { player, sellerName } = listing;
  return (
    <>
      <AuctionCard listing={listing}>
        <GameLinkButton playerId={player.id} label={t('market.auction.bidInGame')} />
        {sellerName && (
          <Text variant="caption" tone="secondary" align="center">
            {t('market.auction.seller', { team: sellerName })}
          </Text>
        )}
      </AuctionCard>
      <Card title={t('player.sections.skills')}>
        <SkillGrid skills={player.skills} />
      </Card>
      <ValuationCard player={player} price={getListingPrice(listing)} />
      <PlayerFacts player={player} />
    </>
  );
}
