import type {TFunction} from 'i18next';
import {z} from 'zod';
import {
  getAmountErrorMessage,
  noteSchema,
} from '../../../components/form/fieldSchemas';
import type {LocalDateTime} from '../../../domain/dates';
import {parseExpression} from '../../../domain/keypad';
import {type Amount, getAbsoluteAmount} from '../../../domain/money';
import {selectBalance} from '../../../store/assets/balanceSelectors';
import {
  selectDefaultAccountId,
  selectDefaultCategoryId,
  selectNoteCategoryId,
} from '../../../store/entries/entryEditorSelectors';
import {
  selectAccounts,
  selectCurrentLedgerId,
} from '../../../store/records/catalogSelectors';
import type {RootState} from '../../../store/types';
import type {CategoryType, Entry, EntryType} from '../../../types/records';

export interface EntryFormValues {
  type: EntryType;
  /** What was typed on the keypad, such as "12.5+6". */
  expression: string;
  ledgerId: string;
  /** One for each type, so that switching the type and back loses no choice. */
  categoryIds: Record<CategoryType, string | null>;
  /** The category that the note last had, which applies until the user chooses one. */
  noteCategoryId: string | null;
  isCategoryChosen: boolean;
  accountId: string | null;
  toAccountId: string | null;
  /** Null stands for the time of saving. */
  occurredAt: LocalDateTime | null;
  labelIds: string[];
  note: string;
}

export type EntryFormOutput = EntryFormValues & {amount: Amount};

export function getCategoryId(values: EntryFormValues): string | null {
  return values.type === 'transfer'
    ? null
    : (values.noteCategoryId ?? values.categoryIds[values.type]);
}

export function findNoteCategoryId(
  state: RootState,
  {isCategoryChosen, type, note}: EntryFormValues,
): string | null {
  return isCategoryChosen || type === 'transfer' || note === ''
    ? null
    : (selectNoteCategoryId(state, type, note) ?? null);
}

export function createNewEntryValues(state: RootState): EntryFormValues {
  return {
    type: 'expense',
    expression: '',
    ledgerId: selectCurrentLedgerId(state),
    categoryIds: {
      expense: selectDefaultCategoryId(state, 'expense'),
      income: selectDefaultCategoryId(state, 'income'),
    },
    noteCategoryId: null,
    isCategoryChosen: false,
    accountId: selectDefaultAccountId(state),
    toAccountId: null,
    occurredAt: null,
    labelIds: [],
    note: '',
  };
}

/** Without trailing zeros, so that backspace removes a digit that matters. */
function toExpression(amount: Amount): string {
  return amount.replace(/\.00$|0$/, '');
}

/** A transfer of all that `cardId` owes, from the first account that is not a card. */
export function createRepaymentValues(
  state: RootState,
  cardId: string,
): EntryFormValues {
  const owedAmount = getAbsoluteAmount(selectBalance(state, cardId));
  return {
    ...createNewEntryValues(state),
    type: 'transfer',
    expression: state.preferences.hideBalances ? '' : toExpression(owedAmount),
    accountId:
      selectAccounts(state).find(({kind}) => kind !== 'card')?.id ?? null,
    toAccountId: cardId,
  };
}

export function createStoredEntryValues(
  state: RootState,
  entry: Entry,
): EntryFormValues {
  const defaults = createNewEntryValues(state);
  return {
    ...defaults,
    type: entry.type,
    expression: toExpression(entry.amount),
    ledgerId: entry.ledgerId,
    categoryIds: {...defaults.categoryIds, [entry.type]: entry.categoryId},
    isCategoryChosen: true,
    accountId: entry.accountId,
    toAccountId: entry.toAccountId,
    occurredAt: entry.occurredAt,
    labelIds: entry.labelIds,
    note: entry.note,
  };
}

function getTransferError(
  t: TFunction,
  {accountId, toAccountId}: EntryFormValues,
): string | null {
  if (accountId === null || toAccountId === null) {
    return t('bookkeeping.editor.accountsRequired');
  }
  return accountId === toAccountId
    ? t('bookkeeping.editor.accountsEqual')
    : null;
}

export function createEntrySchema(t: TFunction): z.ZodType<EntryFormOutput> {
  return z.custom<EntryFormValues>().transform((values, context) => {
    const addIssue = (name: keyof EntryFormValues, message: string): void =>
      context.addIssue({code: 'custom', path: [name], message});
    const transferError =
      values.type === 'transfer' && getTransferError(t, values);
    if (transferError) {
      addIssue('toAccountId', transferError);
    }
    const {amount, error} = parseExpression(values.expression);
    if (error) {
      const label = t('common.fields.amount');
      addIssue('expression', getAmountErrorMessage(t, label, error));
      return z.NEVER;
    }
    return {...values, amount, note: noteSchema.parse(values.note)};
  });
}
