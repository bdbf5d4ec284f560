import { LIMITS, RefusalError } from '@tallybay/domain';
import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';

import { NetworkError } from './errors';
import { formatNumber } from './format';

const AUTH_ERROR_KEYS = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/email-already-in-use': 'emailTaken',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/operation-not-allowed': 'methodDisabled',
  'auth/network-request-failed': 'offline',
} as const;

function isKnownAuthError(error: unknown): error is { code: keyof typeof AUTH_ERROR_KEYS } {
  return error instanceof Error && 'code' in error && String(error.code) in AUTH_ERROR_KEYS;
}

export function getRefusalMessage({
  code,
  details,
}: Pick<RefusalError, 'code' | 'details'>): string {
  return t(`refusals.${code}`, {
    productName: details.productName,
    maxAmount: formatNumber(Number.MAX_SAFE_INTEGER),
    maxQuantity: formatNumber(LIMITS.quantity),
    maxLineCount: LIMITS.lineCount,
    maxHours: LIMITS.correctedShiftHours,
  });
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof RefusalError) return getRefusalMessage(error);
  if (error instanceof NetworkError)
    return t(onlineManager.isOnline() ? 'errors.noReply' : 'errors.offline');
  return isKnownAuthError(error)
    ? t(`errors.${AUTH_ERROR_KEYS[error.code]}`)
    : t('errors.unexpected');
}
