import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The header of a tab. `children` are its actions. */
export function TabHeader({ title, eyebrow, children }) {
  const isCompact = useIsNarrowScreen() && Boolean(eyebrow);
  return (
    <Row style={[styles.header, styles.tabHeader]}>
      <Column flex gap="xxs">
        {eyebrow && (
          <Text variant="label" tone="secondary">
            {eyebrow}
          </Text>
        )}
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
      </Column>
      <View style={styles.actions}>{children}</View>
    </Row>
  );
}

/** The header of a pushed screen, with a back button. `children` are its actions. */
export function Header({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xxs" style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        testID="back-button"
      />
      <Column flex>
        {title && (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </Column>
      <View style={styles.actions}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  tabHeader: { minHeight: 68, paddingVertical: spacing.md, paddingLeft: spacing.lg },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
