import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useAddToComparison } from './useAddToComparison';

/** A header action that adds either `player` or `trainer` to the comparison. */
export function CompareButton({ player, trainer }) {
  const { t } = useTranslation();
  const addToComparison = useAddToComparison();
  return (
    <IconButton
      icon={GitCompareArrows}
      label={t('compare.title')}
      onPress={() => addToComparison(player ? 'players' : 'trainers', player ?? trainer)}
      testID="compare-button"
    />
  );
}
