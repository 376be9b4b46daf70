import type { LocalFile } from './files.service';

export interface PickedFile extends LocalFile {
  byteCount: number;
}

/** System pickers. They need no permission and resolve with null when cancelled. */
export interface PickersService {
  /** A JPEG or PNG from the photo library. */
  pickImage(): Promise<PickedFile | null>;
  /**
   * Any file, for a GLB model or a drop import. It is not filtered by type,
   * because file providers label these formats inconsistently; the server
   * recognizes the content.
   */
  pickDocument(): Promise<PickedFile | null>;
}
