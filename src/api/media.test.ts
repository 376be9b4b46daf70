import { act, waitFor } from '@testing-library/react-native';
import { createFakeFile } from '../../dev/fakes/files';
import { buildProblem } from '../__tests__/mockApi';
import { renderHookWithProviders } from '../__tests__/renderWithProviders';
import { useUploadMediaMutation } from './media';
import { UPLOAD_IDLE_TIMEOUT_MS } from './postFormData';

function mockXmlHttpRequest() {
  const request = {
    upload: { onprogress: (_event: { loaded: number; total: number }) => {} },
    onload() {},
    onabort() {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn((): void => request.onabort()),
    async respond(response: Response) {
      const responseText = await response.text();
      Object.assign(request, { status: response.status, responseText });
      request.onload();
    },
  };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => request) });
  return request;
}

async function startUpload() {
  const request = mockXmlHttpRequest();
  const view = await renderHookWithProviders(() => ({
    ...useUploadMediaMutation(),
  }));
  const file = createFakeFile('trophy.glb', 'model/gltf-binary');
  await act(async () => view.result.current.mutate({ file, purpose: 'model' }));
  return { ...view, request };
}

afterEach(() => jest.useRealTimers());

test('posts the file with its purpose and resolves with the media', async () => {
  const { result, request } = await startUpload();
  const media = { url: 'https://api.perambo.test/media/1', byteCount: 9 };

  await request.respond(new Response(JSON.stringify(media), { status: 201 }));

  await waitFor(() => expect(result.current.data).toEqual(media));
  expect([...request.send.mock.calls[0][0]]).toEqual([
    ['purpose', 'model'],
    ['file', 'file:///cache/trophy.glb'],
  ]);
});

test('reports progress', async () => {
  const { result, request } = await startUpload();

  act(() => request.upload.onprogress({ loaded: 1, total: 4 }));

  expect(result.current.progress).toBe(0.25);
});

test('fails with the server’s problem', async () => {
  const { result, request } = await startUpload();

  await request.respond(buildProblem(422, 'model_invalid'));

  await waitFor(() =>
    expect(result.current.error).toMatchObject({ code: 'model_invalid' }),
  );
});

test('returns to idle when cancelled', async () => {
  const { result, request } = await startUpload();
  await waitFor(() => expect(result.current.isPending).toBe(true));

  result.current.cancel();

  await waitFor(() => expect(result.current.isIdle).toBe(true));
  expect(request.abort).toHaveBeenCalled();
});

test('aborts when the screen closes', async () => {
  const { unmount, request } = await startUpload();

  unmount();

  expect(request.abort).toHaveBeenCalled();
});

test('times out only after progress has stopped', async () => {
  jest.useFakeTimers();
  const { result, request } = await startUpload();

  act(() => jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1));
  act(() => request.upload.onprogress({ loaded: 1, total: 4 }));
  act(() => jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1));
  expect(request.abort).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(1));

  await waitFor(() =>
    expect(result.current.error).toMatchObject({ failure: 'timeout' }),
  );
});
