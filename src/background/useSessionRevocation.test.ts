import { act } from '@testing-library/react-native';
import { useSignOut } from '../api/signIn';
import { restoreStores } from '../stores/stores';
import { buildProblem, failConnection } from '../__tests__/mockApi';
import {
  renderHookWithProviders,
  type EnvironmentOptions,
} from '../__tests__/renderWithProviders';
import { useSessionRevocation } from './useSessionRevocation';

const SIGN_OUT = 'POST /auth/sign-out';

function useSignOutWithRevocation() {
  useSessionRevocation();
  return useSignOut();
}

async function signOut(options: EnvironmentOptions) {
  const view = await renderHookWithProviders(useSignOutWithRevocation, options);
  await act(async () => view.result.current());
  return view;
}

test('an offline sign-out is sent with its token after reconnecting', async () => {
  const { api, device } = await signOut({
    device: { isOnline: false },
    routes: { [SIGN_OUT]: {} },
  });

  await act(async () => device.update({ isOnline: true }));

  expect(
    api
      .getRequests(SIGN_OUT)
      .map(({ headers }) => headers.get('Authorization')),
  ).toEqual(['Bearer session-token']);
});

test.each([
  ['keeps the token after no answer', failConnection, ['session-token']],
  ['erases a revoked token', {}, []],
  ['erases a refused token', buildProblem(401, 'unauthenticated'), []],
])('secure storage %s', async (_, response, expected) => {
  const { services } = await signOut({ routes: { [SIGN_OUT]: response } });

  const { session } = await restoreStores(services);

  expect(session.getState().unrevokedTokens).toEqual(expected);
});
