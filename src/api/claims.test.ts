import { act } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { buildRedemption, buildReward, buildUser } from '../__tests__/fixtures';
import { buildProblem, failConnection } from '../__tests__/mockApi';
import {
  renderHookWithProviders,
  type EnvironmentOptions,
} from '../__tests__/renderWithProviders';
import { useClaimMutation } from './claims';

const CLAIM = 'POST /rewards/reward-1/claim';
const claimResult = { redemption: buildRedemption(), coinBalance: 50 };

async function renderClaim(options: EnvironmentOptions) {
  const view = await renderHookWithProviders(
    () => useClaimMutation(buildReward()),
    options,
  );
  const sendClaim = () =>
    act(() => view.result.current.mutateAsync().catch(error => error));
  const getSentKeys = () =>
    view.api
      .getRequests(CLAIM)
      .map(request => request.headers.get('Idempotency-Key'));
  return { ...view, sendClaim, getSentKeys };
}

test('a retry after a lost response repeats the key', async () => {
  const { sendClaim, getSentKeys } = await renderClaim({
    routes: { [CLAIM]: failConnection },
  });
  await sendClaim();
  await sendClaim();
  const [firstKey, secondKey] = getSentKeys();
  expect(secondKey).toBe(firstKey);
});

test('the key of an unanswered claim survives a restart', async () => {
  const routes = { [CLAIM]: failConnection };
  const firstRun = await renderClaim({ routes });
  await firstRun.sendClaim();
  firstRun.unmount();

  const { storage } = firstRun.services;
  const secondRun = await renderClaim({ routes, services: { storage } });
  await secondRun.sendClaim();
  expect(secondRun.getSentKeys()).toEqual(firstRun.getSentKeys());
});

test('a claim after a successful one has a new key', async () => {
  const { sendClaim, getSentKeys } = await renderClaim({
    routes: { [CLAIM]: claimResult },
  });
  await sendClaim();
  await sendClaim();
  expect(new Set(getSentKeys()).size).toBe(2);
});

test('a duplicate of a pending claim resolves with the original code', async () => {
  const { sendClaim } = await renderClaim({
    routes: {
      [CLAIM]: buildProblem(409, 'already_claimed', { result: claimResult }),
    },
  });
  expect(await sendClaim()).toEqual(claimResult);
});

test('a duplicate of a used code claims another unit', async () => {
  const redemption = buildRedemption({ id: 'used', status: 'fulfilled' });
  const responses = [
    buildProblem(409, 'already_claimed', {
      result: { redemption, coinBalance: 150 },
    }),
    claimResult,
  ];
  const { sendClaim } = await renderClaim({
    routes: { [CLAIM]: () => responses.shift() },
  });
  expect(await sendClaim()).toEqual(claimResult);
});

test('a double tap sends one claim', async () => {
  const { result, getSentKeys } = await renderClaim({
    routes: { [CLAIM]: claimResult },
  });
  const { mutateAsync } = result.current;
  await act(() => Promise.all([mutateAsync(), mutateAsync()]));
  expect(getSentKeys()).toHaveLength(1);
});

test.each([
  ['a claim by another user', buildUser({ id: 'user-2' }), claimResult],
  ['a 401', buildUser(), buildProblem(401, 'unauthenticated')],
])('the key of an unanswered claim survives %s', async (_, user, response) => {
  const storage = createMemoryStorage();
  async function launchAndClaim(options: EnvironmentOptions) {
    const run = await renderClaim({ ...options, services: { storage } });
    jest
      .spyOn(run.stores.session.getState(), 'expireSession')
      .mockReturnValue();
    await run.sendClaim();
    run.unmount();
    return run.getSentKeys();
  }

  const expected = await launchAndClaim({
    routes: { [CLAIM]: failConnection },
  });
  await launchAndClaim({ user, routes: { [CLAIM]: response } });

  expect(await launchAndClaim({ routes: { [CLAIM]: claimResult } })).toEqual(
    expected,
  );
});
