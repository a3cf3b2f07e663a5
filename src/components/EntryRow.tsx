import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../context/FormatContext';
import {listEntryLabels} from '../domain/bookkeeping/entryDraft';
import {getDate, getTime} from '../domain/dates';
import {getSignedAmount} from '../domain/entries';
import {useRecordNames} from '../hooks/useRecordNames';
import {useAppSelector} from '../store/hooks';
import {
  selectCategoriesById,
  selectCurrentLedgerId,
  selectLabelsById,
} from '../store/records/catalogSelectors';
import type {Entry} from '../types/records';
import {AmountText} from './AmountText';
import {getEntryTile} from './recordTiles';
import {Row, type RowProps} from './Row';

interface EntryRowProps extends Omit<RowProps, 'title'> {
  entry: Entry;
  /** For lists that are not grouped by day. */
  showsDate?: boolean;
  /** Names the ledger, unless it is the one that the Bookkeeping tab shows. */
  showsLedger?: boolean;
  /** False in a list of one account's entries. A transfer always names both. */
  showsAccount?: boolean;
}

export function EntryRow({
  entry,
  showsDate = false,
  showsLedger = false,
  showsAccount = true,
  ...rowProps
}: EntryRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {getAccountName, getCategoryName, getLedgerName} = useRecordNames();
  const labelsById = useAppSelector(selectLabelsById);
  const currentLedgerId = useAppSelector(selectCurrentLedgerId);
  const category = useAppSelector(selectCategoriesById).get(
    entry.categoryId ?? '',
  );
  const isTransfer = entry.type === 'transfer';
  const categoryName = getCategoryName(entry.categoryId);
  const details = [
    showsDate && formatDate(getDate(entry.occurredAt)),
    showsLedger &&
      entry.ledgerId !== currentLedgerId &&
      getLedgerName(entry.ledgerId),
    entry.note && !isTransfer && categoryName,
    isTransfer
      ? `${getAccountName(entry.accountId)} → ${getAccountName(entry.toAccountId)}`
      : showsAccount && entry.accountId && getAccountName(entry.accountId),
    entry.source !== 'manual' && t(`common.entrySources.${entry.source}`),
    ...listEntryLabels(entry.labelIds, labelsById).map(label => label.name),
  ].filter(Boolean);
  const hasRoomForTime =
    details.length < 2 &&
    !showsDate &&
    !isTransfer &&
    entry.source === 'manual';

  return (
    <Row
      isSingleLine
      title={
        entry.note ||
        (isTransfer ? t('common.entryTypes.transfer') : categoryName)
      }
      subtitle={(hasRoomForTime
        ? [...details, getTime(entry.occurredAt)]
        : details
      ).join(' · ')}
      tile={getEntryTile(entry, category)}
      amount={
        <AmountText
          amount={getSignedAmount(entry)}
          hasPlusSign={entry.type === 'income'}
          color={entry.type === 'transfer' ? 'text' : entry.type}
        />
      }
      {...rowProps}
    />
  );
}
