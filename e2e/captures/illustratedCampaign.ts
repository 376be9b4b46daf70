import {
  addReward,
  createCampaign,
  uploadMedia,
  type Schemas,
  type TestCampaign,
} from '../harness';

export async function addIllustratedReward(
  campaign: TestCampaign,
  pictureName: string,
  reward: Partial<Schemas['RewardCreation']>,
) {
  const { url } = await uploadMedia(
    campaign.organizer,
    'image',
    `server/dev/pictures/${pictureName}.png`,
  );
  return addReward(campaign, { ...reward, imageUrl: url });
}

/** A campaign with six drops and a coffee, a ball and a shirt on offer, in that order. */
export async function createIllustratedCampaign(
  options: Parameters<typeof createCampaign>[0] = {},
) {
  const campaign = await createCampaign({
    pickupInstructions: 'Fan Zone, Praça do Comércio',
    drops: Array(6).fill({}),
    rewards: [],
    ...options,
  });
  await addIllustratedReward(campaign, 'coffee', {
    title: 'Coffee',
    cost: 40,
    stock: 212,
  });
  await addIllustratedReward(campaign, 'ball', {
    title: 'Match ball',
    cost: 100,
    stock: 1,
  });
  await addIllustratedReward(campaign, 'shirt', {
    title: 'Home shirt',
    cost: 300,
    stock: 18,
  });
  return campaign;
}
