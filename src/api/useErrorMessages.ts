import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, NetworkError } from './errors';
import type { FieldErrorCode } from './types';

/** Translates errors. A code that a newer server introduced gets a general message. */
export function useErrorMessages() {
  const { t } = useTranslation('errors');

  return useMemo(() => {
    function getFieldErrorMessage(code: FieldErrorCode): string {
      return t([`field.${code}`, 'field.invalid']);
    }

    function getErrorMessage(error: unknown): string {
      if (error instanceof NetworkError) {
        return t(error.failure === 'offline' ? 'offline' : 'unreachable');
      }
      if (error instanceof ApiError) {
        const values = error.values.join(', ');
        return t([`code.${error.code}`, 'unknown'], { values });
      }
      return t('unknown');
    }

    return { getErrorMessage, getFieldErrorMessage };
  }, [t]);
}
