import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KEY_SKILLS } from '../../../functions/domain/positions.js';
import { Button, Column, DividedList, Divider, ListRow, Sheet, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useMoneyFormat } from '../club/useMoneyFormat';

const PREVIEW_COUNT = 3;

function SaleRow({ sale, position }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { formatMoney } = useMoneyFormat();
  const levels = KEY_SKILLS[position].map(
    (skill) => `${t(`skills.short.${skill}`)}\u00A0${sale.skills[skill]}`,
  );
  return (
    <ListRow
      title={t('valuation.saleTitle', { name: sale.playerName, age: sale.age })}
      subtitle={levels.join(' · ')}
      trailing={
        <Column gap="xxs" align="flex-end">
          <Text variant="figureSmall">{formatMoney(sale.price)}</Text>
          <Text variant="caption" tone="secondary">
            {formatShortDate(sale.soldAt)}
          </Text>
        </Column>
      }
    />
  );
}

function SaleList({ sales, position }) {
  return (
    <DividedList>
      {sales.map((sale) => (
        <SaleRow key={`${sale.playerId}-${sale.soldAt}`} sale={sale} position={position} />
      ))}
    </DividedList>
  );
}

/** The closest of the `sales` behind a valuation, with the key skills of `position`. */
export function ComparableSales({ sales, position }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Column gap="xs">
      <Divider />
      <SaleList sales={sales.slice(0, PREVIEW_COUNT)} position={position} />
      {sales.length > PREVIEW_COUNT && (
        <Button
          variant="ghost"
          label={t('valuation.showSales')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('valuation.salesTitle')}
      >
        <Text variant="caption" tone="secondary">
          {t('valuation.salesExplanation')}
        </Text>
        <SaleList sales={sales} position={position} />
      </Sheet>
    </Column>
  );
}
