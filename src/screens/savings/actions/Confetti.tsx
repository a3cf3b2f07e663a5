import {times} from 'lodash-es';
import {type PropsWithChildren, type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {layout} from '../../../theme/layout';
import {useTheme} from '../../../theme/useTheme';

const PIECE_COUNT = 28;
const BURST_DURATION_MS = 1100;
// In radians. Successive multiples never line up, so the pieces look scattered.
const GOLDEN_ANGLE = 2.39996;

interface PieceProps {
  index: number;
  color: string | undefined;
  /** From 0, at the centre, to 1. */
  burstRatio: SharedValue<number>;
}

function Piece({index, color, burstRatio}: PieceProps): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const spread = index / PIECE_COUNT;
  const x = Math.cos(angle) * (84 + 60 * spread);
  const y = Math.sin(angle) * 72;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: x * burstRatio.get()},
      {translateY: y * burstRatio.get()},
      {rotate: `${index * 47 * burstRatio.get()}deg`},
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.piece,
        index % 3 === 0 && styles.roundPiece,
        {backgroundColor: color},
        animatedStyle,
      ]}
    />
  );
}

/** Bursts out from behind `children` and stays. With reduced motion it appears at rest. */
export function Confetti({children}: PropsWithChildren): ReactElement {
  const {palette, colors} = useTheme();
  const pieceColors = [
    colors.coin,
    palette.pink,
    palette.teal,
    palette.purple,
    palette.blue,
  ];
  const burstRatio = useSharedValue(0);
  useEffect(() => {
    burstRatio.set(
      withTiming(1, {
        duration: BURST_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [burstRatio]);
  return (
    <View aria-hidden style={[layout.centered, styles.container]}>
      {times(PIECE_COUNT, index => (
        <Piece
          key={index}
          index={index}
          color={pieceColors[index % pieceColors.length]}
          burstRatio={burstRatio}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {height: 160},
  piece: {position: 'absolute', width: 6, height: 12, borderRadius: 2},
  roundPiece: {width: 8, height: 8, borderRadius: 4},
});
