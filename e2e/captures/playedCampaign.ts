import {
  addDrop,
  claimReward,
  completeDrop,
  createImageQuestion,
  createMember,
  fulfilRedemption,
  queryDatabase,
  type Schemas,
} from '../harness';
import { createIllustratedCampaign } from './illustratedCampaign';

const PLAYER_COUNT = 8;

function buildAnswers({ questions }: Schemas['Drop'], playerIndex: number) {
  return questions.map(({ id, options }) =>
    options?.length
      ? { questionId: id, optionId: options[playerIndex % options.length]!.id }
      : { questionId: id, value: 5 - (playerIndex % 3) },
  );
}

/** A campaign whose players have found drops over two days, answered a quiz and picked up prizes. */
export async function createPlayedCampaign() {
  const campaign = await createIllustratedCampaign();
  const collectibles = [...campaign.drops];
  const quiz = await addDrop(campaign, {
    kind: 'quiz',
    title: 'Club history',
    questions: [
      await createImageQuestion(
        campaign.organizer,
        'What did the club win in 1987?',
        ['trophy', 'medal', 'ball'],
      ),
      { type: 'stars', prompt: 'How was the Fan Zone?' },
      {
        type: 'slider',
        prompt: 'How many goals today?',
        sliderMin: 0,
        sliderMax: 5,
      },
    ],
  });

  for (let index = 0; index < PLAYER_COUNT; index++) {
    const player = await createMember(campaign);
    await completeDrop(player, quiz, { answers: buildAnswers(quiz, index) });
    for (const drop of collectibles.slice(0, 2 + index)) {
      await completeDrop(player, drop);
    }
    const { redemption } = await claimReward(player, campaign.rewards[0]!);
    if (index % 3 > 0) {
      await fulfilRedemption(campaign.organizer, redemption);
    }
  }

  // Moves one find to the day before yesterday, and spreads the rest over yesterday, most in the evening.
  await queryDatabase(
    `UPDATE completions SET completed_at = date_trunc('day', now()) - interval '4 hours' - spread.hour_count * interval '1 hour'
     FROM (SELECT completions.id, floor(power(row_number() OVER (), 2.2) / 450) + 24 * (row_number() OVER () = 1)::int AS hour_count
           FROM completions JOIN drops ON drops.id = drop_id WHERE campaign_id = $1) spread
     WHERE completions.id = spread.id`,
    [campaign.id],
  );
  return campaign;
}
