import path from 'node:path';
import { PROJECT_DIRECTORY } from './environment';

export const TROPHY_MODEL_PATH = path.join(
  PROJECT_DIRECTORY,
  'assets/models/trophy.glb',
);

export const getPicturePath = (name: string) =>
  path.join(PROJECT_DIRECTORY, `server/dev/pictures/${name}.png`);
