import '../__tests__/mockNativeLibraries';
import { PLATFORMS, setPlatform } from '../__tests__/platform';
import { getArAvailability } from '../__tests__/viroMock';
import { checkArSupport } from './checkArSupport';

async function runCheck() {
  const result = checkArSupport();
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  setPlatform('android');
});

it.each(PLATFORMS)('is false at once for an unsupported %s phone', async os => {
  setPlatform(os);
  getArAvailability.mockReturnValue('UNSUPPORTED');

  expect(await runCheck()).toBe(false);
  expect(getArAvailability).toHaveBeenCalledTimes(1);
});

it.each(['UNKNOWN', 'TRANSIENT'])('retries after %s', async availability => {
  getArAvailability.mockReturnValueOnce(availability);

  expect(await runCheck()).toBe(true);
});

it('is false when ARCore never decides', async () => {
  getArAvailability.mockReturnValue('TRANSIENT');

  expect(await runCheck()).toBe(false);
});
