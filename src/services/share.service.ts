import type { LocalFile } from './files.service';

export type ShareResult = 'shared' | 'dismissed';

/** The system share sheet. Dismissing it is a result, not an error. */
export interface ShareService {
  /** `message` includes any link. */
  shareText(message: string): Promise<ShareResult>;
  /** Shares a photo or a document. Some targets drop `message`. */
  shareFile(file: LocalFile, message?: string): Promise<ShareResult>;
}
