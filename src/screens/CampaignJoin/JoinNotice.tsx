import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useFormat } from '../../libs/format';
import {
  getCampaignPhase,
  hasCampaignEnded,
} from '../../libs/rules/campaignPhase';
import { useServerTime } from '../../stores/useServerTime';
import type { JoinContext } from './joinContext';

/** Explains the one circumstance that matters most to this visit, if there is any. */
export function JoinNotice({ campaign, isMember, referralToken }: JoinContext) {
  const { t } = useTranslation('join');
  const { formatDateTime } = useFormat();
  const now = useServerTime();
  const phase = getCampaignPhase(campaign, now);

  if (hasCampaignEnded(campaign, now)) {
    return <Banner icon="flag" message={t('ended')} />;
  }
  if (phase === 'draft') {
    return <Banner icon="eye-off" message={t('draft')} />;
  }
  if (isMember) {
    return <Banner tone="success" message={t('alreadyJoined')} />;
  }
  if (phase === 'upcoming') {
    const dateTime = formatDateTime(campaign.startsAt, campaign.timeZone);
    return (
      <Banner tone="accent" icon="time" message={t('upcoming', { dateTime })} />
    );
  }
  if (referralToken) {
    return <Banner tone="accent" icon="people" message={t('invited')} />;
  }
  return null;
}
