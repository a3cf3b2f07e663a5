import type {AxiosAdapter} from 'axios';
import type {
  Clock,
  Network,
  Socket,
  SocketListeners,
} from '../../src/services/types';
import type {RecordSet} from '../../src/types/records';
import {createHttpAdapter} from './httpAdapter';
import type {RecordLog} from './RecordLog';
import {createRoutes} from './routes';
import {SocketHub} from './SocketHub';
import {type ServerUser, UserDirectory} from './UserDirectory';

/** The server's routes without Python or PostgreSQL. Pass it as a `Network`. */
export class InMemoryServer implements Network {
  readonly httpAdapter: AxiosAdapter;
  private readonly users: UserDirectory;
  private readonly sockets: SocketHub;
  private readonly lastCodesByEmail = new Map<string, string>();

  constructor(
    clock: Clock,
    onCodeSent: (email: string, code: string) => void = () => {},
  ) {
    this.users = new UserDirectory(clock);
    this.sockets = new SocketHub(this.users);
    this.httpAdapter = createHttpAdapter(
      createRoutes({
        clock,
        users: this.users,
        sockets: this.sockets,
        sendCode: (email, code) => {
          this.lastCodesByEmail.set(email, code);
          onCodeSent(email, code);
        },
      }),
    );
  }

  openSocket(_url: string, listeners: SocketListeners): Socket {
    return this.sockets.openSocket(listeners);
  }

  getLastCode(email: string): string {
    const code = this.lastCodesByEmail.get(email.toLowerCase());
    if (code === undefined) {
      throw new Error(`No code was sent to email=${email}`);
    }
    return code;
  }

  listRecords(email: string): RecordSet {
    return this.getUser(email).recordLog.listRecords();
  }

  skipRevisions(email: string, revisionCount: number): void {
    this.getUser(email).recordLog.skipRevisions(revisionCount);
  }

  createBackup(email: string): RecordLog {
    return this.getUser(email).recordLog.clone();
  }

  /** Replaces the user's records and `syncGeneration`, and closes their sockets. */
  restoreBackup(email: string, backup: RecordLog): void {
    const user = this.getUser(email);
    user.recordLog = backup.clone();
    this.sockets.disconnect(user);
  }

  private getUser(email: string): ServerUser {
    const user = this.users.usersByEmail.get(email);
    if (!user) {
      throw new Error(`No user has email=${email}`);
    }
    return user;
  }
}
