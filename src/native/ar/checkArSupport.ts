import { isARSupportedOnDevice } from '@reactvision/react-viro';

const MAX_ATTEMPT_COUNT = 4;
const RETRY_DELAY_MS = 400;

/** Android rejects with these while ARCore is still querying its servers. */
const UNDECIDED_MESSAGES = ['UNKNOWN', 'TRANSIENT'];

/** iOS resolves with false for an unsupported device; Android rejects instead. */
export async function checkArSupport(): Promise<boolean> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return (await isARSupportedOnDevice()).isARSupported;
    } catch (error) {
      const isUndecided =
        error instanceof Error && UNDECIDED_MESSAGES.includes(error.message);
      if (!isUndecided || attempt === MAX_ATTEMPT_COUNT) {
        return false;
      }
    }
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
  }
}
