import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ToastOptions} from '../../context/OverlayContext';
import {layout} from '../../theme/layout';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {OVERLAY_ANIMATION_MS} from './Scrim';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 6000;
// Above the tab bar and the floating button, so that both stay usable.
const BOTTOM_OFFSET = 140;

interface ToastProps extends ToastOptions {
  /** While a sheet is open, whose controls are at the bottom. */
  isAtTop: boolean;
  onDismiss(): void;
}

export function Toast({
  message,
  action,
  isAtTop,
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const expireToast = useEffectEvent(onDismiss);

  useEffect(() => {
    // The keyboard would cover the toast and its Undo.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => expireToast(),
      action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message, action]);

  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
      style={[
        styles.toast,
        !action && styles.passThrough,
        isAtTop
          ? {top: insets.top + SPACING.sm}
          : {bottom: insets.bottom + BOTTOM_OFFSET},
      ]}>
      <Text color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={[layout.centered, styles.action]}>
          <Text variant="bodyStrong" color="inverseAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({colors}) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  passThrough: {pointerEvents: 'none'},
  message: {
    flexGrow: 1,
    flexBasis: 170,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  action: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg},
}));
