import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {Amount} from '../../domain/money';
import type {EntryFilter} from '../../domain/search/entryFilter';
import {useRecordNames} from '../../hooks/useRecordNames';
import {useAppSelector} from '../../store/hooks';
import {selectLabelsById} from '../../store/records/catalogSelectors';

/** The fields of `EntryFilter` that each chip sets, in the chips' order. */
export const FILTER_FIELDS = {
  dates: ['startDate', 'endDate'],
  type: ['type'],
  category: ['categoryId', 'excludesSubcategories'],
  ledger: ['ledgerId'],
  account: ['accountId'],
  label: ['labelId', 'missingLabelKind'],
  amount: ['minAmount', 'maxAmount'],
  source: ['source'],
} satisfies Record<string, (keyof EntryFilter)[]>;

export type FilterName = keyof typeof FILTER_FIELDS;

/** The text of each chip, or undefined where `filter` sets none of its fields. */
export function useFilterTexts(
  filter: EntryFilter,
): Record<FilterName, string | undefined> {
  const {t} = useTranslation();
  const {formatDate, formatDateRange, formatMoney} = useFormat();
  const {getLedgerName, getCategoryName, getAccountName} = useRecordNames();
  const labelsById = useAppSelector(selectLabelsById);
  const {ledgerId, type, source, categoryId, accountId, labelId} = filter;
  const {missingLabelKind, startDate, endDate, minAmount, maxAmount} = filter;

  const describeDates = (): string | undefined => {
    if (startDate && endDate) {
      return formatDateRange({startDate, endDate});
    }
    return startDate
      ? t('bookkeeping.search.fromDate', {date: formatDate(startDate)})
      : endDate &&
          t('bookkeeping.search.untilDate', {date: formatDate(endDate)});
  };
  const formatLimit = (amount: Amount): string =>
    formatMoney(amount, {trimsZeroCents: true});
  const describeAmounts = (): string | undefined => {
    if (minAmount && maxAmount) {
      return `${formatLimit(minAmount)} – ${formatLimit(maxAmount)}`;
    }
    return minAmount
      ? `≥ ${formatLimit(minAmount)}`
      : maxAmount && `≤ ${formatLimit(maxAmount)}`;
  };
  const labelTexts = [
    labelId &&
      (labelsById.get(labelId)?.name ?? t('bookkeeping.search.filters.label')),
    missingLabelKind && t(`bookkeeping.search.missing.${missingLabelKind}`),
  ];

  return {
    dates: describeDates(),
    type: type && t(`common.entryTypes.${type}`),
    category:
      categoryId &&
      (filter.excludesSubcategories
        ? t('bookkeeping.search.onlyCategory', {
            name: getCategoryName(categoryId),
          })
        : getCategoryName(categoryId)),
    ledger: ledgerId && getLedgerName(ledgerId),
    account: accountId && getAccountName(accountId),
    label: labelTexts.filter(Boolean).join(' · ') || undefined,
    amount: describeAmounts(),
    source: source && t(`bookkeeping.search.sources.${source}`),
  };
}
