import { readData, uploadMedia, type Schemas, type TestUser } from './api';

/** Uploads seed pictures as options, each labelled with its name. The first is correct. */
export async function createImageQuestion(
  organizer: TestUser,
  prompt: string,
  pictureNames: string[],
): Promise<Schemas['QuestionInput']> {
  const options = await Promise.all(
    pictureNames.map(async label => {
      const filePath = `server/dev/pictures/${label}.png`;
      const { url } = await uploadMedia(organizer, 'image', filePath);
      return { imageUrl: url, label };
    }),
  );
  return { type: 'image_choice', prompt, options, correctOptionIndex: 0 };
}

/** The balance that the server holds for the user's only membership. */
export async function fetchCoinBalance(user: TestUser) {
  const { items } = await readData(user.client.GET('/me/memberships'));
  return items[0]?.coinBalance;
}

export async function uploadModel(organizer: TestUser) {
  const { url } = await uploadMedia(
    organizer,
    'model',
    'assets/models/trophy.glb',
  );
  return url;
}
