import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../api/types';

/** Explains why the server refused a completion, which may have happened hours ago. */
export function useRejectionReason(code: ErrorCode | undefined): string {
  const { t } = useTranslation(['drop', 'errors']);
  if (code === 'completion_time_invalid' || code === 'out_of_range') {
    return t(`rejected.${code}`);
  }
  return code
    ? t([`errors:code.${code}`, 'errors:unknown'])
    : t('errors:unknown');
}
