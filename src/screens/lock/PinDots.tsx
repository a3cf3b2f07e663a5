import {range} from 'lodash-es';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {useServices} from '../../context/ServicesContext';
import {SPACING} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 55;

interface PinDotsProps {
  dotCount: number;
  filledCount: number;
  /** Each increase shakes the dots. */
  rejectionCount: number;
}

export function PinDots({
  dotCount,
  filledCount,
  rejectionCount,
}: PinDotsProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  useEffect(() => {
    if (rejectionCount > 0) {
      haptics.trigger('error');
      offset.set(
        withSequence(
          ...SHAKE_OFFSETS.map(x => withTiming(x, {duration: SHAKE_STEP_MS})),
        ),
      );
    }
  }, [haptics, offset, rejectionCount]);
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('lock.digitsEntered', {count: filledCount})}
      style={[styles.dots, shakeStyle]}>
      {range(dotCount).map(index => (
        <View
          key={index}
          style={[styles.dot, index < filledCount && styles.filled]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({colors}) => ({
  dots: {flexDirection: 'row', gap: SPACING.lg, paddingVertical: SPACING.xs},
  dot: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  filled: {borderColor: colors.accentText, backgroundColor: colors.accentText},
}));
