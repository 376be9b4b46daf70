/** Queries under this root are persisted, so that they are available offline. */
export const PERSISTED_ROOT = 'player';

export const queryKeys = {
  memberships: [PERSISTED_ROOT, 'memberships'],
  redemptions: [PERSISTED_ROOT, 'redemptions'],
  drops: (campaignId: string) => [PERSISTED_ROOT, 'drops', campaignId],
  rewards: (campaignId: string) => [PERSISTED_ROOT, 'rewards', campaignId],
  referral: (campaignId: string) => [PERSISTED_ROOT, 'referral', campaignId],

  authProviders: ['authProviders'],
  user: ['user'],
  staffCampaigns: ['staffCampaigns'],
  staffInvitation: (token: string) => ['staffInvitation', token],
  campaigns: ['campaigns'],
  campaignBySlug: (slug: string) => ['campaigns', slug],

  /** The prefix of all organizer data. Append the resource: `[...queryKeys.organizer, 'places', text]`. */
  organizer: ['organizer'],
  /** The prefix of one managed campaign's data: `[...queryKeys.organizerCampaign(id), 'drops']`. */
  organizerCampaign: (id: string) => ['organizer', 'campaign', id],
  admin: ['admin'],
} as const;
