import type {
  PickedFile,
  PickersService,
} from '../../../src/services/pickers.service';
import { createLocalFile } from './files';

function pickFile(accept: string) {
  return new Promise<PickedFile | null>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { ...createLocalFile(file, file.name), byteCount: file.size }
          : null,
      );
    };
    input.click();
  });
}

export const browserPickers: PickersService = {
  pickImage: () => pickFile('image/jpeg,image/png'),
  pickDocument: () => pickFile(''),
};
