import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useOverlays} from '../../context/OverlayContext';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';
import {navigationRef} from '../../navigation/navigationRef';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsLocked} from '../../store/lock/lockSlice';
import {preferencesChanged} from '../../store/preferencesSlice';

/** Tells the user how many entries the rules added, also in the background. */
export function useAutoRuleNotice(): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showToast} = useOverlays();
  const count = useAppSelector(state => state.preferences.unseenAutoEntryCount);
  const isLocked = useAppSelector(selectIsLocked);

  useForegroundEffect(
    useCallback(() => {
      if (count === 0 || isLocked || AppState.currentState === 'background') {
        return;
      }
      dispatch(preferencesChanged({unseenAutoEntryCount: 0}));
      showToast({
        isBackground: true,
        message: t('manage.rules.added', {count}),
        action: {
          label: t('manage.rules.view'),
          onPress: () =>
            navigationRef.navigate('Search', {
              title: t('manage.rules.title'),
              filter: {source: 'auto'},
            }),
        },
      });
    }, [count, isLocked, dispatch, showToast, t]),
  );
}
