import {createAccount} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {saveRecords} from '../records/recordThunks';
import {
  openStatement,
  proposeDestination,
  rememberMapping,
} from './importThunks';

const createBill = row => `Date,Note,Amount\n${row}`;
const FARE_BILL = createBill('2027-03-04,Fare,-2.90');
const ACCOUNT = createAccount();
const DESTINATION = {accountId: ACCOUNT.id, usesFileAccounts: false};

const openText = (store, text, options) =>
  store.dispatch(openStatement(Buffer.from(text), options));

async function rememberChoices(text, fields) {
  const {store} = await openStore();
  const opened = await openText(store, text);
  store.dispatch(
    rememberMapping(
      {...opened, mapping: {...opened.mapping, ...fields}},
      DESTINATION,
    ),
  );
  return store;
}

it('answers the questions of a later file with the same header', async () => {
  const store = await rememberChoices(createBill('03/04/2027,Pay,5'), {
    dateOrder: 'MDY',
    sign: 'positiveIsIncome',
  });

  expect(await openText(store, createBill('05/06/2027,Tip,7'))).toMatchObject({
    ambiguousFields: [],
    mapping: {dateOrder: 'MDY', sign: 'positiveIsIncome'},
  });
});

it('yields to a file that shows another format', async () => {
  const store = await rememberChoices(createBill('03/04/2027,Tea,5'), {
    dateOrder: 'MDY',
    sign: 'positiveIsExpense',
  });

  expect(
    (await openText(store, createBill('25/06/2027,Tea,-7\n'.repeat(5))))
      .mapping,
  ).toMatchObject({
    dateOrder: 'DMY',
    sign: 'positiveIsIncome',
  });
});

it.each([
  ['a bank', '2027-03-04,Tea,-7\n'.repeat(5), '2027-03-05,Shop,5'],
  ['a card', '2027-03-04,Tea,7', '2027-03-05,Shop,-5'],
])(
  'asks again when a file suggests the opposite of the sign of %s',
  async (_, firstRows, laterRows) => {
    const store = await rememberChoices(createBill(firstRows), {});

    expect(
      (await openText(store, createBill(laterRows))).ambiguousFields,
    ).toEqual(['sign']);
  },
);

it('keeps changed columns', async () => {
  const columns = {date: 0, merchant: 1, amount: 2};
  const store = await rememberChoices(FARE_BILL, {columns});

  expect((await openText(store, FARE_BILL)).mapping.columns).toEqual(columns);
});

it('keeps a changed encoding', async () => {
  const {store} = await openStore();
  store.dispatch(
    rememberMapping(
      await openText(store, FARE_BILL, {encoding: 'windows-1250'}),
      DESTINATION,
    ),
  );

  expect((await openText(store, FARE_BILL)).statement.encoding).toBe(
    'windows-1250',
  );
});

describe('the account', () => {
  async function proposeAccountId(text, account) {
    const store = await rememberChoices(FARE_BILL, {});
    store.dispatch(saveRecords({accounts: [account]}));
    const {statement} = await openText(store, text);
    return store.dispatch(proposeDestination(statement)).accountId;
  }

  it('is that of the last import with the same header', async () => {
    expect(await proposeAccountId(FARE_BILL, ACCOUNT)).toBe(ACCOUNT.id);
  });

  it('is not proposed for another header', async () => {
    expect(
      await proposeAccountId(FARE_BILL.replace('Note', 'Payee'), ACCOUNT),
    ).toBeNull();
  });

  it('is not proposed once it is hidden', async () => {
    expect(
      await proposeAccountId(FARE_BILL, {...ACCOUNT, deleted: true}),
    ).toBeNull();
  });
});
