import type {
  Campaign,
  Drop,
  Membership,
  Redemption,
  Reward,
  User,
} from '../api/types';

const PAST = '2020-01-01T00:00:00Z';
const FUTURE = '2099-01-01T00:00:00Z';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'ana@example.com',
    displayName: 'Ana',
    locale: 'en',
    theme: 'dark',
    role: 'player',
    notifications: { friendJoined: true, prizeUpdates: true, reminders: true },
    createdAt: PAST,
    ...overrides,
  };
}

export function buildCampaign(overrides: Partial<Campaign> = {}): Campaign {
  return {
    id: 'campaign-1',
    ownerId: 'organizer-1',
    slug: 'baixa',
    url: 'https://perambo.test/c/baixa',
    name: 'Baixa Match Day',
    description: 'Twelve drops between Rossio and the river.',
    organizerName: 'Tejo Football Federation',
    organizerType: 'federation',
    timeZone: 'Europe/Lisbon',
    startsAt: PAST,
    endsAt: FUTURE,
    prizesCloseAt: FUTURE,
    centerLat: 38.7137,
    centerLng: -9.1379,
    radiusKm: 2,
    status: 'live',
    isDemo: false,
    dropCount: 1,
    totalCoins: 20,
    createdAt: PAST,
    ...overrides,
  };
}

export function buildMembership(
  overrides: Partial<Membership> = {},
): Membership {
  const campaign = overrides.campaign ?? buildCampaign();
  return {
    id: 'membership-1',
    userId: 'user-1',
    campaignId: campaign.id,
    campaign,
    joinedAt: PAST,
    coinBalance: 0,
    completedDropCount: 0,
    dropCount: campaign.dropCount,
    referralCount: 0,
    isBlocked: false,
    ...overrides,
  };
}

export function buildDrop(overrides: Partial<Drop> = {}): Drop {
  return {
    id: 'drop-1',
    campaignId: 'campaign-1',
    kind: 'collectible',
    title: 'Golden boot',
    lat: 38.7137,
    lng: -9.1379,
    radiusM: 40,
    coins: 20,
    active: true,
    completed: false,
    questions: [],
    ...overrides,
  };
}

export function buildReward(overrides: Partial<Reward> = {}): Reward {
  return {
    id: 'reward-1',
    campaignId: 'campaign-1',
    title: 'Match ball',
    imageUrl: 'https://api.perambo.test/media/ball.png',
    cost: 100,
    stock: 10,
    claimed: 0,
    expiresAt: FUTURE,
    perPlayerLimit: 0,
    isSymbolic: false,
    ...overrides,
  };
}

export function buildRedemption(
  overrides: Partial<Redemption> = {},
): Redemption {
  const { id: rewardId, campaignId, title, imageUrl, cost } = buildReward();
  return {
    id: 'redemption-1',
    rewardId,
    campaignId,
    campaignName: 'Baixa Match Day',
    timeZone: 'Europe/Lisbon',
    code: '7KQ4M2XD',
    status: 'pending',
    title,
    imageUrl,
    cost,
    createdAt: PAST,
    expiresAt: FUTURE,
    ...overrides,
  };
}
