import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useCollection } from '../../hooks/useCollection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, getTint, radii, sizes, spacing } from '../../theme';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { useHasCurrencyRate } from '../valuation/useValuations';

function AlertToggle({ label, isOn, ...props }) {
  const isOnline = useIsOnline();
  const tone = isOn ? 'accent' : 'secondary';
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      isDisabled={!isOnline}
      style={[styles.toggle, isOn && styles.toggleOn]}
      {...props}
    >
      <Icon icon={isOn ? BellRing : BellOff} tone={tone} size="iconSmall" />
      <Text variant="smallStrong" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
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
    <Row align="stretch">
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

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
  },
  toggleOn: { borderColor: colors.borderStrong, backgroundColor: getTint('accent') },
});
