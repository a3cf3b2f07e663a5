import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../theme/layout';
import {SPACING} from '../theme/tokens';
import {createStyles} from '../theme/useTheme';
import {FormScrollView} from './form/FormScrollView';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar: the place for the main action. */
  footer?: ReactNode;
  /** False when the content is a list or lays itself out. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingBottom: isTab ? 0 : insets.bottom}]}>
      {/* Edge-to-edge Android no longer resizes the window for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, {paddingTop: insets.top}]}>
        {header}
        {isScrollable ? (
          <FormScrollView contentStyle={styles.content}>
            {children}
          </FormScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
