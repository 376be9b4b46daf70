import { DEFAULT_POSITION } from '../../dev/fakes/deviceState';
import { offsetPosition } from '../../dev/offsetPosition';
import { DAY_MS } from '../../src/libs/units';
import {
  createUniqueId,
  createUser,
  readData,
  uploadMedia,
  type Schemas,
  type TestUser,
} from './api';

const DROP_SPACING_M = 150;
const DROP_COLUMN_COUNT = 3;

/** The center of every test campaign, and the phone's initial position. */
export const CAMPAIGN_CENTER = DEFAULT_POSITION;

export type TestCampaign = Schemas['Campaign'] & {
  organizer: TestUser;
  drops: Schemas['Drop'][];
  rewards: Schemas['Reward'][];
};

interface CampaignOptions extends Partial<Schemas['CampaignCreation']> {
  organizer?: TestUser;
  drops?: Partial<Schemas['DropCreation']>[];
  rewards?: Partial<Schemas['RewardCreation']>[];
  isDraft?: boolean;
}

export const getTimeInDays = (dayCount: number) =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString();

/** By default a 20-coin collectible. The first is at the center, the next on a 150 m grid. */
export async function addDrop(
  campaign: TestCampaign,
  overrides: Partial<Schemas['DropCreation']> = {},
) {
  const index = campaign.drops.length;
  const position = offsetPosition(CAMPAIGN_CENTER, {
    eastM: (index % DROP_COLUMN_COUNT) * DROP_SPACING_M,
    northM: Math.floor(index / DROP_COLUMN_COUNT) * DROP_SPACING_M,
  });
  const drop = await readData(
    campaign.organizer.client.POST('/organizer/campaigns/{id}/drops', {
      params: { path: { id: campaign.id } },
      body: {
        kind: 'collectible',
        title: `Golden boot ${index + 1}`,
        coins: 20,
        ...position,
        ...overrides,
      },
    }),
  );
  campaign.drops.push(drop);
  return drop;
}

/** By default ten trophies at 100 coins each. */
export async function addReward(
  campaign: TestCampaign,
  overrides: Partial<Schemas['RewardCreation']> = {},
) {
  const { organizer } = campaign;
  const imageUrl =
    overrides.imageUrl ??
    (await uploadMedia(organizer, 'image', 'assets/models/trophy.png')).url;
  const reward = await readData(
    organizer.client.POST('/organizer/campaigns/{id}/rewards', {
      params: { path: { id: campaign.id } },
      body: {
        title: 'Replica trophy',
        cost: 100,
        stock: 10,
        expiresAt: getTimeInDays(14),
        imageUrl,
        ...overrides,
      },
    }),
  );
  campaign.rewards.push(reward);
  return reward;
}

/** By default a published campaign in Lisbon, under way, with one drop and one reward. */
export async function createCampaign(
  options: CampaignOptions = {},
): Promise<TestCampaign> {
  const {
    drops = [{}],
    rewards = [{}],
    isDraft,
    organizer: owner,
    ...overrides
  } = options;
  const organizer =
    owner ??
    (await createUser({ role: 'organizer', displayName: 'Tiago Ramos' }));
  const draft = await readData(
    organizer.client.POST('/organizer/campaigns', {
      body: {
        name: 'Rossio Derby Day',
        description: 'Find the drops hidden around the square before kick-off.',
        organizerName: 'Clube Atlético do Tejo',
        organizerType: 'federation',
        slug: `derby-${createUniqueId()}`,
        startsAt: getTimeInDays(-1),
        endsAt: getTimeInDays(10),
        timeZone: 'Europe/Lisbon',
        centerLat: CAMPAIGN_CENTER.lat,
        centerLng: CAMPAIGN_CENTER.lng,
        radiusKm: 2,
        ...overrides,
      },
    }),
  );
  const campaign: TestCampaign = {
    ...draft,
    organizer,
    drops: [],
    rewards: [],
  };
  for (const drop of drops) {
    await addDrop(campaign, drop);
  }
  for (const reward of rewards) {
    await addReward(campaign, reward);
  }
  if (isDraft) {
    return campaign;
  }
  const published = await readData(
    organizer.client.POST('/organizer/campaigns/{id}/publish', {
      params: { path: { id: campaign.id } },
    }),
  );
  return { ...campaign, ...published };
}

export function endCampaign({ id, organizer }: TestCampaign) {
  return readData(
    organizer.client.POST('/organizer/campaigns/{id}/end', {
      params: { path: { id } },
    }),
  );
}
