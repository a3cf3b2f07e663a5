import type {Socket, SocketListeners} from '../../src/services/types';
import type {ServerMessage} from '../../src/types/api/types.gen';
import {zAuthenticateMessage} from '../../src/types/api/zod.gen';
import type {ServerUser, UserDirectory} from './UserDirectory';

const HEARTBEAT_INTERVAL_MS = 25_000;

interface Connection {
  listeners: SocketListeners;
  user?: ServerUser;
  heartbeatTimer?: ReturnType<typeof setInterval>;
}

/** `/sync/live`. Like a WebSocket, it delivers every event asynchronously. */
export class SocketHub {
  private readonly connections = new Set<Connection>();

  constructor(private readonly users: UserDirectory) {}

  openSocket(listeners: SocketListeners): Socket {
    const connection: Connection = {listeners};
    this.connections.add(connection);
    Promise.resolve().then(() => listeners.onOpen());
    return {
      send: data => this.authenticate(connection, data),
      close: () => this.close(connection),
    };
  }

  publish(user: ServerUser, message: ServerMessage): void {
    this.listConnections(user).forEach(connection =>
      this.send(connection, message),
    );
  }

  disconnect(user: ServerUser): void {
    this.listConnections(user).forEach(connection => this.close(connection));
  }

  private listConnections(user: ServerUser): Connection[] {
    return [...this.connections].filter(connection => connection.user === user);
  }

  private authenticate(connection: Connection, data: string): void {
    const {accessToken} = zAuthenticateMessage.parse(JSON.parse(data));
    connection.user = this.users.findUser(accessToken);
    if (!connection.user || !this.connections.has(connection)) {
      this.close(connection);
      return;
    }
    this.send(connection, {type: 'ready'});
    connection.heartbeatTimer = setInterval(
      () => this.send(connection, {type: 'heartbeat'}),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  private send({listeners}: Connection, message: ServerMessage): void {
    Promise.resolve().then(() => listeners.onMessage(JSON.stringify(message)));
  }

  private close(connection: Connection): void {
    if (this.connections.delete(connection)) {
      clearInterval(connection.heartbeatTimer);
      Promise.resolve().then(() => connection.listeners.onClose());
    }
  }
}
