import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Column, Icon, Pill, Row, Text } from '../../components';
import { FEATURE_ICONS } from './premiumFeatures';

// With less width than this, the pill wraps below the text.
const MIN_TEXT_WIDTH = 160;

function LockedRow({ feature, onPress }) {
  const { t } = useTranslation();
  const title = t(`premium.features.${feature}.title`);
  const summary = t(`premium.features.${feature}.summary`);
  return (
    <Card
      variant="premium"
      testID={`locked-${feature}`}
      aria-label={t('premium.lockedLabel', { title, summary })}
      onPress={onPress}
    >
      <Row gap="md">
        <Icon icon={Lock} tone="warning" />
        <Row flex wrap>
          <Column gap="xxs" style={styles.text}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" tone="secondary">
              {summary}
            </Text>
          </Column>
          <Pill label={t('premium.title')} tone="warning" />
        </Row>
      </Row>
    </Card>
  );
}

function LockedSection({ feature, onPress }) {
  const { t } = useTranslation();
  return (
    <Card variant="premium">
      <Row align="flex-start" justify="space-between">
        <Badge icon={FEATURE_ICONS[feature]} tone="warning" size="large" />
        <Pill icon={Lock} label={t('premium.title')} tone="warning" />
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t(`premium.features.${feature}.title`)}
        </Text>
        <Text tone="secondary">{t(`premium.features.${feature}.description`)}</Text>
      </Column>
      <Button label={t('premium.seePlans')} testID={`locked-${feature}`} onPress={onPress} />
    </Card>
  );
}

/**
 * Stands in for a premium `feature` (one of `PREMIUM_FEATURES`) and leads to the Premium screen,
 * which returns here after a purchase. `variant` is 'row', or 'full' for a whole locked section.
 */
export function LockedCard({ feature, variant = 'row' }) {
  const navigation = useNavigation();
  const Layout = variant === 'full' ? LockedSection : LockedRow;
  return <Layout feature={feature} onPress={() => navigation.navigate('Premium', { feature })} />;
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
