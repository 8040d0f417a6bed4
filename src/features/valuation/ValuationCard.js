import Coins from 'lucide-react-native/icons/coins';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  comparePriceToValuation,
  SALES_WINDOW_WEEKS,
} from '../../../functions/domain/market/valuation.js';
import { Card, Column, EmptyState, ErrorState, Pill, Row, Skeleton, Text } from '../../components';
import { useIsPremium } from '../club/useClub';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { usePlayerPosition } from '../playerSettings/usePlayerPosition';
import { LockedCard } from '../premium/LockedCard';
import { ComparableSales } from './ComparableSales';
import { STANDING_TONES } from './standingTones';
import { useHasCurrencyRate, useValuations } from './useValuations';
import { ValuationRange } from './ValuationRange';

function Estimate({ valuation, price, position }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  const comparison = price === undefined ? null : comparePriceToValuation(price, valuation);
  const priceTone = STANDING_TONES[comparison?.standing];
  return (
    <>
      <Column gap="xxs">
        <Row wrap justify="space-between">
          <Text variant="figureLarge" testID="valuation-estimate">
            {formatMoney(valuation.estimate)}
          </Text>
          {valuation.isLowConfidence && (
            <Pill tone="warning" icon={TriangleAlert} label={t('valuation.lowConfidence')} />
          )}
        </Row>
        <Text variant="caption" tone="secondary">
          {t('valuation.basis', { count: valuation.comparableCount, weeks: SALES_WINDOW_WEEKS })}
        </Text>
      </Column>
      <ValuationRange valuation={valuation} price={price} priceTone={priceTone} />
      {comparison && (
        <Text variant="bodyStrong" tone={priceTone}>
          {t(`valuation.standing.${comparison.standing}`, {
            difference: formatMoney(Math.abs(comparison.difference)),
          })}
        </Text>
      )}
      <ComparableSales sales={valuation.comparables} position={position} />
    </>
  );
}

function ValuationContent({ player, price }) {
  const { t } = useTranslation();
  const position = usePlayerPosition(player);
  const hasCurrencyRate = useHasCurrencyRate();
  const { valuationsById, error, refetch } = useValuations([player], { includesComparables: true });
  const valuation = valuationsById[player.id];

  if (!hasCurrencyRate) {
    return (
      <EmptyState
        isCompact
        icon={Coins}
        title={t('valuation.noRate.title')}
        message={t('valuation.noRate.message')}
      />
    );
  }
  if (error) return <ErrorState isCompact error={error} onRetry={refetch} />;
  if (valuation === undefined) return <Skeleton isCompact count={2} />;
  if (valuation === null) {
    const message = t('valuation.noSales.message', { weeks: SALES_WINDOW_WEEKS });
    return (
      <EmptyState isCompact icon={SearchX} title={t('valuation.noSales.title')} message={message} />
    );
  }
  return <Estimate valuation={valuation} price={price} position={position} />;
}

/** What `player` would sell for. `price` is his current price if he is on the market. */
export function ValuationCard({ player, price }) {
  const { t } = useTranslation();
  if (!useIsPremium()) return <LockedCard feature="valuation" />;
  return (
    <Card title={t('valuation.title')} testID="valuation-card">
      <ValuationContent player={player} price={price} />
    </Card>
  );
}
