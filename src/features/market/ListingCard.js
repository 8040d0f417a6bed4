import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getInjuryWeeks } from '../../../functions/domain/injury.js';
import { getListedPerson } from '../../../functions/domain/market/listing.js';
import { getPlayerPosition } from '../../../functions/domain/positions.js';
import { Badge, Pill, Row } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { PlayerCard } from '../squad/PlayerCard';
import { ListingPrice } from './ListingPrice';
import { openListing } from './openListing';

/** What the premium criteria found out about a player, and an injury that costs training. */
function PlayerNotes({
  listing: { player, roughTalent, projectedLevel },
  criteria: { maxTalent, projection },
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const injuryWeeks = getInjuryWeeks(player.injuryDays);
  const hasTalent = Boolean(maxTalent && roughTalent);
  const hasProjection = Boolean(projection) && projectedLevel !== undefined;
  if (!hasTalent && !hasProjection && injuryWeeks === 0) return null;
  return (
    <Row wrap gap="xs">
      {hasTalent && (
        <Pill
          tone="violet"
          icon={Sparkles}
          label={t('market.card.talent', { talent: formatNumber(roughTalent, 1) })}
        />
      )}
      {hasProjection && (
        <Pill
          tone="positive"
          icon={TrendingUp}
          label={t('market.card.projection', {
            skill: t(`skills.names.${projection.skill}`),
            level: projectedLevel,
            age: projection.age,
          })}
        />
      )}
      {injuryWeeks > 0 && (
        <Pill tone="warning" label={t('market.card.injured', { count: injuryWeeks })} />
      )}
    </Row>
  );
}

/** One search result, a player or a trainer. `criteria` are those of the search. */
export const ListingCard = memo(function ListingCard({ listing, criteria }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useMoneyFormat();
  const isNarrow = useIsNarrowScreen();
  const { player, trainer } = listing;
  const { id, name, age, skills } = getListedPerson(listing);
  return (
    <PlayerCard
      testID={`listing-${id}`}
      name={name}
      subtitle={
        player
          ? t('market.card.player', { age, form: player.form })
          : t('market.card.trainer', { age, salary: formatMoney(trainer.salary) })
      }
      position={player && getPlayerPosition(player)}
      leading={trainer && <Badge icon={GraduationCap} tone="violet" />}
      trailing={!isNarrow && <ListingPrice listing={listing} />}
      skills={skills}
      onPress={() => openListing(navigation, listing)}
    >
      {player && <PlayerNotes listing={listing} criteria={criteria} />}
      {isNarrow && <ListingPrice isInline listing={listing} />}
    </PlayerCard>
  );
});
