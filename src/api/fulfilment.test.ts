import { act } from '@testing-library/react-native';
import { buildFulfilledRedemption } from '../__tests__/buildFulfilledRedemption';
import { buildProblem, failConnection } from '../__tests__/mockApi';
import {
  renderHookWithProviders,
  type EnvironmentOptions,
} from '../__tests__/renderWithProviders';
import { useFulfilMutation, useUndoFulfilmentMutation } from './fulfilment';
import type { Redemption } from './types';

const CODE = '7KQ4M2XD';
const FULFIL = `POST /redemptions/${CODE}/fulfil`;
const REFUSAL = { code: 'already_fulfilled' };

const buildDuplicate = (result: Redemption) =>
  buildProblem(409, 'already_fulfilled', { result });

async function renderFulfilment(options: EnvironmentOptions = {}) {
  const view = await renderHookWithProviders(useFulfilMutation, options);
  /** Resolves with the redemption or the error. */
  function sendAttempt(response: object) {
    view.api.routes[FULFIL] = response;
    return act(() =>
      view.result.current.mutateAsync(CODE).catch(error => error),
    );
  }
  return { ...view, sendAttempt };
}

test('a retry succeeds if the unanswered attempt fulfilled the code', async () => {
  const { sendAttempt } = await renderFulfilment();
  await sendAttempt(failConnection);
  const expected = buildFulfilledRedemption();

  expect(await sendAttempt(buildDuplicate(expected))).toEqual(expected);
});

test('an unanswered attempt is remembered after a restart', async () => {
  const firstRun = await renderFulfilment();
  await firstRun.sendAttempt(failConnection);
  firstRun.unmount();
  const { storage } = firstRun.services;
  const { sendAttempt } = await renderFulfilment({ services: { storage } });
  const expected = buildFulfilledRedemption();

  expect(await sendAttempt(buildDuplicate(expected))).toEqual(expected);
});

test('a retry is refused if another user fulfilled the code', async () => {
  const { sendAttempt } = await renderFulfilment();
  await sendAttempt(failConnection);
  const redemption = buildFulfilledRedemption({ fulfilledById: 'user-2' });

  expect(await sendAttempt(buildDuplicate(redemption))).toMatchObject(REFUSAL);
});

test('a retry is refused if the code was fulfilled before the attempt', async () => {
  const { sendAttempt } = await renderFulfilment();
  await sendAttempt(failConnection);
  const redemption = buildFulfilledRedemption({ ageMs: 60_000 });

  expect(await sendAttempt(buildDuplicate(redemption))).toMatchObject(REFUSAL);
});

test('a repeat of an answered attempt is refused', async () => {
  const { sendAttempt } = await renderFulfilment();
  const redemption = buildFulfilledRedemption();
  await sendAttempt(redemption);

  expect(await sendAttempt(buildDuplicate(redemption))).toMatchObject(REFUSAL);
});

test('only the first retry after a lost response succeeds', async () => {
  const { sendAttempt } = await renderFulfilment();
  await sendAttempt(failConnection);
  const duplicate = buildDuplicate(buildFulfilledRedemption());
  await sendAttempt(duplicate);

  expect(await sendAttempt(duplicate)).toMatchObject(REFUSAL);
});

test('an attempt made offline does not count as sent', async () => {
  const { sendAttempt, device } = await renderFulfilment();
  await act(async () => device.update({ isOnline: false }));
  await sendAttempt(failConnection);
  await act(async () => device.update({ isOnline: true }));

  expect(
    await sendAttempt(buildDuplicate(buildFulfilledRedemption())),
  ).toMatchObject(REFUSAL);
});

test('undoing a code that is already pending again succeeds', async () => {
  const { result } = await renderHookWithProviders(useUndoFulfilmentMutation, {
    routes: {
      [`POST /redemptions/${CODE}/undo`]: buildProblem(422, 'not_fulfilled'),
    },
  });

  await act(() =>
    expect(result.current.mutateAsync(CODE)).resolves.toBeUndefined(),
  );
});
