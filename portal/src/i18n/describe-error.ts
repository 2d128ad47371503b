import { describeSendError, isSendErrorCode } from '@veilogg/domain/reports';
import i18next from 'i18next';
import { ApiError } from '../api/api-error';
import { en } from './locales/en';
import { getLanguage } from './use-format';

function hasMessage(code: string): code is keyof typeof en.errors {
  return Object.hasOwn(en.errors, code);
}

/** Returns the sentence that the user sees for a failed request. */
export function describeError(error: Error): string {
  const code = error instanceof ApiError ? error.code : 'unexpected';
  if (hasMessage(code)) return i18next.t(`errors.${code}`);
  return isSendErrorCode(code) ? describeSendError(code, getLanguage(i18next)) : i18next.t('errors.unexpected');
}
