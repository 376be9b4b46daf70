import './__tests__/mockNativeLibraries';
import {
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickersService } from './pickers';
import { fileSystem } from './__tests__/fileSystemMock';
import { createNativeError } from './__tests__/platform';

describe('pickImage', () => {
  it('resolves with null when cancelled', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await pickersService.pickImage()).toBeNull();
  });

  it('rejects when the picker resolves with an error code', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

    await expect(pickersService.pickImage()).rejects.toThrow('others');
  });

  it('corrects the JPEG type that iOS reports', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [
        {
          uri: 'file:///a.jpg',
          fileName: 'a.jpg',
          type: 'image/jpg',
          fileSize: 9,
        },
      ],
    });

    expect(await pickersService.pickImage()).toEqual({
      uri: 'file:///a.jpg',
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      byteCount: 9,
    });
  });
});

describe('pickDocument', () => {
  const sourceUri = 'content://drive/1';

  beforeEach(() => {
    const picked = { uri: sourceUri, name: 'taça.glb', type: null, size: null };
    jest.mocked(pick).mockResolvedValue([picked as DocumentPickerResponse]);
  });

  it('resolves with null when cancelled', async () => {
    jest
      .mocked(pick)
      .mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await pickersService.pickDocument()).toBeNull();
  });

  it('describes a cloud file that has no type or size', async () => {
    const localUri = 'file:///cache/ta-a.glb';
    fileSystem.byteCountByPath.set('/cache/ta-a.glb', 2048);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'success', sourceUri, localUri }]);

    expect(await pickersService.pickDocument()).toEqual({
      uri: localUri,
      name: 'taça.glb',
      mimeType: 'application/octet-stream',
      byteCount: 2048,
    });
  });

  it('rejects when the copy resolves with an error', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        { status: 'error', sourceUri, copyError: 'offline' },
      ]);

    await expect(pickersService.pickDocument()).rejects.toThrow('offline');
  });
});
