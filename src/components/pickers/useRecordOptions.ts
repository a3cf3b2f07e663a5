import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {ZERO_AMOUNT} from '../../domain/money';
import {selectBalances} from '../../store/assets/balanceSelectors';
import {useAppStore} from '../../store/hooks';
import {
  selectAccounts,
  selectCategoryTree,
  selectLedgers,
} from '../../store/records/catalogSelectors';
import type {CategoryType} from '../../types/records';
import {ACCOUNT_TILES, getRecordTile} from '../recordTiles';
import type {Option} from './OptionList';

interface RecordOptions {
  listLedgerOptions(): Option<string>[];
  listCategoryOptions(type: CategoryType): Option<string>[];
  listAccountOptions(): Option<string>[];
  /** The accounts, then "No account". */
  listOptionalAccountOptions(): Option<string | null>[];
}

/** Options for `pickOption`, read from the store when a sheet opens. */
export function useRecordOptions(): RecordOptions {
  const {t} = useTranslation();
  const {getName, formatBalance} = useFormat();
  const store = useAppStore();

  const listAccountOptions = (): Option<string>[] => {
    const balances = selectBalances(store.getState());
    return selectAccounts(store.getState()).map(account => ({
      value: account.id,
      title: account.name,
      subtitle: formatBalance(balances.get(account.id) ?? ZERO_AMOUNT),
      tile: ACCOUNT_TILES[account.kind],
    }));
  };

  return {
    listAccountOptions,
    listOptionalAccountOptions: () => [
      ...listAccountOptions(),
      {
        value: null,
        title: t('common.fields.noAccount'),
        tile: {icon: 'cancel', color: 'grey'},
      },
    ],
    listLedgerOptions: () =>
      selectLedgers(store.getState()).map(ledger => ({
        value: ledger.id,
        title: getName(ledger),
        tile: getRecordTile(ledger),
      })),
    listCategoryOptions: type =>
      selectCategoryTree(store.getState(), type).flatMap(
        ({category: parent, subcategories}) =>
          [parent, ...subcategories].map(category => ({
            value: category.id,
            title: getName(category),
            subtitle: category === parent ? undefined : getName(parent),
            tile: getRecordTile(category),
          })),
      ),
  };
}
