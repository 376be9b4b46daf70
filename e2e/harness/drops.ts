import { readData, uploadMedia, type Schemas, type TestUser } from './api';
import { getPicturePath, TROPHY_MODEL_PATH } from './assets';

/** Uploads seed pictures as options, each labelled with its name. The first is correct. */
export async function createImageQuestion(
  organizer: TestUser,
  prompt: string,
  pictureNames: string[],
): Promise<Schemas['QuestionInput']> {
  const options = await Promise.all(
    pictureNames.map(async label => {
      const { url } = await uploadMedia(
        organizer,
        'image',
        getPicturePath(label),
      );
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
  const { url } = await uploadMedia(organizer, 'model', TROPHY_MODEL_PATH);
  return url;
}
