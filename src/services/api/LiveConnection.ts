import type {
  AuthenticateMessage,
  ServerMessage,
} from '../../types/api/types.gen';
import {zServerMessage} from '../../types/api/zod.gen';
import type {Services, Socket} from '../types';
import {getBackoffDelayMs} from './backoff';

/** The server sends a heartbeat after 25 idle seconds. */
const SILENCE_TIMEOUT_MS = 60_000;

interface LiveConnectionOptions {
  /** Called before each connection. Null postpones the connection. */
  getAccessToken(): Promise<string | null>;
  onMessage(message: ServerMessage): void;
}

/** Returns undefined for a message that this version does not know. */
function parseMessage(data: string): ServerMessage | undefined {
  try {
    return zServerMessage.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/** The WebSocket that announces changes. It reconnects until `close`. */
export class LiveConnection {
  private socket: Socket | null = null;
  /** The silence timeout while there is a socket, and otherwise the backoff. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isClosed = false;

  constructor(
    private readonly services: Pick<Services, 'apiBaseUrl' | 'network'>,
    private readonly options: LiveConnectionOptions,
  ) {}

  async connect(): Promise<void> {
    const accessToken = await this.options.getAccessToken();
    if (this.isClosed) {
      return;
    }
    if (accessToken === null) {
      this.scheduleReconnect();
    } else {
      this.openSocket(accessToken);
    }
  }

  close(): void {
    this.isClosed = true;
    this.closeSocket();
  }

  private openSocket(accessToken: string): void {
    const {apiBaseUrl, network} = this.services;
    const url = `${apiBaseUrl.replace(/^http/, 'ws')}/sync/live`;
    const message: AuthenticateMessage = {type: 'authenticate', accessToken};
    const socket = network.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify(message)),
      onMessage: data => {
        if (this.socket === socket) {
          this.handleMessage(data);
        }
      },
      onClose: () => {
        if (this.socket === socket) {
          this.scheduleReconnect();
        }
      },
    });
    this.socket = socket;
    this.restartSilenceTimeout();
  }

  private handleMessage(data: string): void {
    this.failureCount = 0;
    this.restartSilenceTimeout();
    const message = parseMessage(data);
    if (message) {
      this.options.onMessage(message);
    }
  }

  private restartSilenceTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.failureCount += 1;
    this.timer = setTimeout(
      () => this.connect(),
      getBackoffDelayMs(this.failureCount),
    );
  }

  private closeSocket(): void {
    const {socket} = this;
    this.socket = null;
    clearTimeout(this.timer);
    socket?.close();
  }
}
