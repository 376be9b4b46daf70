import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { RequestAbortedError } from './errors';
import type { UploadControls } from './postFormData';

/**
 * A mutation with `progress` (0 to 1) and `cancel`. Cancelling or unmounting
 * aborts the upload, and leaves the mutation idle instead of failed.
 */
export function useUploadMutation<Variables, Result>(
  upload: (variables: Variables, controls: UploadControls) => Promise<Result>,
) {
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const cancel = useCallback(() => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: (variables: Variables) => {
      cancel();
      controllerRef.current = new AbortController();
      setProgress(0);
      const { signal } = controllerRef.current;
      return upload(variables, { signal, onProgress: setProgress });
    },
  });

  const { error, reset } = mutation;
  useEffect(() => {
    if (error instanceof RequestAbortedError) {
      reset();
    }
  }, [error, reset]);
  useEffect(() => cancel, [cancel]);

  return { ...mutation, progress, cancel };
}
