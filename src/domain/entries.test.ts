import {createEntry} from '../../test/factories';
import {calculateEntryTotals, compareEntriesNewestFirst} from './entries';

it('subtracts expenses from income', () => {
  expect(
    calculateEntryTotals([
      createEntry({type: 'income', amount: '20.00'}),
      createEntry({amount: '12.50'}),
      createEntry({amount: '8.00'}),
    ]),
  ).toEqual({income: '20.00', expense: '20.50', balance: '-0.50'});
});

it('counts a transfer in no total', () => {
  expect(calculateEntryTotals([createEntry({type: 'transfer'})])).toEqual({
    income: '0.00',
    expense: '0.00',
    balance: '0.00',
  });
});

it('sorts by time, then by id, so that every phone shows one order', () => {
  const entries = [
    createEntry({id: 'c', occurredAt: '2027-03-11T23:59:59'}),
    createEntry({id: 'a'}),
    createEntry({id: 'b'}),
  ];
  expect(entries.sort(compareEntriesNewestFirst).map(({id}) => id)).toEqual([
    'b',
    'a',
    'c',
  ]);
});
