import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/Toast';
import { getErrorMessage, isSessionError } from '../lib/errors';

/**
 * Tracks an asynchronous `action(argument)`. A failure becomes a toast, or with `isErrorInline`
 * only `errorMessage`, for a form to show.
 */
export function useAction(action, { isErrorInline = false, onSuccess } = {}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (argument) => action(argument),
    onSuccess,
    onError(failure) {
      if (isErrorInline || isSessionError(failure)) return;
      showToast({ tone: 'negative', message: getErrorMessage(t, failure) });
    },
  });
  return { run: mutate, isPending, errorMessage: error ? getErrorMessage(t, error) : null };
}
