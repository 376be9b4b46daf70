import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useFormat } from '../../libs/format';

const MAX_SECOND_COUNT = 120;

/** Says in one sentence what raised a flag. */
export function useFlagEvidence({
  kind,
  distanceM = 0,
  durationS = 0,
  idleInviteeCount = 0,
}: Schemas['PlayerFlag']): string {
  const { t } = useTranslation('matchday');
  const { formatDistance, formatDuration } = useFormat();

  if (kind === 'referral_burst') {
    return t('flags.referral_burst.evidence', {
      inviteeCount: idleInviteeCount,
    });
  }
  return t('flags.impossible_travel.evidence', {
    distance: formatDistance(distanceM),
    duration:
      durationS < MAX_SECOND_COUNT
        ? t('flags.seconds', { count: Math.max(1, Math.round(durationS)) })
        : formatDuration(durationS * 1000),
  });
}
