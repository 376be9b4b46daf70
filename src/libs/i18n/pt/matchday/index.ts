import { desk } from './desk';
import { poster, report } from './documents';
import { dropImport } from './dropImport';
import { flags } from './flags';
import { overview } from './overview';
import { invitation, team } from './team';

export const matchday = {
  desk,
  dropImport,
  flags,
  invitation,
  overview,
  poster,
  report,
  team,
};
