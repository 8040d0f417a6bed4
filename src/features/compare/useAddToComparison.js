import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  getRefusalReason,
  MAX_COMPARED_COUNT,
} from '../../../functions/domain/compare/comparison.js';
import { useToast } from '../../components';
import { useUserScope } from '../../hooks/useUserScope';
import { compareStore } from './compareStore';

/** Returns `addToComparison(kind, record)`, which opens Compare or says why it refuses. */
export function useAddToComparison() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const store = useUserScope().getStore(compareStore);
  const openComparison = () => navigation.navigate('Compare', undefined, { pop: true });

  function addToComparison(kind, record) {
    const comparison = store.getState();
    const reason = getRefusalReason(comparison, kind, record);
    if (!reason) {
      comparison.addRecord(kind, record);
      openComparison();
      return;
    }

    function startNewComparison() {
      comparison.resetComparison(kind);
      addToComparison(kind, record);
    }
    const action =
      reason === 'mixed'
        ? { actionLabel: t('compare.startNew'), onAction: startNewComparison }
        : { actionLabel: t('compare.open'), onAction: openComparison };
    showToast({
      tone: 'warning',
      message: t(`compare.refusals.${reason}`, { max: MAX_COMPARED_COUNT }),
      ...action,
    });
  }

  return addToComparison;
}
