import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';

/** One key for the life of an editor, so that saving again after a lost response adds no duplicate. */
export function useCreationHeader() {
  const [key] = useState(() => nanoid());
  return { 'Idempotency-Key': key };
}
