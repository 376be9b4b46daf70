import { randomUUID } from 'node:crypto';
import { createUser, readData, type Schemas, type TestUser } from './api';
import { addDrop, CAMPAIGN_CENTER, type TestCampaign } from './campaigns';
import { queryDatabase } from './database';

export function joinCampaign(
  user: TestUser,
  campaign: Schemas['Campaign'],
  body: Schemas['JoinRequest'] = {},
) {
  return readData(
    user.client.POST('/campaigns/{id}/join', {
      params: { path: { id: campaign.id } },
      body,
    }),
  );
}

/** Completes `drop` from its own position. */
export function completeDrop(
  user: TestUser,
  { id, lat, lng }: Schemas['Drop'],
  overrides: Partial<Schemas['CompletionRequest']> = {},
) {
  return readData(
    user.client.POST('/drops/{id}/complete', {
      params: { path: { id } },
      body: { lat, lng, accuracyM: 10, source: 'online', ...overrides },
    }),
  );
}

/** Pays a member up to 1000 coins through an extra drop, which is then deactivated. */
async function earnCoins(
  user: TestUser,
  campaign: TestCampaign,
  coins: number,
) {
  const drop = await addDrop(
    { ...campaign, drops: [] },
    { ...CAMPAIGN_CENTER, title: 'Bonus', coins },
  );
  await completeDrop(user, drop);
  await readData(
    campaign.organizer.client.PATCH('/organizer/drops/{id}', {
      params: { path: { id: drop.id } },
      body: { active: false },
    }),
  );
}

/** Creates a player who has joined `campaign` and holds `coins`. */
export async function createMember(campaign: TestCampaign, { coins = 0 } = {}) {
  const user = await createUser();
  await joinCampaign(user, campaign);
  if (coins > 0) {
    await earnCoins(user, campaign, coins);
  }
  return user;
}

export function claimReward(user: TestUser, { id }: Schemas['Reward']) {
  return readData(
    user.client.POST('/rewards/{id}/claim', {
      params: { path: { id }, header: { 'Idempotency-Key': randomUUID() } },
    }),
  );
}

/** Stores the flag that the server's scan would raise up to a minute later. */
export async function flagPlayer(
  user: TestUser,
  campaign: TestCampaign,
  kind: Schemas['PlayerFlagKind'] = 'impossible_travel',
) {
  await queryDatabase(
    `INSERT INTO player_flags (id, membership_id, kind, distance_m, duration_s, idle_invitee_count, created_at)
     SELECT $1, id, $2, 1800, 12, 7, now() FROM memberships WHERE user_id = $3 AND campaign_id = $4`,
    [randomUUID(), kind, user.id, campaign.id],
  );
}
