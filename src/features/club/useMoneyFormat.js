import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { attachCurrencySymbol, toDisplayAmount } from '../../../functions/domain/currency.js';
import { useFormat } from '../../hooks/useFormat';
import { useClub } from './useClub';

// Hermes on iOS has no compact notation. Each unit starts where the one below would round to 1,000.
const UNITS = [
  { name: 'billions', size: 1e9, minimum: 999_500_000 },
  { name: 'millions', size: 1e6, minimum: 999_500 },
  { name: 'thousands', size: 1e3, minimum: 10_000 },
];
const MAX_VALUE_WITH_DECIMAL = 100;

function createMoneyFormatters({ t, formatNumber, currency }) {
  function abbreviateAmount(amount) {
    const unit = UNITS.find(({ minimum }) => amount >= minimum);
    if (!unit) return formatNumber(amount);
    const value = Math.round((10 * amount) / unit.size) / 10;
    const digits = value < MAX_VALUE_WITH_DECIMAL && !Number.isInteger(value) ? 1 : 0;
    return t(`common.money.${unit.name}`, { amount: formatNumber(value, digits) });
  }

  function formatWith(formatAmount, baseAmount) {
    const amount = formatAmount(Math.abs(toDisplayAmount(baseAmount, currency.rate)));
    const text = attachCurrencySymbol(amount, currency.symbol, (parts) =>
      t('common.money.amount', parts),
    );
    return baseAmount < 0 ? `−${text}` : text;
  }

  return {
    formatMoney: (baseAmount) => formatWith(abbreviateAmount, baseAmount),
    formatExactMoney: (baseAmount) => formatWith(formatNumber, baseAmount),
  };
}

/** Formats base-currency amounts in the user's currency: "€412k" and "€412,300". */
export function useMoneyFormat() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { currency } = useClub();
  return useMemo(
    () => createMoneyFormatters({ t, formatNumber, currency }),
    [t, formatNumber, currency],
  );
}
