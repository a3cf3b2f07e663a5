import * as api from '../../src/types/api/sdk.gen';
import {createEntry} from '../factories';
import {createServer} from '../signIn';
import {createEveryRecord} from '../simulation/createRecord';
import {createNodeNetwork} from '../support/createNodeNetwork';
import {startServer} from '../support/startServer';
import {createEntries} from '../syncHelpers';
import {type Backend, ContractClient, createProof} from './ContractClient';

async function startInMemoryBackend() {
  const server = createServer();
  return {
    apiBaseUrl: 'http://api.invalid',
    network: server,
    getLastCode: (email: string) => server.getLastCode(email),
    stop: async () => {},
  };
}

async function startPythonBackend() {
  const {url, getSignInCode, stop} = await startServer();
  return {
    apiBaseUrl: url,
    network: createNodeNetwork(),
    getLastCode: getSignInCode,
    stop,
  };
}

function expectError(request: Promise<unknown>, status: number, code: string) {
  return expect(request).rejects.toMatchObject({
    response: {status, data: {code}},
  });
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe.each([
  ['in-memory server', startInMemoryBackend],
  ['Python server', startPythonBackend],
])('%s', (_name, startBackend) => {
  let backend: Backend & {stop(): Promise<void>};
  let user: ContractClient;

  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.stop());
  beforeEach(() => {
    user = new ContractClient(backend);
  });

  it('reports its health', async () => {
    expect((await api.getHealth(user.options)).data).toEqual({status: 'ok'});
  });

  describe('sign-in', () => {
    it('creates a user without premium', async () => {
      expect(await user.signIn()).toMatchObject({
        user: {email: user.email},
        entitlement: {premiumUntil: null, lifetime: false},
      });
    });

    it('ignores the case of the address', async () => {
      const upperCaseUser = new ContractClient(
        backend,
        user.email.toUpperCase(),
      );
      expect((await upperCaseUser.signIn()).user).toEqual(
        (await user.signIn()).user,
      );
    });

    it('refuses a malformed address', () =>
      expectError(
        new ContractClient(backend, 'sam@').requestCode(),
        400,
        'invalidRequest',
      ));

    it('accepts a code once', async () => {
      const code = await user.requestCode();
      await user.verifyCode(code);
      await expectError(user.verifyCode(code), 400, 'codeExpired');
    });

    it('invalidates a code after five wrong attempts', async () => {
      const code = await user.requestCode();
      for (let attempt = 0; attempt < 5; attempt++) {
        await expectError(
          user.verifyCode(getWrongCode(code)),
          400,
          'incorrectCode',
        );
      }
      await expectError(user.verifyCode(code), 400, 'codeExpired');
    });

    it('refuses an invalid access token', () =>
      expectError(user.pull(), 401, 'unauthorized'));

    it('closes a socket with an invalid access token', async () => {
      expect(await user.receiveMessageAfter(async () => {})).toBeNull();
    });
  });

  describe('a session', () => {
    beforeEach(() => user.signIn());

    it('accepts a refresh token again until its successor is used', async () => {
      const {refreshToken} = user.tokens;
      await user.refresh(refreshToken);
      await user.refresh((await user.refresh(refreshToken)).refreshToken);
      await expectError(user.refresh(refreshToken), 401, 'unauthorized');
    });

    it('ends at sign-out', async () => {
      const {refreshToken} = user.tokens;
      await api.signOut({...user.options, body: {refreshToken}});
      await expectError(user.refresh(refreshToken), 401, 'unauthorized');
    });

    it('ends when the user is deleted', async () => {
      expect(
        await user.receiveMessageAfter(() =>
          api.deleteCurrentUser(user.options),
        ),
      ).toBeNull();
      await expectError(api.getCurrentUser(user.options), 401, 'unauthorized');
    });

    it('cannot sync without premium', async () => {
      await expectError(user.pull(), 403, 'premiumRequired');
      await expectError(user.push({}), 403, 'premiumRequired');
    });

    it('gains premium from a purchase', async () => {
      await user.purchase();
      expect(
        (await api.getCurrentUser(user.options)).data.entitlement.lifetime,
      ).toBe(true);
    });

    it('is told of a purchase', async () => {
      expect(await user.receiveMessageAfter(() => user.purchase())).toEqual({
        type: 'entitlementChanged',
      });
    });

    it('cannot use an invalid proof', () =>
      expectError(
        user.purchase({...createProof(), proof: 'invalid'}),
        400,
        'invalidPurchase',
      ));

    it("cannot use another user's purchase", async () => {
      const [buyer, proof] = [new ContractClient(backend), createProof()];
      await buyer.signIn();
      await buyer.purchase(proof);
      await expectError(
        user.purchase(proof),
        409,
        'purchaseOwnedByAnotherUser',
      );
    });
  });

  describe('sync', () => {
    const stored = createEntry({id: 'entry', updatedAt: 5, note: 'stored'});

    beforeEach(async () => {
      await user.signIn();
      await user.purchase();
    });

    it('returns every record type unchanged', async () => {
      const records = createEveryRecord();
      await user.push(records);
      expect((await user.pull()).records).toEqual(records);
    });

    it('returns a note of 200 emoji', async () => {
      const entries = [createEntry({note: '🍜'.repeat(200)})];
      await user.push({entries});
      expect((await user.pull()).records.entries).toEqual(entries);
    });

    it('replaces a record with a later version', async () => {
      await user.push({entries: [stored]});
      await user.push({entries: [{...stored, updatedAt: 6, note: 'later'}]});
      expect((await user.pull()).records.entries).toMatchObject([
        {note: 'later'},
      ]);
    });

    it.each([4, 5])(
      'keeps and returns its version 5 against version %i',
      async updatedAt => {
        await user.push({entries: [stored]});
        const response = await user.push({
          entries: [{...stored, updatedAt, note: 'pushed'}],
        });
        expect(response).toMatchObject({
          previousRevision: 1,
          revision: 1,
          keptRecords: {entries: [stored]},
        });
      },
    );

    it.each([{amount: '1.005'}, {note: 'a\0b'}, {unknownField: 1}])(
      'rejects %j by itself',
      async fields => {
        const {rejections} = await user.push({
          entries: [stored, {...createEntry({id: 'invalid'}), ...fields}],
        });
        expect(rejections).toMatchObject([
          {collection: 'entries', index: 1, id: 'invalid'},
        ]);
        expect((await user.pull()).records.entries).toEqual([stored]);
      },
    );

    it('refuses more than 1,000 records', () =>
      expectError(
        user.push({entries: createEntries(1001)}),
        400,
        'invalidRequest',
      ));

    it('pages by revision', async () => {
      await user.push({entries: createEntries(5)});
      expect(await user.pull(0, 3)).toMatchObject({
        cursor: 3,
        hasMore: true,
        remainingCount: 2,
        records: {entries: {length: 3}},
      });
      expect(await user.pull(3, 3)).toMatchObject({
        cursor: 5,
        hasMore: false,
        remainingCount: 0,
        records: {entries: {length: 2}},
      });
    });

    it("returns none of another user's records", async () => {
      await user.push({entries: [stored]});
      const otherUser = new ContractClient(backend);
      await otherUser.signIn();
      await otherUser.purchase();
      expect((await otherUser.pull()).records.entries).toEqual([]);
    });

    it('announces the revision of a push', async () => {
      const message = await user.receiveMessageAfter(() =>
        user.push({entries: [stored]}),
      );
      expect(message).toEqual({type: 'recordsChanged', revision: 1});
    });

    it('asks an older app to update', async () => {
      user.formatVersion -= 1;
      await expectError(user.pull(), 426, 'appUpdateRequired');
    });
  });
});
