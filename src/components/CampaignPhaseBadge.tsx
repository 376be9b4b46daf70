import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Campaign } from '../api/types';
import { useFormat } from '../libs/format';
import { getCampaignPhase } from '../libs/rules/campaignPhase';
import { useServerTime } from '../stores/useServerTime';
import { Badge } from './Badge';

interface CampaignPhaseBadgeProps {
  campaign: Campaign;
  style?: StyleProp<ViewStyle>;
}

/** A countdown to the campaign's next phase, for display over its cover. */
export function CampaignPhaseBadge({
  campaign,
  style,
}: CampaignPhaseBadgeProps) {
  const { t } = useTranslation('discover');
  const { formatDate, formatDuration } = useFormat();
  const now = useServerTime();

  if (campaign.isDemo) {
    return (
      <Badge
        label={t('phase.demo')}
        tone="overlay"
        icon="sparkles"
        style={style}
      />
    );
  }
  const phase = getCampaignPhase(campaign, now);
  const labels = {
    draft: t('phase.draft'),
    upcoming: t('phase.upcoming', {
      duration: formatDuration(Date.parse(campaign.startsAt) - now),
    }),
    live: t('phase.live', {
      duration: formatDuration(Date.parse(campaign.endsAt) - now),
    }),
    ended: t('phase.ended', {
      date: formatDate(campaign.prizesCloseAt, campaign.timeZone),
    }),
    closed: t('phase.closed'),
  };
  return (
    <Badge
      label={labels[phase]}
      tone="overlay"
      live={phase === 'live'}
      style={style}
    />
  );
}
