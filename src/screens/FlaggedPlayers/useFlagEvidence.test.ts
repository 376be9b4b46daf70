import { renderHookWithProviders } from '../../__tests__/renderWithProviders';
import { useFlagEvidence } from './useFlagEvidence';

const FLAG = {
  id: 'flag-1',
  playerName: 'Marta Silva',
  coinBalance: 0,
  pendingRedemptionCount: 0,
  isBlocked: false,
  createdAt: '2026-06-14T18:00:00Z',
};

test.each([
  [
    { kind: 'impossible_travel', distanceM: 900, durationS: 0.2 },
    '900\u00a0m apart in 1 second,',
  ],
  [
    { kind: 'impossible_travel', distanceM: 42_000, durationS: 300 },
    '42\u00a0km apart in 5 min,',
  ],
  [{ kind: 'referral_burst', idleInviteeCount: 7 }, '7 people joined'],
] as const)('describes %j', async (evidence, expected) => {
  const { result } = await renderHookWithProviders(() =>
    useFlagEvidence({ ...FLAG, ...evidence }),
  );

  expect(result.current).toContain(expected);
});
