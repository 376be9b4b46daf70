import { buildFix } from '../libs/geo/__tests__/fixes';
import type { QueuedCompletion } from '../stores/completionQueueStore';

export function buildQueuedCompletion(
  overrides: Partial<QueuedCompletion> = {},
): QueuedCompletion {
  return {
    userId: 'user-1',
    dropId: 'drop-1',
    campaignId: 'campaign-1',
    title: 'Golden boot',
    coins: 20,
    fix: buildFix(0),
    completedAt: '2026-06-12T18:00:00.000Z',
    ...overrides,
  };
}
