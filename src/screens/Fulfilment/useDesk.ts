import { useRef, useState } from 'react';
import { useFulfilMutation } from '../../api/fulfilment';
import type { Redemption } from '../../api/types';
import { parseCode } from '../../libs/format';
import { useServices } from '../../services/ServicesContext';
import {
  convertErrorToResult,
  isUndecided,
  type DeskResult,
} from './deskResult';

/** Checks one code at a time, and holds the latest result. */
export function useDesk() {
  const { haptics } = useServices();
  const { mutateAsync, isPending } = useFulfilMutation();
  const [result, setResult] = useState<DeskResult>();
  // State updates only on the next render, and one camera frame can hold two codes.
  const isCheckingRef = useRef(false);

  function showResult(nextResult: DeskResult) {
    const isSuccess = nextResult.status === 'handedOver';
    haptics.triggerFeedback(isSuccess ? 'success' : 'error');
    setResult(nextResult);
  }

  async function checkCode(code: string) {
    if (isCheckingRef.current) {
      return;
    }
    isCheckingRef.current = true;
    try {
      const redemption = await mutateAsync(code);
      showResult({ status: 'handedOver', code, redemption });
    } catch (error) {
      showResult(convertErrorToResult(error, code));
    } finally {
      isCheckingRef.current = false;
    }
  }

  /** The code on display is not sent again: it would read as used, or repeat an undone handover. */
  function handleScan(text: string) {
    const code = parseCode(text);
    if (!code) {
      haptics.triggerFeedback('error');
      // A poster in the background must not replace a result that is being read.
      setResult(
        result ? { ...result, laterScan: 'notACode' } : { status: 'unknown' },
      );
    } else if (code !== result?.code || isUndecided(result)) {
      void checkCode(code);
    } else if (result.status === 'handedOver') {
      setResult({ ...result, laterScan: 'sameCode' });
    }
  }

  function markUndone(redemption: Redemption) {
    haptics.triggerFeedback('impact');
    setResult({ status: 'undone', code: redemption.code, redemption });
  }

  return {
    result,
    isChecking: isPending,
    checkCode,
    handleScan,
    markUndone,
    clearResult: () => setResult(undefined),
  };
}
