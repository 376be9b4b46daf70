import type { Drop } from '../../api/types';
import { isQueueableKind } from '../../libs/rules/dropKinds';
import type { MapPinState } from '../../services/map.service';
import type { LocationStatus } from '../../services/useLocation';

/** A reason why no drop of the campaign can be played. */
export type HuntObstacle =
  | 'playerBlocked'
  | 'ended'
  | 'upcoming'
  | 'mocked'
  | Exclude<LocationStatus, 'improving' | 'ready'>;

export type DropStatus =
  | HuntObstacle
  | 'done'
  | 'queued'
  | 'improving'
  | 'outOfRange'
  | 'needsConnection'
  | 'inRange';

interface PlayConditions {
  obstacle: HuntObstacle | null;
  isLocationReady: boolean;
  isOnline: boolean;
  queuedDropIds: ReadonlySet<string>;
  inRangeDropIds: Pick<ReadonlySet<string>, 'has'>;
}

/** Only `inRange` enables Play. */
export function getDropStatus(
  drop: Drop,
  conditions: PlayConditions,
): DropStatus {
  if (drop.completed) {
    return 'done';
  }
  if (conditions.queuedDropIds.has(drop.id)) {
    return 'queued';
  }
  if (conditions.obstacle) {
    return conditions.obstacle;
  }
  if (!conditions.inRangeDropIds.has(drop.id)) {
    return conditions.isLocationReady ? 'outOfRange' : 'improving';
  }
  return !conditions.isOnline && !isQueueableKind(drop.kind)
    ? 'needsConnection'
    : 'inRange';
}

export function getPinState(status: DropStatus): MapPinState {
  if (status === 'done' || status === 'queued') {
    return 'done';
  }
  return status === 'inRange' || status === 'needsConnection'
    ? 'inRange'
    : 'outOfRange';
}
