import { nanoid } from 'nanoid/non-secure';

/** The key is not a secret, so it needs no `crypto`, which Hermes lacks. */
export function createIdempotencyKey(): string {
  return nanoid();
}
