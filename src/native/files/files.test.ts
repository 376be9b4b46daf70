import '../__tests__/mockNativeLibraries';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import type { ModelDownloadOptions } from '../../services/files.service';
import { fileSystem, stopDownload } from '../__tests__/fileSystemMock';
import { createFilesService } from './files';

const MODEL_URL = 'https://perambo.test/media/troféu.glb?v=2';
const REPORT = {
  url: 'https://perambo.test/report.pdf',
  headers: { Authorization: 'Bearer token' },
  name: 'report.pdf',
  mimeType: 'application/pdf',
};
const PHOTO = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };

async function waitForJob() {
  await jest.advanceTimersByTimeAsync(0);
  const job = fileSystem.jobs.at(-1);
  if (!job) {
    throw new Error('No download was started');
  }
  return job;
}

async function completeJob(byteCount = 100) {
  const job = await waitForJob();
  job.receiveBytes(byteCount);
  job.finish(200);
  return job;
}

async function startModelDownload(options?: ModelDownloadOptions) {
  const files = createFilesService();
  const download = files.downloadModel(MODEL_URL, options);
  return { files, download, job: await waitForJob() };
}

function listPaths() {
  return [...fileSystem.byteCountByPath.keys()];
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

describe('downloadModel', () => {
  it('resolves with an ASCII file URI, which Viro can load', async () => {
    const { download } = await startModelDownload();
    await completeJob();

    expect(await download).toMatch(/^file:\/\/\/cache\/models\/[\w-]+\.glb$/);
  });

  it('serves a second request from the cache', async () => {
    const { files, download } = await startModelDownload();
    await completeJob();
    const expectedUri = await download;

    expect(await files.downloadModel(MODEL_URL)).toBe(expectedUri);
    expect(fileSystem.jobs).toHaveLength(1);
  });

  it('keeps URLs that differ only in punctuation apart', async () => {
    const { files, download } = await startModelDownload();
    await completeJob();
    await download;

    expect(await files.findCachedModel(MODEL_URL.replace('?', '/'))).toBeNull();
  });

  it('does not offer an unfinished download as cached', async () => {
    const { files, job } = await startModelDownload();

    job.receiveBytes(40);

    expect(await files.findCachedModel(MODEL_URL)).toBeNull();
  });

  it('reports progress when the response has no content length', async () => {
    const onProgress = jest.fn();
    const { job } = await startModelDownload({
      expectedByteCount: 100,
      onProgress,
    });

    job.receiveBytes(40, -1);

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });

  it.each([404, 500])('rejects status %i and keeps no file', async status => {
    const { download, job } = await startModelDownload();

    job.receiveBytes(20);
    job.finish(status);

    await expect(download).rejects.toMatchObject({ statusCode: status });
    expect(listPaths()).toEqual([]);
  });

  it('rejects a truncated body and keeps no file', async () => {
    const { download } = await startModelDownload({ expectedByteCount: 100 });

    await completeJob(60);

    await expect(download).rejects.toThrow('60 bytes, expected 100');
    expect(listPaths()).toEqual([]);
  });

  it('deletes the partial file that Android leaves on failure', async () => {
    const { download, job } = await startModelDownload();

    job.receiveBytes(40);
    job.fail();

    await expect(download).rejects.toThrow('Connection reset');
    expect(listPaths()).toEqual([]);
  });

  it('rejects when iOS leaves the download pending as resumable', async () => {
    const { download, job } = await startModelDownload();

    job.loseConnection();

    await expect(download).rejects.toThrow('lost its connection');
  });

  it('rejects a download that stays idle', async () => {
    const { download } = await startModelDownload();

    jest.advanceTimersByTime(30_000);

    await expect(download).rejects.toThrow('idle');
  });

  it('lets a slow download finish while bytes keep arriving', async () => {
    const { download, job } = await startModelDownload();

    jest.advanceTimersByTime(25_000);
    job.receiveBytes(10);
    jest.advanceTimersByTime(25_000);
    await completeJob();

    await expect(download).resolves.toMatch(/\.glb$/);
  });

  it('stops the transfer and keeps no file when aborted', async () => {
    const controller = new AbortController();
    const { download, job } = await startModelDownload({
      signal: controller.signal,
    });
    job.receiveBytes(40);

    controller.abort();

    await expect(download).rejects.toThrow('aborted');
    expect(stopDownload).toHaveBeenCalledWith(1);
    expect(listPaths()).toEqual([]);
  });

  it('deletes the temporary file of a killed process', async () => {
    fileSystem.byteCountByPath.set('/cache/downloads/7', 40);

    await startModelDownload();

    expect(listPaths()).toEqual([]);
  });
});

describe('documents', () => {
  it('sends the request headers', async () => {
    createFilesService().downloadDocument(REPORT);

    expect((await waitForJob()).options.headers).toEqual(REPORT.headers);
  });

  it('replaces an earlier document of the same name', async () => {
    const files = createFilesService();
    await files.writeTextFile({ ...REPORT, text: 'old' });

    const download = files.downloadDocument(REPORT);
    await completeJob(100);
    await download;

    expect([...fileSystem.byteCountByPath]).toEqual([
      ['/cache/user/report.pdf', 100],
    ]);
  });

  it('keeps a name with separators inside the directory', async () => {
    const { uri } = await createFilesService().writeTextFile({
      text: '{}',
      name: '../my data.json',
      mimeType: 'application/json',
    });

    expect(uri).toBe('file:///cache/user/..-my-data.json');
  });

  it('deletes them all on request', async () => {
    const files = createFilesService();
    await files.writeTextFile({ ...REPORT, text: 'personal data' });

    await files.deleteUserFiles();

    expect(listPaths()).toEqual([]);
  });
});

it('gives a form part the type that Android requires', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation();

  await createFilesService().appendToFormData(formData, 'file', PHOTO);

  expect(append).toHaveBeenCalledWith('file', {
    uri: PHOTO.uri,
    name: PHOTO.name,
    type: 'image/jpeg',
  });
});

it('never repeats a rejected photo save, which may have succeeded', async () => {
  jest.mocked(CameraRoll.saveAsset).mockRejectedValue(new Error('E_UNABLE'));

  await expect(createFilesService().savePhoto(PHOTO)).rejects.toThrow();

  expect(CameraRoll.saveAsset).toHaveBeenCalledTimes(1);
});
