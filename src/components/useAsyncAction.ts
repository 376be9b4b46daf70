import { useRef, useState } from 'react';

/** Tracks an asynchronous action. A call during a run is ignored, so a double tap runs it once. */
export function useAsyncAction(action: () => Promise<unknown>) {
  // State updates only on the next render, which a second tap can precede.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>();

  async function run() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(undefined);
    try {
      await action();
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error };
}
