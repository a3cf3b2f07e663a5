import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {toLocalDate} from '../../domain/dates';
import {useAppSelector} from '../../store/hooks';
import {selectHasLifetime, selectIsPremium} from '../../store/premiumSelectors';

/** The user's tier in words, or null on the free tier. */
export function usePremiumStatus(): string | null {
  const {t} = useTranslation();
  const {formatFullDate} = useFormat();
  const isPremium = useAppSelector(selectIsPremium);
  const hasLifetime = useAppSelector(selectHasLifetime);
  const entitlements = [
    useAppSelector(state => state.preferences.storeEntitlement),
    useAppSelector(state => state.preferences.accountEntitlement),
  ];
  if (!isPremium) {
    return null;
  }
  if (hasLifetime) {
    return t('premium.status.lifetime');
  }
  const endMs = Math.max(
    ...entitlements.map(({premiumUntil}) => premiumUntil ?? 0),
  );
  return t('premium.status.yearly', {date: formatFullDate(toLocalDate(endMs))});
}
