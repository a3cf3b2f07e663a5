import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useBackHandler} from '../../hooks/useBackHandler';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';

export const OVERLAY_ANIMATION_MS = 200;

/** Dims what is behind an overlay, and dismisses it on a tap or on Android's Back. */
export function Scrim({onDismiss}: {onDismiss(): void}): ReactElement {
  const {colors} = useTheme();
  useBackHandler(onDismiss);
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
      exiting={FadeOut.duration(OVERLAY_ANIMATION_MS)}
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}>
      <Pressable
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={layout.fill}
      />
    </Animated.View>
  );
}
