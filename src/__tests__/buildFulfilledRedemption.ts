import type { Redemption } from '../api/types';
import { buildRedemption, buildUser } from './fixtures';

const UNDO_WINDOW_MS = 120_000;

/** A redemption as the prize desk receives it, fulfilled `ageMs` ago, by default by the test's user. */
export function buildFulfilledRedemption({
  ageMs = 0,
  fulfilledById = buildUser().id,
} = {}): Redemption {
  const time = Date.now() - ageMs;
  return buildRedemption({
    status: 'fulfilled',
    fulfilledAt: new Date(time).toISOString(),
    desk: {
      playerName: 'Marta Silva',
      isPlayerFlagged: false,
      fulfilledById,
      fulfilledByName: 'Rui Costa',
      undoableUntil: new Date(time + UNDO_WINDOW_MS).toISOString(),
    },
  });
}
