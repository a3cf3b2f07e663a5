import {useTranslation} from 'react-i18next';
import {useFormat} from '../context/FormatContext';
import {useAppSelector} from '../store/hooks';
import {
  selectAccountsById,
  selectCategoriesById,
  selectLedgersById,
} from '../store/records/catalogSelectors';

interface RecordNames {
  getLedgerName(id: string): string;
  getCategoryName(id: string | null): string;
  getAccountName(id: string | null): string;
}

/** Names by id. A hidden record keeps its name, and one that has not synced yet gets a placeholder. */
export function useRecordNames(): RecordNames {
  const {t} = useTranslation();
  const {getName} = useFormat();
  const ledgersById = useAppSelector(selectLedgersById);
  const categoriesById = useAppSelector(selectCategoriesById);
  const accountsById = useAppSelector(selectAccountsById);
  return {
    getLedgerName(id) {
      const ledger = ledgersById.get(id);
      return ledger ? getName(ledger) : t('bookkeeping.ledgers.unknown');
    },
    getCategoryName(id) {
      const category = categoriesById.get(id ?? '');
      return category ? getName(category) : t('common.uncategorized');
    },
    getAccountName: id =>
      id === null
        ? t('common.fields.noAccount')
        : (accountsById.get(id)?.name ?? t('common.unknownAccount')),
  };
}
