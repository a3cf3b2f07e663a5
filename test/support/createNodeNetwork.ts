import {WebSocket} from 'ws';

import type {Network} from '../../src/services/types';

/** Real HTTP and WebSocket connections from Node. */
export function createNodeNetwork(): Network {
  return {
    httpAdapter: 'http',
    openSocket(url, listeners) {
      const socket = new WebSocket(url);
      socket.on('open', () => listeners.onOpen());
      socket.on('message', data => listeners.onMessage(String(data)));
      socket.on('close', () => listeners.onClose());
      // A close event follows, but an error without a listener would be thrown.
      socket.on('error', () => {});
      return socket;
    },
  };
}
