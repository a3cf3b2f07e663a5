import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Notice} from '../../components/Notice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {eraseFailureChanged} from '../../store/storageSlice';
import {retryWrite} from '../../store/storageThunks';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';

/** Stays above every screen while changes are not stored. */
export function StorageFailureBanner({
  children,
}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const {hasWriteFailed, hasEraseFailed} = useAppSelector(
    state => state.storage,
  );
  const isShown = hasWriteFailed || hasEraseFailed;
  return (
    <View style={layout.fill}>
      {isShown && (
        <View
          style={{
            paddingTop: insets.top,
            backgroundColor: colors.errorContainer,
          }}>
          {hasWriteFailed ? (
            <Notice
              tone="error"
              message={t('recovery.writeFailed')}
              action={{
                label: t('common.actions.retry'),
                onPress: () => dispatch(retryWrite()),
              }}
            />
          ) : (
            <Notice
              tone="error"
              message={t('recovery.eraseFailed')}
              action={{
                label: t('common.actions.ok'),
                onPress: () => dispatch(eraseFailureChanged(false)),
              }}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext.Provider
        value={isShown ? {...insets, top: 0} : insets}>
        <View style={layout.fill}>{children}</View>
      </SafeAreaInsetsContext.Provider>
    </View>
  );
}
