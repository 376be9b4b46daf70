import { act, screen } from '@testing-library/react-native';
import type { QueuedCompletion } from '../stores/completionQueueStore';
import { advanceTimers } from '../__tests__/advanceTimers';
import { buildQueuedCompletion } from '../__tests__/buildQueuedCompletion';
import {
  buildProblem,
  failConnection,
  type MockRoutes,
} from '../__tests__/mockApi';
import { AWARD, COMPLETE_ROUTE } from '../__tests__/renderHunt';
import { renderHookWithProviders } from '../__tests__/renderWithProviders';
import { setAppState } from '../__tests__/setAppState';
import {
  computeReplayDelayMs,
  useCompletionReplay,
} from './useCompletionReplay';

const SECOND_ROUTE = 'POST /drops/drop-2/complete';
const FIRST = buildQueuedCompletion();
const SECOND = buildQueuedCompletion({ dropId: 'drop-2' });
const FIRST_PASS_MS = 1000;

async function renderReplay(
  routes: MockRoutes,
  completions: QueuedCompletion[] = [FIRST],
) {
  const view = await renderHookWithProviders(useCompletionReplay, { routes });
  const queue = view.stores.completionQueue;
  await act(() => Promise.all(completions.map(queue.getState().enqueue)));
  return { ...view, listQueue: () => queue.getState().completions };
}

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
});

it('sends the stored position and time as a queued completion', async () => {
  const { api } = await renderReplay({ [COMPLETE_ROUTE]: AWARD });

  await advanceTimers(120_000);

  const { lat, lng, accuracyM, mocked } = FIRST.fix;
  expect(api.getRequests(COMPLETE_ROUTE).map(({ body }) => body)).toEqual([
    {
      lat,
      lng,
      accuracyM,
      mocked,
      source: 'queued',
      completedAt: FIRST.completedAt,
    },
  ]);
});

it.each([
  ['a lost connection', failConnection],
  ['a 429', buildProblem(429, 'rate_limited')],
  ['a 503', buildProblem(503, 'unavailable')],
  ['a captive portal', new Response('<html></html>')],
])('keeps a completion after %s and sends it later', async (_name, failure) => {
  const { api, listQueue } = await renderReplay({ [COMPLETE_ROUTE]: failure });
  await advanceTimers(FIRST_PASS_MS);
  expect(listQueue()).toEqual([FIRST]);

  api.routes[COMPLETE_ROUTE] = AWARD;
  await advanceTimers(10_000);

  expect(listQueue()).toEqual([]);
});

it('counts a duplicate of its own unanswered request as success', async () => {
  const { listQueue } = await renderReplay({
    [COMPLETE_ROUTE]: buildProblem(409, 'already_completed', { result: AWARD }),
  });

  await advanceTimers(FIRST_PASS_MS);

  expect(listQueue()).toEqual([]);
  expect(screen.getByText('20 saved coins added')).toBeOnTheScreen();
});

it('reports a rejection and still sends the next completion', async () => {
  const { listQueue } = await renderReplay(
    {
      [COMPLETE_ROUTE]: buildProblem(422, 'completion_time_invalid'),
      [SECOND_ROUTE]: AWARD,
    },
    [FIRST, SECOND],
  );

  await advanceTimers(FIRST_PASS_MS);

  expect(listQueue()).toEqual([
    { ...FIRST, rejectionCode: 'completion_time_invalid' },
  ]);
  expect(screen.getByText('Couldn’t verify this drop')).toBeOnTheScreen();
});

it('sends the next completion when one keeps causing a 500', async () => {
  const { listQueue } = await renderReplay(
    {
      [COMPLETE_ROUTE]: buildProblem(500, 'internal_error'),
      [SECOND_ROUTE]: AWARD,
    },
    [FIRST, SECOND],
  );

  await advanceTimers(FIRST_PASS_MS);

  expect(listQueue()).toEqual([FIRST]);
});

it('never sends the completion of another user', async () => {
  const { api } = await renderReplay({ [COMPLETE_ROUTE]: AWARD }, [
    { ...FIRST, userId: 'user-2' },
  ]);

  await advanceTimers(120_000);

  expect(api.getRequests(COMPLETE_ROUTE)).toEqual([]);
});

it('backs off while the server is down', async () => {
  const { api } = await renderReplay({
    [COMPLETE_ROUTE]: buildProblem(503, 'unavailable'),
  });

  await advanceTimers(60_000);

  expect([5, 6]).toContain(api.getRequests(COMPLETE_ROUTE).length);
});

it('drops its backoff on return to the foreground', async () => {
  const { api, listQueue } = await renderReplay({
    [COMPLETE_ROUTE]: failConnection,
  });
  await advanceTimers(300_000);
  setAppState('background');
  api.routes[COMPLETE_ROUTE] = AWARD;

  setAppState('active');
  await advanceTimers(FIRST_PASS_MS);

  expect(listQueue()).toEqual([]);
});

it.each([
  [0, 0, 500],
  [0, 1, 1000],
  [3, 1, 8000],
  [2000, 1, 60_000],
])(
  'waits, before pass %d with a random value of %d, %d ms',
  (passCount, randomValue, expected) => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);

    expect(computeReplayDelayMs(passCount)).toBe(expected);
  },
);
