import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isValidPriceThreshold } from '../../../functions/domain/alerts/follows.js';
import { toBaseAmount, toDisplayAmount } from '../../../functions/domain/currency.js';
import { parseAmountInput } from '../../../functions/domain/market/amountInput.js';
import { getListingPrice } from '../../../functions/domain/market/listing.js';
import { Banner, Button, Text, TextField } from '../../components';
import { FormSheet } from '../../components/FormSheet';
import { useAction } from '../../hooks/useAction';
import { useCollection } from '../../hooks/useCollection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClub } from '../club/useClub';
import { useMoneyFormat } from '../club/useMoneyFormat';

/** Sets or turns off the price alert of `follow`. The amount is typed in the user's currency. */
export function PriceAlertSheet({ follow, listing, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { symbol, rate } = useClub().currency;
  const { formatExactMoney } = useMoneyFormat();
  const { updateItem } = useCollection('follows');
  const isOn = follow.alertPriceUnder !== null;
  const [savedText] = useState(isOn ? String(toDisplayAmount(follow.alertPriceUnder, rate)) : '');
  const [text, setText] = useState(savedText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useAction((alertPriceUnder) => updateItem(follow.id, { alertPriceUnder }), {
    isErrorInline: true,
    onSuccess: onClose,
  });
  const threshold = toBaseAmount(parseAmountInput(text), rate);
  const isValid = isValidPriceThreshold(threshold);

  function handleSubmit() {
    setIsSubmitted(true);
    if (isValid) save.run(threshold);
  }

  return (
    <FormSheet title={t('alerts.price.title')} hasChanges={text !== savedText} onClose={onClose}>
      <Text tone="secondary">{t('alerts.price.explanation', { name: follow.playerName })}</Text>
      <TextField
        inputMode="numeric"
        label={t('alerts.price.label', { symbol })}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        hint={
          listing &&
          t('alerts.price.current', { price: formatExactMoney(getListingPrice(listing)) })
        }
        error={isSubmitted && !isValid ? t('alerts.price.invalid') : null}
        testID="price-alert-input"
      />
      {save.errorMessage && <Banner tone="negative" message={save.errorMessage} />}
      <Button
        label={t('common.save')}
        isDisabled={!isOnline}
        isLoading={save.isPending}
        onPress={handleSubmit}
      />
      {isOn && (
        <Button
          variant="ghost"
          label={t('alerts.price.turnOff')}
          isDisabled={!isOnline}
          onPress={() => save.run(null)}
        />
      )}
    </FormSheet>
  );
}
