import { fireEvent, screen } from '@testing-library/react-native';
import { NetworkError } from '../api/errors';
import { renderWithProviders } from '../__tests__/renderWithProviders';
import { QueryState } from './QueryState';
import { Text } from './Text';

async function renderState(
  state: { data?: string; error?: Error },
  isOnline = true,
) {
  const query = {
    data: undefined,
    error: null,
    isFetching: false,
    refetch: jest.fn(),
    ...state,
  };
  await renderWithProviders(
    <QueryState query={query}>{data => <Text>{data}</Text>}</QueryState>,
    { device: { isOnline } },
  );
  return query;
}

test('shows a skeleton while loading', async () => {
  await renderState({});

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('offers Retry after a failure', async () => {
  const query = await renderState({ error: new NetworkError('timeout') });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('blames the connection while offline', async () => {
  await renderState({ error: new NetworkError('offline') }, false);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test.each([
  [false, 'You’re offline. Showing saved data.'],
  [true, 'Couldn’t refresh. Showing saved data.'],
])(
  'keeps cached data under a notice when isOnline is %s',
  async (isOnline, expected) => {
    await renderState(
      { data: 'Baixa', error: new NetworkError('unreachable') },
      isOnline,
    );

    expect(screen.getByText('Baixa')).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
