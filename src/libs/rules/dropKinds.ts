import type { DropKind } from '../../api/types';

/** Whether a drop of this kind can be completed offline and sent later. */
export function isQueueableKind(kind: DropKind): boolean {
  return kind === 'collectible' || kind === 'showcase';
}
