import type {Network} from '../types';

export function createNetwork(): Network {
  return {
    openSocket(url, listeners) {
      const socket = new WebSocket(url);
      socket.onopen = () => listeners.onOpen();
      socket.onmessage = event => listeners.onMessage(String(event.data));
      // React Native follows every error event with a close event.
      socket.onclose = () => listeners.onClose();
      return socket;
    },
  };
}
