import { onlineManager } from '@tanstack/react-query';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { DownloadStatusError } from '../services/files.service';
import {
  buildProblem,
  failConnection,
  mockApi,
  type MockRoutes,
  type RecordedRequest,
} from '../__tests__/mockApi';
import { createApiClient, readBody } from './client';
import {
  getDuplicateResult,
  isRetryableError,
  RequestAbortedError,
} from './errors';
import { REQUEST_TIMEOUT_MS } from './fetchWithTimeout';

function createSubject(routes: MockRoutes = {}) {
  const device = createFakeDevice();
  const options = {
    services: createFakeServices(device),
    token: 'secret',
    onUnauthenticated: jest.fn(),
    onServerDate: jest.fn(),
  };
  const api = createApiClient(options);
  const getError = () => readBody(api.GET('/me')).catch(error => error);
  return { ...options, ...mockApi(routes), device, api, getError };
}

function mockHangingFetch() {
  jest
    .mocked(fetch)
    .mockImplementation(
      (_request, init) =>
        new Promise((_resolve, reject) =>
          init?.signal?.addEventListener('abort', reject),
        ),
    );
}

afterEach(() => {
  jest.useRealTimers();
  onlineManager.setOnline(true);
});

test('sends the bearer token', async () => {
  const { api, getRequests } = createSubject({ 'GET /me': {} });

  await api.GET('/me');

  expect(getRequests('GET /me')[0]?.headers.get('Authorization')).toBe(
    'Bearer secret',
  );
});

test('rejects with the code, field errors and values of a problem', async () => {
  const errors = [{ field: 'slug', code: 'slug_taken' as const }];
  const { getError } = createSubject({
    'GET /me': buildProblem(422, 'validation_failed', {
      errors,
      values: ['lat'],
    }),
  });

  expect(await getError()).toMatchObject({
    status: 422,
    code: 'validation_failed',
    fieldErrors: errors,
    values: ['lat'],
  });
});

test('exposes the result of a duplicate under its code only', async () => {
  const result = { importedCount: 2, skippedCount: 0 };
  const error = await createSubject({
    'GET /me': buildProblem(409, 'already_imported', { result }),
  }).getError();

  expect(getDuplicateResult(error, 'already_imported')).toEqual(result);
  expect(getDuplicateResult(error, 'already_joined')).toBeUndefined();
});

test.each([
  ['a lost connection', failConnection, true],
  ['429', buildProblem(429, 'rate_limited'), true],
  ['503', buildProblem(503, 'unavailable'), true],
  ['a proxy’s 404 page', new Response('<html>', { status: 404 }), true],
  ['a captive portal’s 200 page', new Response('<html>'), true],
  ['403', buildProblem(403, 'forbidden'), false],
  ['422', buildProblem(422, 'out_of_range'), false],
])('classifies %s for retries', async (_name, responder, expected) => {
  const { getError } = createSubject({ 'GET /me': responder });

  expect(isRetryableError(await getError())).toBe(expected);
});

test.each([
  ['the API’s 401', buildProblem(401, 'unauthenticated'), 1],
  ['a proxy’s 401', new Response('Log in', { status: 401 }), 0],
  ['a lost connection', failConnection, 0],
])(
  'decides whether %s ends the session',
  async (_name, responder, expected) => {
    const { getError, onUnauthenticated } = createSubject({
      'GET /me': responder,
    });

    await getError();

    expect(onUnauthenticated).toHaveBeenCalledTimes(expected);
  },
);

test('times out a request that never settles', async () => {
  jest.useFakeTimers();
  const { getError } = createSubject();
  mockHangingFetch();

  const error = getError();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await error).toMatchObject({ failure: 'timeout' });
});

test('tells an abort by the caller from a timeout', async () => {
  const { api } = createSubject();
  mockHangingFetch();
  const controller = new AbortController();

  const request = api.GET('/me', { signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toBeInstanceOf(RequestAbortedError);
});

test('sends and reports nothing while offline', async () => {
  const { getError, getRequests, device } = createSubject();
  onlineManager.setOnline(false);

  expect(await getError()).toMatchObject({ failure: 'offline' });
  expect(getRequests('GET /me')).toEqual([]);
  expect(device.getState().errorMessages).toEqual([]);
});

test('reports a repeated network failure once, without its parameters', async () => {
  const { api, device } = createSubject({
    'GET /referrals/7KQ4M2XD': failConnection,
  });
  const params = { path: { token: '7KQ4M2XD' } };

  await Promise.allSettled([
    api.GET('/referrals/{token}', { params }),
    api.GET('/referrals/{token}', { params }),
  ]);

  expect(device.getState().errorMessages).toEqual([
    'GET /referrals/{token}: NetworkError: Network request failed: unreachable',
  ]);
});

test('passes on the Date header', async () => {
  const date = 'Sat, 12 Jun 2027 18:00:00 GMT';
  const { api, onServerDate } = createSubject({
    'GET /me': new Response('{}', { headers: { Date: date } }),
  });

  await api.GET('/me');

  expect(onServerDate).toHaveBeenCalledWith(date, expect.any(Number));
});

describe('downloadFile', () => {
  const path = '/organizer/campaigns/{id}/poster';
  const file = { name: 'poster.pdf', mimeType: 'application/pdf' };
  const request = { pathParams: { id: '1' }, query: { locale: 'pt' }, ...file };

  test('downloads with the session’s token', async () => {
    const { api, services } = createSubject();
    const downloadDocument = jest.spyOn(services.files, 'downloadDocument');

    await api.downloadFile(path, request);

    expect(downloadDocument).toHaveBeenCalledWith({
      url: 'https://api.perambo.test/organizer/campaigns/1/poster?locale=pt',
      headers: { Authorization: 'Bearer secret' },
      ...file,
    });
  });

  test('converts a status to an error code', async () => {
    const { api, services } = createSubject();
    jest
      .spyOn(services.files, 'downloadDocument')
      .mockRejectedValue(new DownloadStatusError(403));

    await expect(api.downloadFile(path, request)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('ETags', () => {
  const body = { id: 'user-1' };
  const routes: MockRoutes = {
    'GET /me': ({ headers }: RecordedRequest) =>
      headers.get('If-None-Match') === 'W/"1"'
        ? new Response(null, {
            status: 304,
            headers: { 'Content-Length': '0' },
          })
        : new Response(JSON.stringify(body), { headers: { ETag: 'W/"1"' } }),
  };

  test('a repeated request is conditional, and a 304 resolves with the earlier body', async () => {
    const { api, getRequests } = createSubject(routes);
    await api.GET('/me');

    expect(await readBody(api.GET('/me'))).toEqual(body);
    expect(getRequests('GET /me')[1]?.headers.get('If-None-Match')).toBe(
      'W/"1"',
    );
  });

  test('another session starts without them', async () => {
    await createSubject(routes).api.GET('/me');
    const { api, getRequests } = createSubject(routes);

    await api.GET('/me');

    expect(getRequests('GET /me')[0]?.headers.has('If-None-Match')).toBe(false);
  });
});
