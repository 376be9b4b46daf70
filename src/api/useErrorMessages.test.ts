import { buildUser } from '../__tests__/fixtures';
import { renderHookWithProviders } from '../__tests__/renderWithProviders';
import { ApiError, NetworkError } from './errors';
import type { ErrorCode, User } from './types';
import { useErrorMessages } from './useErrorMessages';

async function renderMessages(locale: User['locale'] = 'en') {
  const { result } = await renderHookWithProviders(useErrorMessages, {
    user: buildUser({ locale }),
  });
  return result.current;
}

const buildError = (code: string, values?: string[]) =>
  new ApiError({
    status: 422,
    title: '',
    detail: '',
    code: code as ErrorCode,
    values,
  });

test('quotes the values of a problem', async () => {
  const { getErrorMessage } = await renderMessages();

  expect(
    getErrorMessage(buildError('import_columns_missing', ['lat', 'lng'])),
  ).toBe('The header row is missing these columns: lat, lng.');
});

test.each([
  [new NetworkError('offline'), 'You’re offline.'],
  [new NetworkError('timeout'), 'We can’t reach Perambo.'],
  [buildError('code_of_a_newer_server'), 'Something went wrong.'],
  [new TypeError('technical detail'), 'Something went wrong.'],
])('explains %s', async (error, expected) => {
  const { getErrorMessage } = await renderMessages();

  expect(getErrorMessage(error)).toContain(expected);
});

test('translates a field error', async () => {
  const { getFieldErrorMessage } = await renderMessages('pt');

  expect(getFieldErrorMessage('outside_area')).toBe(
    'O drop deve estar dentro da área da campanha',
  );
});
