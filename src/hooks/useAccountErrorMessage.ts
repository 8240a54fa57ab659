import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/services/api/sendRequest';

import { useIsOnline } from './useIsOnline';

/** Explains the failure of an account action to the reader. Returns null for no `error`. */
export function useAccountErrorMessage(error: Error | null): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!error) return null;
  if (!(error instanceof ApiError)) return t('common.saveFailed');
  switch (error.code) {
    case 'invalid_request':
      return t('account.errors.invalidEmail');
    case 'invalid_code':
      return t('account.errors.invalidCode');
    case 'unauthorized':
      return t('account.expired');
    case 'rate_limited':
      return t('account.errors.rateLimited', {
        count: Math.ceil((error.retryAfterSeconds ?? secondsInMinute) / secondsInMinute),
      });
    default:
      return t(isOnline ? 'account.errors.unavailable' : 'account.errors.offline');
  }
}
