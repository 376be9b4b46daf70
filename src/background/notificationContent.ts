import type { TFunction } from 'i18next';
import type {
  LiveEvent,
  Membership,
  NotificationSettings,
  Redemption,
} from '../api/types';
import { DAY_MS, HOUR_MS } from '../libs/units';
import type { PushMessage, Reminder } from '../services/push.service';

const EXPIRY_LEAD_TIMES_MS = { day: DAY_MS, hour: HOUR_MS };

interface NotificationContext {
  t: TFunction<'notifications'>;
  settings: NotificationSettings;
  memberships: Membership[];
  redemptions: Redemption[];
}

/** The notification for a live event, or null if it has none or the settings forbid it. */
export function buildEventMessage(
  { reason, campaignId, redemptionId }: LiveEvent,
  { t, settings, memberships, redemptions }: NotificationContext,
): PushMessage | null {
  if (reason === 'friend_joined') {
    const membership = memberships.find(item => item.campaignId === campaignId);
    if (!settings.friendJoined || !membership) {
      return null;
    }
    return {
      id: `friend-joined-${membership.campaignId}`,
      title: t('friendJoined.title'),
      body: t('friendJoined.body', { campaign: membership.campaign.name }),
      data: { campaignId: membership.campaignId },
    };
  }

  const redemption = redemptions.find(({ id }) => id === redemptionId);
  const isPrizeUpdate = reason === 'fulfilled' || reason === 'refunded';
  if (!isPrizeUpdate || !settings.prizeUpdates || !redemption) {
    return null;
  }
  return {
    id: `redemption-${redemption.id}`,
    title: t(`${reason}.title`),
    body: t(`${reason}.body`, { prize: redemption.title }),
    data: { redemptionId: redemption.id },
  };
}

function buildStartReminder(
  { campaign }: Membership,
  t: NotificationContext['t'],
): Reminder {
  return {
    id: `campaign-start-${campaign.id}`,
    title: t('campaignStart.title', { campaign: campaign.name }),
    body: t('campaignStart.body'),
    data: { campaignId: campaign.id },
    timestamp: Date.parse(campaign.startsAt),
  };
}

function buildExpiryReminders(
  redemption: Redemption,
  t: NotificationContext['t'],
): Reminder[] {
  return (['day', 'hour'] as const).map(leadTime => ({
    id: `prize-expiry-${leadTime}-${redemption.id}`,
    title: t(`prizeExpiry.${leadTime}Title`),
    body: t('prizeExpiry.body', { prize: redemption.title }),
    data: { redemptionId: redemption.id },
    timestamp:
      Date.parse(redemption.expiresAt) - EXPIRY_LEAD_TIMES_MS[leadTime],
  }));
}

/** The reminders after `serverTime`. Their timestamps are server times. */
export function buildReminders(
  { t, settings, memberships, redemptions }: NotificationContext,
  serverTime: number,
): Reminder[] {
  if (!settings.reminders) {
    return [];
  }
  return [
    ...memberships
      .filter(({ campaign }) => campaign.status === 'live')
      .map(membership => buildStartReminder(membership, t)),
    ...redemptions
      .filter(({ status }) => status === 'pending')
      .flatMap(redemption => buildExpiryReminders(redemption, t)),
  ].filter(({ timestamp }) => timestamp > serverTime);
}
