import {createEntry, createPlan} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {createServer, signInDevice} from '../../../test/signIn';
import {holdResponses} from '../../../test/support/interceptRequests';
import {getSyncStatus} from '../../../test/syncHelpers';

it.each([
  ['no records', 'restoring', {}],
  ['an entry', 'syncing', {entries: [createEntry()]}],
  ['a plan', 'syncing', {plans: [createPlan()]}],
])(
  'reports the first sync of a phone with %s as %s',
  async (_name, expectedStatus, records) => {
    const server = createServer();
    const phone = await openStore({isPremium: true, records});
    phone.services.network.backend = server;
    const responses = holdResponses(phone.services.network, '/sync/');

    const signIn = signInDevice(phone, server);
    await responses.handled;
    const status = getSyncStatus(phone);
    responses.release();
    await signIn;

    expect(status).toBe(expectedStatus);
  },
);
