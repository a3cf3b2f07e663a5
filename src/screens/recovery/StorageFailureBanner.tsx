import {type PropsWithChildren, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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

/**
 * Stays above every screen while changes are not stored. It enlarges the top
 * inset instead of moving the screens down, because `KeyboardAvoidingView`
 * assumes that its parent starts at the top of the window.
 */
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
  const [height, setHeight] = useState(insets.top);
  const isShown = hasWriteFailed || hasEraseFailed;
  return (
    <View style={layout.fill}>
      {isShown && (
        <View
          onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
          style={[
            styles.banner,
            {
              paddingTop: insets.top,
              backgroundColor: colors.errorContainer,
            },
          ]}>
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
        value={isShown ? {...insets, top: height} : insets}>
        <View style={layout.fill}>{children}</View>
      </SafeAreaInsetsContext.Provider>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
});
