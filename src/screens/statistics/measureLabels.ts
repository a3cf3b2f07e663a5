export const MEASURE_LABEL_KEYS = {
  expense: 'common.entryTypes.expense',
  income: 'common.entryTypes.income',
  balance: 'common.balance',
} as const;
