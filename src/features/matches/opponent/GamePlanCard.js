import Crosshair from 'lucide-react-native/icons/crosshair';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, ListRow, Text } from '../../../components';
import { formatPlayerName } from '../matchText';

function getHeadline(t, bestDuel) {
  if (!bestDuel) return t('matches.opponent.plan.noComparison');
  return bestDuel.hasAdvantage
    ? t(`matches.opponent.plan.advantages.${bestDuel.line}`)
    : t('matches.opponent.plan.noAdvantage');
}

/** Where to attack, with the figures and the number of matches behind the advice. */
export function GamePlanCard({ analysis: { matchCount, bestDuel, weakZone, weakestDefender } }) {
  const { t } = useTranslation();
  return (
    <Card
      variant="highlighted"
      testID="game-plan"
      title={t('matches.opponent.plan.title')}
      accessory={
        <Text variant="caption" tone="secondary">
          {t('matches.opponent.plan.basis', { count: matchCount })}
        </Text>
      }
    >
      <Column gap="xs">
        <Text variant="figureLarge">{getHeadline(t, bestDuel)}</Text>
        {bestDuel && (
          <Text variant="caption" tone="secondary">
            {t(`matches.opponent.plan.duels.${bestDuel.line}`, bestDuel)}
          </Text>
        )}
      </Column>
      <View>
        {weakZone && (
          <ListRow
            icon={MoveHorizontal}
            title={t(`matches.opponent.plan.zones.${weakZone.zone}`)}
            subtitle={t('matches.opponent.plan.zoneFigures', weakZone)}
          />
        )}
        {weakestDefender && (
          <ListRow
            icon={Crosshair}
            title={t('matches.opponent.plan.target', {
              name: formatPlayerName(t, weakestDefender),
            })}
            subtitle={t('matches.opponent.plan.targetFigures', { rating: weakestDefender.rating })}
          />
        )}
      </View>
    </Card>
  );
}
