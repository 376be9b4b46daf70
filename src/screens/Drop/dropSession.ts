import type { Drop } from '../../api/types';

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
