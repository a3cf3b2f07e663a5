import type {InMemoryServer} from '../../dev/server/InMemoryServer';
import {createAutoRule} from '../../test/factories';
import type {TestDevice} from '../../test/openStore';
import {createServer, EMAIL, openSignedInStore} from '../../test/signIn';
import {listEntries, syncInOrder} from '../../test/syncHelpers';
import {getAppStore} from './appStore';
import {runBackgroundWork} from './backgroundWork';
import {saveRecords} from './records/recordThunks';
import {waitUntilSaved} from './storageThunks';

const salaryRule = createAutoRule({
  id: 'salary',
  type: 'income',
  repeat: 'monthly',
  anchorDate: '2027-02-25',
  effectiveFrom: '2027-02-25',
});

let server: InMemoryServer;
let phone: TestDevice;

beforeEach(async () => {
  server = createServer();
  phone = await openSignedInStore(server, {records: {autoRules: [salaryRule]}});
});

it("uploads a rule's entry from a process without any UI", async () => {
  await phone.store.dispatch(waitUntilSaved());
  await getAppStore({...phone.services}).dispatch(runBackgroundWork());
  expect(server.listRecords(EMAIL).entries).toMatchObject([
    {id: 'salary:2027-02-25'},
  ]);
});

it('pulls before it runs the rules', async () => {
  const tablet = await openSignedInStore(server);
  tablet.store.dispatch(
    saveRecords({autoRules: [{...salaryRule, deleted: true}]}),
  );
  await syncInOrder(tablet);
  await phone.store.dispatch(runBackgroundWork());
  expect(listEntries(phone)).toEqual([]);
});

it('leaves one entry when two offline phones run the same rule', async () => {
  const devices = [phone, await openSignedInStore(server)];
  for (const {store, services} of devices) {
    services.network.backend = null;
    await store.dispatch(runBackgroundWork());
    services.network.backend = server;
  }
  expect(devices.map(device => listEntries(device).length)).toEqual([1, 1]);
  await syncInOrder(...devices, ...devices);
  expect(devices.map(device => listEntries(device).length)).toEqual([1, 1]);
});

it("keeps February's entry deleted when a second phone restores and runs rules", async () => {
  await phone.store.dispatch(runBackgroundWork());
  const entries = listEntries(phone).map(entry => ({...entry, deleted: true}));
  phone.store.dispatch(saveRecords({entries}));
  await syncInOrder(phone);
  const tablet = await openSignedInStore(server);
  await tablet.store.dispatch(runBackgroundWork());
  expect(listEntries(tablet)).toMatchObject([
    {id: 'salary:2027-02-25', deleted: true},
  ]);
});
