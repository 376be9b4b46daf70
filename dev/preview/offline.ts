import { device } from './device';

const isOffline = () => !device.getState().isOnline;

function blockFetch(apiUrl: string) {
  const browserFetch = window.fetch;
  window.fetch = async (input, init) => {
    const url = input instanceof Request ? input.url : String(input);
    if (isOffline() && url.startsWith(apiUrl)) {
      throw new TypeError('Network request failed');
    }
    return browserFetch(input, init);
  };
}

function blockXmlHttpRequests() {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: Document | XMLHttpRequestBodyInit | null) {
      if (isOffline()) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };
}

function blockWebSockets() {
  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const unsubscribe = device.watchState(['isOnline'], () => {
        if (isOffline()) {
          this.close();
        }
      });
      this.addEventListener('close', unsubscribe);
    }
  };
}

/** Makes requests, uploads and sockets fail while the fake device is offline. */
export function blockRequestsWhileOffline(apiUrl: string) {
  blockFetch(apiUrl);
  blockXmlHttpRequests();
  blockWebSockets();
}
