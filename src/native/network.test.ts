import './testing/mockNativeLibraries';
import { createNetworkService } from './network';
import { emitConnection } from './testing/netInfoMock';

it('reports only changes, and treats an unknown state as online', () => {
  const listener = jest.fn();
  createNetworkService().watchConnection(listener);

  [true, false, false, null].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
