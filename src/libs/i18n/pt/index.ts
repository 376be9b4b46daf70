import { account } from './account';
import { admin } from './admin';
import { common } from './common';
import { discover } from './discover';
import { drop } from './drop';
import { editors } from './editors';
import { errors } from './errors';
import { invite } from './invite';
import { join } from './join';
import { map } from './map';
import { matchday } from './matchday';
import { notifications } from './notifications';
import { organizer } from './organizer';
import { prizes } from './prizes';
import { scan } from './scan';
import { welcome } from './welcome';

export const pt = {
  account,
  admin,
  common,
  discover,
  drop,
  editors,
  errors,
  invite,
  join,
  map,
  matchday,
  notifications,
  organizer,
  prizes,
  scan,
  welcome,
};
