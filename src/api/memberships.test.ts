import { useQueryClient } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { buildCampaign, buildMembership } from '../__tests__/fixtures';
import type { RecordedRequest } from '../__tests__/mockApi';
import { renderHookWithProviders } from '../__tests__/renderWithProviders';
import {
  useMembershipQuery,
  useMembershipsQuery,
  writeCoinBalance,
} from './memberships';

const first = buildMembership({ coinBalance: 10 });
const second = buildMembership({ campaign: buildCampaign({ id: 'other' }) });

async function renderMemberships() {
  const view = await renderHookWithProviders(
    () => ({ ...useMembershipsQuery(), queryClient: useQueryClient() }),
    {
      routes: {
        'GET /me/memberships': ({ query }: RecordedRequest) =>
          query.cursor
            ? { items: [second] }
            : { items: [first], nextCursor: 'page-2' },
      },
    },
  );
  await waitFor(() => expect(view.result.current.isSuccess).toBe(true));
  return view;
}

test('loads every page', async () => {
  const { result } = await renderMemberships();

  expect(result.current.data).toEqual([first, second]);
});

test('selects null for a campaign that is not joined', async () => {
  const { result } = await renderHookWithProviders(
    () => useMembershipQuery('unknown').data,
    { routes: { 'GET /me/memberships': { items: [first] } } },
  );

  await waitFor(() => expect(result.current).toBeNull());
});

test('writes a balance to its campaign only', async () => {
  const { result } = await renderMemberships();

  act(() => writeCoinBalance(result.current.queryClient, first.campaignId, 30));

  await waitFor(() =>
    expect(result.current.data).toEqual([
      { ...first, coinBalance: 30 },
      second,
    ]),
  );
});

test('discards a response that was requested before the balance changed', async () => {
  const { result, api } = await renderMemberships();
  let sendOutdatedResponse = (_body: object) => {};
  api.routes['GET /me/memberships'] = () =>
    new Promise(resolve => (sendOutdatedResponse = resolve));
  void result.current.refetch();
  await waitFor(() =>
    expect(api.getRequests('GET /me/memberships')).toHaveLength(3),
  );
  api.routes['GET /me/memberships'] = {
    items: [{ ...first, coinBalance: 30 }],
  };

  act(() => writeCoinBalance(result.current.queryClient, first.campaignId, 30));
  sendOutdatedResponse({ items: [first] });

  await waitFor(() =>
    expect(result.current.data).toEqual([{ ...first, coinBalance: 30 }]),
  );
});
