import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Row } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useCollection } from '../../hooks/useCollection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { useHasCurrencyRate } from '../valuation/useValuations';

function AlertToggle({ isOn, ...props }) {
  return (
    <Chip
      role="switch"
      aria-checked={isOn}
      icon={isOn ? BellRing : BellOff}
      isSelected={isOn}
      isDisabled={!useIsOnline()}
      {...props}
    />
  );
}

/** The three alerts of a follow. The price alert needs an amount, so it calls `onEditPrice`. */
export function AlertToggles({ follow, onEditPrice }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  const hasCurrencyRate = useHasCurrencyRate();
  const { updateItem } = useCollection('follows');
  const toggle = useAction((field) => updateItem(follow.id, { [field]: !follow[field] }));
  const hasPriceAlert = follow.alertPriceUnder !== null;

  return (
    <Row wrap style={styles.toggles}>
      {hasCurrencyRate && (
        <AlertToggle
          label={
            hasPriceAlert
              ? t('alerts.toggles.priceUnder', { price: formatMoney(follow.alertPriceUnder) })
              : t('alerts.toggles.price')
          }
          isOn={hasPriceAlert}
          onPress={onEditPrice}
          testID="toggle-price"
        />
      )}
      <AlertToggle
        label={t('alerts.toggles.deadline')}
        isOn={follow.alertDeadline}
        onPress={() => toggle.run('alertDeadline')}
      />
      <AlertToggle
        label={t('alerts.toggles.sold')}
        isOn={follow.alertSold}
        onPress={() => toggle.run('alertSold')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ toggles: { rowGap: 0 } });
