import { mockSockets } from '../__tests__/mockSockets';
import {
  connectLiveEvents,
  MAX_RECONNECT_DELAY_MS,
  READY_TIMEOUT_MS,
} from './liveEvents';

function connect() {
  const sockets = mockSockets();
  const listeners = {
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
    onUnauthenticated: jest.fn(),
  };
  const disconnect = connectLiveEvents({
    apiUrl: 'https://api.perambo.test',
    token: 'secret',
    ...listeners,
  });

  /** Closes the latest socket, and returns the time until the next attempt. */
  function measureReconnectDelayMs() {
    const startTime = Date.now();
    sockets.at(-1)!.emitClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
  }
  return {
    ...listeners,
    sockets,
    socket: sockets[0]!,
    disconnect,
    measureReconnectDelayMs,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('authenticates with its first message, not the URL', () => {
  const { socket } = connect();

  socket.accept();

  expect(socket.url).toBe('wss://api.perambo.test/events');
  expect(socket.sentMessages).toEqual([{ token: 'secret' }]);
});

test('skips a malformed message', () => {
  const { socket, onEvent } = connect();

  socket.onmessage?.({ data: '<html>' });
  socket.emitEvent({ type: 'balance' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'balance' }]]);
});

test.each([
  [0, 1000],
  [0.5, 3500],
])('spreads reconnects by the random value %d', (random, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(random);

  expect(connect().measureReconnectDelayMs()).toBe(expected);
});

test('backs off to a limit while attempts fail', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { measureReconnectDelayMs } = connect();

  const delaysMs = Array.from({ length: 6 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([6000, 11_000, 21_000, 41_000, 60_000, 60_000]);
});

test('resets the backoff after a successful connection', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { sockets, measureReconnectDelayMs } = connect();
  const firstDelayMs = measureReconnectDelayMs();

  sockets.at(-1)!.accept();

  expect(measureReconnectDelayMs()).toBe(firstDelayMs);
});

test('abandons a connection that never becomes ready', () => {
  const { socket, onDisconnect } = connect();

  jest.advanceTimersByTime(READY_TIMEOUT_MS);

  expect(socket.isClosed).toBe(true);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('stops when the server refuses the token', () => {
  const { socket, sockets, onUnauthenticated } = connect();

  socket.emitClose(4401);
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('cancels a scheduled reconnect when disconnected', () => {
  const { socket, sockets, disconnect } = connect();
  socket.emitClose();

  disconnect();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(1);
});
