import {getChangedFields} from './changedFields';

const ORIGINAL = {type: 'expense', category: 'food', labels: ['a'], note: ''};
const LINKED_KEYS = ['type', 'category'] as const;

it('returns only the fields whose value differs', () => {
  const edited = {...ORIGINAL, labels: ['a'], note: 'Lunch'};
  expect(getChangedFields(ORIGINAL, edited, LINKED_KEYS)).toEqual({
    note: 'Lunch',
  });
});

it('returns all linked fields when one of them differs', () => {
  const edited = {...ORIGINAL, category: 'fun'};
  expect(getChangedFields(ORIGINAL, edited, LINKED_KEYS)).toEqual({
    type: 'expense',
    category: 'fun',
  });
});
