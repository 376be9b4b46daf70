import type { LiveEvent } from '../api/types';

/** A WebSocket whose server side the test plays. */
class MockSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  accept() {
    this.onopen?.();
    this.emitEvent({ type: 'ready' });
  }

  emitEvent(event: LiveEvent) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}

/** Replaces `WebSocket`, and returns the list that collects the sockets as they are created. */
export function mockSockets(): MockSocket[] {
  const sockets: MockSocket[] = [];
  Object.assign(globalThis, {
    WebSocket: class extends MockSocket {
      constructor(url: string) {
        super(url);
        sockets.push(this);
      }
    },
  });
  return sockets;
}
