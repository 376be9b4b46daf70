import './__tests__/mockNativeLibraries';
import { captureRef } from 'react-native-view-shot';
import { createFilesService } from './files/files';
import { fileSystem, writeFile } from './__tests__/fileSystemMock';
import { viewCaptureService } from './viewCapture';

async function captureView(libraryResult: string) {
  await writeFile('/tmp/a.jpg', 'JPEG');
  jest.mocked(captureRef).mockResolvedValue(libraryResult);
  return viewCaptureService.captureView({ current: null });
}

it.each(['/tmp/a.jpg', 'file:///tmp/a.jpg'])(
  'resolves with a file URI in the internal cache when the library returns %s',
  async result => {
    const { uri } = await captureView(result);

    expect(uri).toMatch(/^file:\/\/\/cache\/.+\.jpg$/);
  },
);

it('leaves no photo after the user’s files are deleted', async () => {
  await captureView('/tmp/a.jpg');

  await createFilesService().deleteUserFiles();

  expect([...fileSystem.byteCountByPath.keys()]).toEqual([]);
});
