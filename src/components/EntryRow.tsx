import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../context/FormatContext';
import {getDate, getTime} from '../domain/dates';
import {getSignedAmount} from '../domain/entries';
import {useAppSelector} from '../store/hooks';
import {
  selectAccountsById,
  selectCategoriesById,
} from '../store/records/catalogSelectors';
import type {Entry} from '../types/records';
import {AmountText} from './AmountText';
import {getEntryTile} from './recordTiles';
import {Row, type RowProps} from './Row';

interface EntryRowProps extends Omit<RowProps, 'title'> {
  entry: Entry;
  /** For lists that are not grouped by day. */
  showsDate?: boolean;
}

export function EntryRow({
  entry,
  showsDate = false,
  ...rowProps
}: EntryRowProps): ReactElement {
  const {t} = useTranslation();
  const {getName, formatDate} = useFormat();
  const accountsById = useAppSelector(selectAccountsById);
  const category = useAppSelector(selectCategoriesById).get(
    entry.categoryId ?? '',
  );
  const isTransfer = entry.type === 'transfer';

  const getAccountName = (id: string | null): string =>
    id === null
      ? ''
      : (accountsById.get(id)?.name ?? t('common.unknownAccount'));
  const categoryName = category ? getName(category) : t('common.uncategorized');
  const details = [
    showsDate && formatDate(getDate(entry.occurredAt)),
    entry.note && !isTransfer && categoryName,
    isTransfer
      ? `${getAccountName(entry.accountId)} → ${getAccountName(entry.toAccountId)}`
      : getAccountName(entry.accountId),
    entry.source !== 'manual' && t(`common.entrySources.${entry.source}`),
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
      trailing={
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
