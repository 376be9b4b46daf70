import { randomUUID } from 'node:crypto';
import { offsetPosition } from '../../dev/offsetPosition';
import { createUser, readData, type Schemas, type TestUser } from './api';
import { CAMPAIGN_CENTER, type TestCampaign } from './campaigns';
import { queryDatabase } from './database';
import { selectTab } from './organizerTest';
import type { Phone } from './Phone';
import { claimReward, createMember } from './players';
import { openPrizes } from './prizes';

const GRID_COLUMN_COUNT = 20;
const GRID_SPACING_M = 100;

/** Creates a player who holds a pending code for `reward`, by default the first. */
export async function createWinner(
  campaign: TestCampaign,
  reward = campaign.rewards[0]!,
) {
  const user = await createMember(campaign, { coins: reward.cost });
  const { redemption } = await claimReward(user, reward);
  return { user, redemption, code: redemption.code };
}

export async function launchMyRedemptions(phone: Phone, user: TestUser) {
  await phone.launchApp({ user });
  await openPrizes(phone.page);
  await selectTab(phone.page, 'My redemptions');
}

export function inviteStaff({ id, organizer }: TestCampaign) {
  return readData(
    organizer.client.POST('/organizer/campaigns/{id}/staff-invitations', {
      params: { path: { id } },
    }),
  );
}

export async function createStaffMember(
  campaign: TestCampaign,
  displayName = 'Rui Costa',
) {
  const user = await createUser({ displayName });
  const { token } = await inviteStaff(campaign);
  await readData(
    user.client.POST('/staff-invitations/{token}/accept', {
      params: { path: { token } },
    }),
  );
  return user;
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

export function buildCsvFile(lines: string[]) {
  return {
    name: 'drops.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
}

/** A file of `dropCount` valid rows on a grid around the campaign's center, then `extraLines`. */
export function buildDropFile(dropCount: number, extraLines: string[] = []) {
  const lines = Array.from({ length: dropCount }, (_, index) => {
    const { lat, lng } = offsetPosition(CAMPAIGN_CENTER, {
      eastM:
        ((index % GRID_COLUMN_COUNT) - GRID_COLUMN_COUNT / 2) * GRID_SPACING_M,
      northM: Math.floor(index / GRID_COLUMN_COUNT) * GRID_SPACING_M,
    });
    return `Gate ${index + 1},${lat.toFixed(6)},${lng.toFixed(6)},15`;
  });
  return buildCsvFile([
    'Title,Latitude,Longitude,Coins',
    ...lines,
    ...extraLines,
  ]);
}
