import { useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';

/** Native teardown is asynchronous and emits no event once a view has unmounted. */
export const TEARDOWN_DELAY_MS = 500;

const sessionStore = createStore<{ ownerId: string | null }>(() => ({
  ownerId: null,
}));
let requesterIds: string[] = [];
let isTearingDown = false;

function updateOwner() {
  const { ownerId } = sessionStore.getState();
  const nextOwnerId = requesterIds.at(-1) ?? null;
  if (isTearingDown || ownerId === nextOwnerId) {
    return;
  }
  if (ownerId === null) {
    sessionStore.setState({ ownerId: nextOwnerId });
    return;
  }
  isTearingDown = true;
  sessionStore.setState({ ownerId: null });
  setTimeout(() => {
    isTearingDown = false;
    updateOwner();
  }, TEARDOWN_DELAY_MS);
}

/**
 * Returns whether the caller may mount its camera or Viro view. Only one runs
 * at a time: they compete for the camera, and Android crashes when a Viro
 * navigator is destroyed after the next has started. The latest requester wins,
 * and the previous one resumes when that one leaves.
 */
export function useExclusiveSession(isRequested: boolean): boolean {
  const id = useId();

  useEffect(() => {
    if (!isRequested) {
      return;
    }
    requesterIds.push(id);
    updateOwner();
    return () => {
      requesterIds = requesterIds.filter(requesterId => requesterId !== id);
      updateOwner();
    };
  }, [id, isRequested]);

  return useStore(sessionStore, state => state.ownerId === id);
}
