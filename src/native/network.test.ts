import './__tests__/mockNativeLibraries';
import { setAppState } from '../__tests__/setAppState';
import { createNetworkService } from './network';
import { emitConnection } from './__tests__/netInfoMock';

it('reports only changes, and treats an unknown state as online', () => {
  const listener = jest.fn();
  createNetworkService().watchConnection(listener);

  [true, false, false, null].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('reports a connection that returned while the app was suspended', () => {
  const listener = jest.fn();
  createNetworkService().watchConnection(listener);
  emitConnection(false);

  setAppState('active');

  expect(listener).toHaveBeenLastCalledWith(true);
});
