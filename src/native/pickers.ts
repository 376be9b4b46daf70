import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile, PickersService } from '../services/pickers.service';
import { hasNativeErrorCode } from './errors';
import { sanitizeFileName } from './files/paths';

/** The server stores nothing larger, so more pixels would only slow the upload. */
const MAX_IMAGE_SIDE_PX = 2048;

async function pickImage(): Promise<PickedFile | null> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_IMAGE_SIDE_PX,
    maxHeight: MAX_IMAGE_SIDE_PX,
    // A quality below 1 makes both platforms encode HEIC photos as JPEG.
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
  if (response.didCancel) {
    return null;
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new Error(`Image picker failed with code ${response.errorCode}`);
  }
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'image',
    mimeType: asset.type === 'image/png' ? 'image/png' : 'image/jpeg',
    byteCount: asset.fileSize ?? (await stat(asset.uri)).size,
  };
}

/** A cloud provider's URI may have no size and stops being readable later. */
async function copyToCache(picked: DocumentPickerResponse) {
  const name = picked.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: sanitizeFileName(name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    mimeType: picked.type ?? 'application/octet-stream',
    byteCount: (await stat(copy.localUri)).size,
  };
}

async function pickDocument(): Promise<PickedFile | null> {
  try {
    const [picked] = await pick();
    return await copyToCache(picked);
  } catch (error) {
    if (hasNativeErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

export const pickersService: PickersService = { pickImage, pickDocument };
