import assert from 'node:assert/strict';
import {sortBy} from 'lodash-es';
import {createFakeClock} from '../../dev/fakes/clock';
import type {RecordLog} from '../../dev/server/RecordLog';
import {buildRecordSet} from '../../src/domain/records';
import {selectBalances} from '../../src/store/assets/balanceSelectors';
import {selectSignedInUser} from '../../src/store/sync/syncSelectors';
import {waitUntilSaved} from '../../src/store/storageThunks';
import type {RecordSet, StoredRecord} from '../../src/types/records';
import {createServer, EMAIL, signInDevice} from '../signIn';
import {getSyncStatus, syncInOrder} from '../syncHelpers';
import {SimulatedPhone} from './SimulatedPhone';
import {VersionLog} from './VersionLog';

export const PHONE_COUNT = 3;

export async function waitForMicrotasks(count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    await null;
  }
}

/** What the screens show, deleted records included. */
export function listStateRecords({store}: SimulatedPhone): RecordSet {
  const {records} = store.getState();
  return buildRecordSet(name =>
    sortBy(Object.values<readonly StoredRecord[]>(records[name]).flat(), 'id'),
  );
}

/**
 * Three phones and a server. Everything runs in microtasks and no timer fires,
 * so `latencies`, in microtasks, fixes the order of all events.
 */
export class Simulation {
  readonly serverClock = createFakeClock();
  readonly server = createServer(this.serverClock);
  readonly phones: SimulatedPhone[];
  serverBackup: RecordLog | null = null;
  backupFile: string | null = null;
  private readonly versionLog = new VersionLog();
  private readonly tasks = new Map<SimulatedPhone, Promise<unknown>[]>();

  constructor(latencies: number[]) {
    let latencyIndex = 0;
    const environment = {
      server: this.server,
      waitForLatency: () =>
        waitForMicrotasks(latencies[latencyIndex++ % latencies.length] ?? 0),
      onStored: (values: Record<string, string>) =>
        this.versionLog.addStoredValues(values),
    };
    this.phones = Array.from(
      {length: PHONE_COUNT},
      () => new SimulatedPhone(environment),
    );
  }

  /** The last phone starts signed out, so that a first sign-in merges its data. */
  async start(): Promise<void> {
    for (const phone of this.phones) {
      await phone.restart();
    }
    for (const phone of this.phones.slice(0, -1)) {
      await signInDevice(phone, this.server);
    }
    this.serverBackup = this.server.createBackup(EMAIL);
  }

  /** Lets `task` overlap the next steps. Its rejection fails the history. */
  startTask(phone: SimulatedPhone, task: Promise<unknown>): void {
    task.catch(() => {});
    this.tasks.set(phone, [...(this.tasks.get(phone) ?? []), task]);
  }

  async restart(phone: SimulatedPhone): Promise<void> {
    this.tasks.delete(phone);
    await phone.restart();
  }

  /** Ends all faults, and syncs until every phone has heard from every other. */
  async settle(): Promise<void> {
    await Promise.all([...this.tasks.values()].flat());
    for (const phone of this.phones) {
      phone.isOffline = false;
      phone.faults = [];
      await syncInOrder(phone);
      if (!selectSignedInUser(phone.store.getState())) {
        await signInDevice(phone, this.server);
      }
    }
    await syncInOrder(...this.phones, ...this.phones);
  }

  async assertConverged(): Promise<void> {
    const serverRecords = this.server.listRecords(EMAIL);
    const expectedRecords = buildRecordSet(name =>
      sortBy<StoredRecord>(serverRecords[name], 'id'),
    );
    const balances = this.phones.map(({store}) =>
      selectBalances(store.getState()),
    );
    for (const phone of this.phones) {
      assert.equal(getSyncStatus(phone), 'synced');
      assert.deepEqual(phone.fakes.crashReporter.errors, []);
      assert.deepEqual(listStateRecords(phone), expectedRecords);
      await phone.store.dispatch(waitUntilSaved());
      await phone.restart();
      assert.deepEqual(listStateRecords(phone), expectedRecords);
      const restartedBalances = selectBalances(phone.store.getState());
      balances.forEach(phoneBalances =>
        assert.deepEqual(phoneBalances, restartedBalances),
      );
    }
    this.versionLog.assertLatest(serverRecords);
  }
}
