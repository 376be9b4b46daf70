import { useMemo } from 'react';
import type { Drop, Membership } from '../../api/types';
import { useIsOnline } from '../../api/useIsOnline';
import { computeDistanceM, sortByDistance } from '../../libs/geo/distance';
import {
  getCampaignPhase,
  hasCampaignEnded,
} from '../../libs/rules/campaignPhase';
import { useLocation, type DeviceLocation } from '../../services/useLocation';
import { useCompletionQueue } from '../../stores/useCompletionQueue';
import { useServerTime } from '../../stores/useServerTime';
import { getDropStatus, type HuntObstacle } from './dropStatus';
import { useRangeHolds } from './useRangeHolds';

const CLOCK_INTERVAL_MS = 5000;
const FAR_DISTANCE_M = 1000;

function findObstacle(
  { campaign, isBlocked }: Membership,
  { status, fix }: DeviceLocation,
  now: number,
): HuntObstacle | null {
  if (isBlocked) {
    return 'playerBlocked';
  }
  if (hasCampaignEnded(campaign, now)) {
    return 'ended';
  }
  if (getCampaignPhase(campaign, now) === 'upcoming') {
    return 'upcoming';
  }
  if (status !== 'ready' && status !== 'improving') {
    return status;
  }
  return fix?.mocked && !campaign.isDemo ? 'mocked' : null;
}

/** Combines the campaign, the queue, the clock and the GPS into the state of a hunt. */
export function useHunt(membership: Membership, drops: Drop[]) {
  const { campaign } = membership;
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const isOnline = useIsOnline();
  const { pending } = useCompletionQueue(campaign.id);

  const queuedDropIds = useMemo(
    () => new Set(pending.map(({ dropId }) => dropId)),
    [pending],
  );
  const remainingDrops = useMemo(
    () =>
      drops.filter(({ id, completed }) => !completed && !queuedDropIds.has(id)),
    [drops, queuedDropIds],
  );

  const location = useLocation(!hasCampaignEnded(campaign, now));
  const { fix } = location;
  const holds = useRangeHolds(remainingDrops, fix);
  const obstacle = findObstacle(membership, location, now);

  const nearestDrops = useMemo(
    () => (fix ? sortByDistance(remainingDrops, fix) : []),
    [remainingDrops, fix],
  );
  const [nearestDrop] = nearestDrops;

  const getStatus = (drop: Drop) =>
    getDropStatus(drop, {
      obstacle,
      isLocationReady: location.status === 'ready',
      isOnline,
      queuedDropIds,
      inRangeDropIds: holds,
    });

  return {
    campaign,
    drops,
    now,
    location,
    obstacle,
    foundCount: drops.length - remainingDrops.length,
    /** The unfinished drops, nearest first. Empty without a fix. */
    nearestDrops,
    /** The drop to walk to: a playable one if there is any, or else the nearest. */
    nextDrop:
      nearestDrops.find(drop => getStatus(drop) === 'inRange') ?? nearestDrop,
    isFar: Boolean(
      fix && nearestDrop && computeDistanceM(fix, nearestDrop) > FAR_DISTANCE_M,
    ),
    getStatus,
    getInRangeFix: (drop: Drop) => holds.get(drop.id)?.fix,
  };
}

export type Hunt = ReturnType<typeof useHunt>;
