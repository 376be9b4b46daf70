import './__tests__/mockNativeLibraries';
import { renderHook } from '@testing-library/react-native';
import { advanceTimers } from '../__tests__/advanceTimers';
import { TEARDOWN_DELAY_MS, useExclusiveSession } from './useExclusiveSession';

function renderSession(isRequested = true) {
  return renderHook(() => useExclusiveSession(isRequested));
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => advanceTimers(TEARDOWN_DELAY_MS));

it('is not disturbed by a caller that does not request it', () => {
  const owner = renderSession();

  renderSession(false);

  expect(owner.result.current).toBe(true);
});

it('grants nobody the session while the previous owner is torn down', () => {
  const first = renderSession();
  const second = renderSession();

  expect([first.result.current, second.result.current]).toEqual([false, false]);
});

it('returns to the previous owner when the latest one leaves', async () => {
  const first = renderSession();
  const second = renderSession();
  await advanceTimers(TEARDOWN_DELAY_MS);
  expect(second.result.current).toBe(true);

  second.unmount();
  await advanceTimers(TEARDOWN_DELAY_MS);

  expect(first.result.current).toBe(true);
});
