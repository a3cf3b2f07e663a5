import {isAxiosError} from 'axios';
import {DAY_MS, MINUTE_MS} from '../../src/domain/dates';
import {parseBackup, serializeBackup} from '../../src/domain/export/backup';
import {selectBalances} from '../../src/store/assets/balanceSelectors';
import {signOut} from '../../src/store/auth/authThunks';
import {runBackgroundWork} from '../../src/store/backgroundWork';
import {selectImportBatches} from '../../src/store/import/importSelectors';
import {undoImport} from '../../src/store/import/importThunks';
import {
  mergeLocalRecords,
  saveRecords,
} from '../../src/store/records/recordThunks';
import {syncRecords} from '../../src/store/sync/syncThunks';
import {COLLECTION_NAMES} from '../../src/types/records';
import {importFile} from '../importFile';
import {EMAIL, signInDevice} from '../signIn';
import {listEntries} from '../syncHelpers';
import {createRecord} from './createRecord';
import type {NetworkFault, SimulatedPhone} from './SimulatedPhone';
import {listStateRecords, type Simulation} from './Simulation';

export interface ActionInput {
  simulation: Simulation;
  phone: SimulatedPhone;
  /** Random natural numbers, which select what the action applies to. */
  index: number;
  value: number;
}

interface Action {
  weight: number;
  run(input: ActionInput): unknown;
}

const FAULTS: NetworkFault[] = ['loseRequest', 'loseResponse', 'repeatRequest'];

/** Files overlap, and the two equal fares differ only in their occurrence index. */
const STATEMENT_ROWS = [
  '2027-02-21,-2.90,Bus fare',
  '2027-02-21,-2.90,Bus fare',
  '2027-02-22,-18.50,Lunch',
  '2027-02-23,4200.00,Salary',
];

function pickItem<T>(items: readonly T[], index: number): T | undefined {
  return items[index % items.length];
}

/** Signing in is not retried, and another phone's code replaces this one's. */
function ignoreRequestError(error: unknown): void {
  if (!isAxiosError(error)) {
    throw error;
  }
}

export const ACTIONS = {
  saveRecord: {
    weight: 20,
    run({phone, index, value}) {
      const name = pickItem(COLLECTION_NAMES, index) ?? 'entries';
      const record = createRecord(
        name,
        Math.floor(index / COLLECTION_NAMES.length),
        value,
      );
      const deleted = value % 5 === 4;
      phone.store.dispatch(saveRecords({[name]: [{...record, deleted}]}));
    },
  },
  /** Also reaches automatic and imported entries. */
  editEntry: {
    weight: 6,
    run({phone, index, value}) {
      const entry = pickItem(listEntries(phone), index);
      if (entry) {
        const edited = {
          ...entry,
          amount: `${value + 1}.00`,
          deleted: value % 3 === 0,
        };
        phone.store.dispatch(saveRecords({entries: [edited]}));
      }
    },
  },
  /** Fills the memoised sums, which a later sync must invalidate. */
  readBalances: {
    weight: 3,
    run: ({phone}) => selectBalances(phone.store.getState()),
  },
  syncRecords: {
    weight: 16,
    run: ({simulation, phone}) =>
      simulation.startTask(phone, phone.store.dispatch(syncRecords())),
  },
  runBackgroundWork: {
    weight: 5,
    run: ({simulation, phone}) =>
      simulation.startTask(phone, phone.store.dispatch(runBackgroundWork())),
  },
  restart: {weight: 6, run: ({simulation, phone}) => simulation.restart(phone)},
  setOffline: {
    weight: 3,
    run: ({phone, value}) => (phone.isOffline = value % 3 === 0),
  },
  addFault: {
    weight: 5,
    run: ({phone, index}) =>
      phone.faults.push(pickItem(FAULTS, index) ?? 'loseRequest'),
  },
  replayLastPush: {weight: 2, run: ({phone}) => phone.replayLastPush()},
  skewClock: {
    weight: 4,
    run: ({phone, value}) =>
      phone.fakes.clock.advance(((value % 200) - 100) * 10 * MINUTE_MS),
  },
  /** Expires the access tokens, and makes automatic rules due. */
  advanceOneDay: {
    weight: 3,
    run({simulation}) {
      simulation.serverClock.advance(DAY_MS);
      simulation.phones.forEach(({fakes}) => fakes.clock.advance(DAY_MS));
    },
  },
  importFile: {
    weight: 2,
    run({simulation, phone, value}) {
      const rows = STATEMENT_ROWS.slice(value % 3);
      const content = ['Date,Amount,Description', ...rows].join('\n');
      const destination = {
        accountId: `accounts.${value % 2}`,
        affectsBalance: true,
      };
      simulation.startTask(
        phone,
        importFile(phone.store, content, destination),
      );
    },
  },
  undoImport: {
    weight: 1,
    run({phone: {store}}) {
      const [batch] = selectImportBatches(store.getState());
      return batch && store.dispatch(undoImport(batch.batchId));
    },
  },
  exportBackupFile: {
    weight: 2,
    run({simulation, phone}) {
      simulation.backupFile = serializeBackup(
        listStateRecords(phone),
        phone.fakes.clock.now(),
      );
    },
  },
  restoreBackupFile: {
    weight: 2,
    async run({simulation: {backupFile}, phone}) {
      if (backupFile) {
        const {records} = await parseBackup(
          new TextEncoder().encode(backupFile),
        );
        phone.store.dispatch(mergeLocalRecords(records));
      }
    },
  },
  backUpServer: {
    weight: 1,
    run: ({simulation}) =>
      (simulation.serverBackup = simulation.server.createBackup(EMAIL)),
  },
  restoreServer: {
    weight: 2,
    run: ({simulation: {server, serverBackup}}) =>
      serverBackup && server.restoreBackup(EMAIL, serverBackup),
  },
  /** Spreads a few records over several pull pages. */
  skipRevisions: {
    weight: 3,
    run: ({simulation, value}) =>
      simulation.server.skipRevisions(EMAIL, value * 4),
  },
  signOut: {
    weight: 1,
    run: ({simulation, phone}) =>
      simulation.startTask(phone, phone.store.dispatch(signOut())),
  },
  signIn: {
    weight: 4,
    run: ({simulation, phone}) =>
      simulation.startTask(
        phone,
        signInDevice(phone, simulation.server).catch(ignoreRequestError),
      ),
  },
} satisfies Record<string, Action>;
