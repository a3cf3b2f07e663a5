import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {selectAreBalancesHidden} from '../../store/assets/balanceSelectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {preferencesChanged} from '../../store/preferencesSlice';

export function BalanceVisibilityButton(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isHidden = useAppSelector(selectAreBalancesHidden);
  return (
    <IconButton
      icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(isHidden ? 'assets.showBalances' : 'assets.hideBalances')}
      onPress={() => dispatch(preferencesChanged({hideBalances: !isHidden}))}
    />
  );
}
