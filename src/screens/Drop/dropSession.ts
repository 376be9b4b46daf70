import type { Award } from '../../api/completions';
import type { Drop, ErrorCode, Schemas } from '../../api/types';

/** What a player sees of a drop. An unsaved draft has it too. */
export type DropContent = Pick<
  Drop,
  | 'kind'
  | 'title'
  | 'coins'
  | 'questions'
  | 'assetUrl'
  | 'assetBytes'
  | 'boundingBoxSize'
  | 'boundingBoxCenter'
  | 'overlayUrl'
>;

export type DropOutcome =
  | Award
  | { type: 'queued' }
  | { type: 'rejected'; code: ErrorCode }
  | { type: 'previewed' };

export interface DropCompletion {
  /** Null until the drop has been played. */
  outcome: DropOutcome | null;
  isSubmitting: boolean;
  /** Why the last `submit` failed. The player can submit again. */
  errorMessage?: string;
  /** Does nothing while a submission is running or after an outcome. */
  submit(answers?: Schemas['Answer'][]): void;
}

/** One visit to a drop, by a player or by an organizer who previews it. */
export interface DropSession extends DropCompletion {
  drop: DropContent;
  /** Null in a preview, which belongs to no hunt. */
  campaignId: string | null;
  close(): void;
}
