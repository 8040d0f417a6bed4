import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Card, Column, IconButton, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { CriteriaPills } from './CriteriaPills';
import { useScout } from './scoutStore';
import { useRefreshedText } from './useRefreshedText';
import { useSavedFilters } from './useSavedFilters';

/** The number of results, the criteria behind it, and the actions that save and clear them. */
export function ResultSummary({ result, onSave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const isOnline = useIsOnline();
  const { kind, criteria, applyFilter } = useScout();
  const savedFilter = useSavedFilters().findFilter({ kind, criteria });
  const refreshedText = useRefreshedText(result.refreshedAt);
  const isFiltered = !isEmpty(criteria);
  const count = result.totalCount;

  return (
    <>
      <Card variant="highlighted" testID="result-summary">
        <Row gap="md">
          <Row flex wrap gap="md" style={styles.count}>
            <Text variant="figureLarge" testID="result-count">
              {formatNumber(count)}
            </Text>
            <Column gap="xxs" style={styles.caption}>
              <Text variant="bodyStrong">
                {isFiltered
                  ? t(`market.summary.matching.${kind}`, { count })
                  : t(`market.summary.listed.${kind}`, { count })}
              </Text>
              <Text variant="caption" tone="secondary">
                {refreshedText}
              </Text>
            </Column>
          </Row>
          {isFiltered && (
            <Row gap="xxs" style={styles.actions}>
              {!savedFilter && (
                <IconButton
                  icon={BookmarkPlus}
                  tone="accent"
                  label={t('market.saved.save')}
                  isDisabled={!isOnline}
                  onPress={onSave}
                />
              )}
              <IconButton
                icon={X}
                tone="secondary"
                label={t('market.filters.clear')}
                onPress={() => applyFilter({ kind, criteria: {} })}
              />
            </Row>
          )}
        </Row>
        {isFiltered && <CriteriaPills criteria={criteria} testID="active-criteria" />}
      </Card>
      {result.arePremiumCriteriaIgnored && (
        <Banner
          tone="warning"
          icon={Lock}
          message={t('market.summary.ignored')}
          actionLabel={t('market.summary.unlock')}
          onAction={() => navigation.navigate('Premium', { feature: 'scoutFilters' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { rowGap: 0 },
  // Narrower than this, the caption moves below the number.
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  actions: { marginRight: -spacing.sm },
});
