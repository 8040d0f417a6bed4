import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, Card, Column, ProfileHeading, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { openRoute } from '../../navigation/openRoute';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { PlayerFacts } from '../player/PlayerFacts';
import { GameLinkButton } from './GameLinkButton';

function SaleCard({ sale, teamName }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { formatExactMoney } = useMoneyFormat();
  return (
    <Card variant="highlighted" title={t('market.player.soldTitle')}>
      <Column gap="xxs">
        <Text variant="figureLarge">{formatExactMoney(sale.price)}</Text>
        {teamName && (
          <Text variant="bodyStrong">{t('market.player.newTeam', { team: teamName })}</Text>
        )}
        <Text variant="caption" tone="secondary">
          {formatDateTime(sale.soldAt)}
        </Text>
      </Column>
    </Card>
  );
}

function UnsoldCard() {
  const { t } = useTranslation();
  return (
    <Card variant="highlighted">
      <Column gap="xs">
        <Text variant="heading">{t('market.player.unsoldTitle')}</Text>
        <Text tone="secondary">{t('market.player.unsoldMessage')}</Text>
      </Column>
    </Card>
  );
}

/** The outcome of an auction that has ended. */
export function EndedListing({ details: { player, teamName, recentSale } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ProfileHeading
        badge={<Badge icon={Gavel} tone="secondary" size="large" />}
        title={player.name}
        subtitle={t('common.years', { count: player.age })}
      />
      {recentSale ? <SaleCard sale={recentSale} teamName={teamName} /> : <UnsoldCard />}
      <PlayerFacts player={player} />
      <Banner icon={EyeOff} tone="secondary" message={t('market.player.hiddenSkills')} />
      <Button
        label={t('market.player.backToScout')}
        onPress={() => openRoute(navigation, 'Market')}
      />
      <GameLinkButton variant="ghost" playerId={player.id} label={t('market.auction.openInGame')} />
    </>
  );
}
