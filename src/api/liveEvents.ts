import type { LiveEvent, Schemas } from './types';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const FIRST_RECONNECT_WINDOW_MS = 5000;
export const MAX_RECONNECT_DELAY_MS = 60_000;
export const READY_TIMEOUT_MS = 15_000;

interface LiveEventsOptions {
  apiUrl: string;
  token: string;
  /** Receives `ready` after each connection, then the events. */
  onEvent(event: LiveEvent): void;
  /** A connection was lost or could not be made, so events may be missed. */
  onDisconnect(): void;
  /** The server refused `token`; there are no further attempts. */
  onUnauthenticated(): void;
}

/** A random delay in a doubling window, so that a crowd does not reconnect at once. */
function getReconnectDelayMs(failureCount: number) {
  const windowMs = Math.min(
    FIRST_RECONNECT_WINDOW_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS - MIN_RECONNECT_DELAY_MS,
  );
  return MIN_RECONNECT_DELAY_MS + Math.random() * windowMs;
}

function parseEvent(data: unknown): LiveEvent | null {
  try {
    return JSON.parse(String(data));
  } catch {
    return null;
  }
}

/** Keeps the WebSocket of live events connected until the returned function is called. */
export function connectLiveEvents({
  apiUrl,
  token,
  onEvent,
  onDisconnect,
  onUnauthenticated,
}: LiveEventsOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    disconnect();
    onDisconnect();
    timer = setTimeout(connect, getReconnectDelayMs(failureCount++));
  }

  function connect() {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    timer = setTimeout(scheduleReconnect, READY_TIMEOUT_MS);

    // The token is a message rather than part of the URL, which proxies log.
    const authentication: Schemas['EventAuthentication'] = { token };
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => {
      const event = parseEvent(data);
      if (event?.type === 'ready') {
        clearTimeout(timer);
        failureCount = 0;
      }
      if (event) {
        onEvent(event);
      }
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) {
        disconnect();
        onUnauthenticated();
      } else {
        scheduleReconnect();
      }
    };
  }

  connect();
  return disconnect;
}
