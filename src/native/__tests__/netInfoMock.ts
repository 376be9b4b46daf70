type Listener = (state: { isConnected: boolean | null }) => void;

const listeners = new Set<Listener>();

beforeEach(() => listeners.clear());

export function emitConnection(isConnected: boolean | null) {
  listeners.forEach(listener => listener({ isConnected }));
}

export default {
  configure: jest.fn(),
  refresh: async () => emitConnection(true),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected: true });
    return () => listeners.delete(listener);
  },
};
