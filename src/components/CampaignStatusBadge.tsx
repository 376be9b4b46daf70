import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Campaign } from '../api/types';
import { useFormat } from '../libs/format';
import { getCampaignPhase } from '../libs/rules/campaignPhase';
import { useServerTime } from '../stores/useServerTime';
import { Badge, type BadgeTone } from './Badge';

interface CampaignStatusBadgeProps {
  campaign: Campaign;
  tone?: BadgeTone;
  style?: StyleProp<ViewStyle>;
}

/** A campaign's status as its organizer sees it, with the next or last date that matters. */
export function CampaignStatusBadge({
  campaign,
  ...badgeProps
}: CampaignStatusBadgeProps) {
  const { t } = useTranslation('organizer');
  const { formatDateTime } = useFormat();
  const phase = getCampaignPhase(campaign, useServerTime());
  const date = formatDateTime(
    phase === 'upcoming'
      ? campaign.startsAt
      : (campaign.endedAt ?? campaign.endsAt),
    campaign.timeZone,
  );
  const labelKey = phase === 'closed' ? 'ended' : phase;

  return (
    <Badge
      {...badgeProps}
      live={phase === 'live'}
      label={t(`phase.${campaign.isDemo ? 'demo' : labelKey}`, { date })}
    />
  );
}
