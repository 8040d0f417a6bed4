import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

/** Changes an integer by 1. `label` names the value for screen readers. */
export function Stepper({ label, value, valueText = value, min, max, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap="xxs" style={styles.stepper}>
      <IconButton
        icon={Minus}
        tone="accent"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="figureSmall" align="center" aria-live="polite" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        tone="accent"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radii.control, backgroundColor: colors.raised },
  value: { minWidth: spacing.xl },
});
