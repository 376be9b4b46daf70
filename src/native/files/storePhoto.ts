import { mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { nanoid } from 'nanoid/non-secure';
import type { LocalFile } from '../../services/files.service';
import { convertToFileUri, USER_FILE_DIRECTORY } from './paths';

/** Moves a JPEG out of a library's temporary directory, to where it can be shared and deleted. */
export async function storePhoto(pathOrUri: string): Promise<LocalFile> {
  const path = `${USER_FILE_DIRECTORY}/perambo-${nanoid()}.jpg`;
  await mkdir(USER_FILE_DIRECTORY);
  await moveFile(pathOrUri, path);
  return {
    uri: convertToFileUri(path),
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
  };
}
