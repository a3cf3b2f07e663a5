import type {TFunction} from 'i18next';
import type {Option} from '../../components/pickers/OptionList';
import type {TabOrder} from '../../types/records';

export function listTabOrderOptions(t: TFunction): Option<TabOrder>[] {
  return [
    {
      value: 'savingsFirst',
      title: t('common.tabs.Savings'),
      subtitle: t('onboarding.savingsFirst'),
      tile: {icon: 'piggy-bank-outline', color: 'blue'},
    },
    {
      value: 'booksFirst',
      title: t('common.tabs.Bookkeeping'),
      subtitle: t('onboarding.booksFirst'),
      tile: {icon: 'notebook-outline', color: 'teal'},
    },
  ];
}
