import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';

interface JarIllustrationProps {
  size?: number;
  /** Takes the place of the tally marks. */
  icon?: IconName;
}

export function JarIllustration({
  size = 160,
  icon,
}: JarIllustrationProps): ReactElement {
  const {colors, isDark} = useTheme();
  const stroke = isDark ? colors.accentText : colors.primary;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={80} fill={colors.primaryContainer} />
        <Circle cx={80} cy={29} r={12} fill={colors.coin} />
        <Circle
          cx={80}
          cy={29}
          r={6.5}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={1.5}
        />
        <G stroke={stroke} strokeWidth={3.5} strokeLinecap="round">
          <Path
            d="M64 60h32a18 18 0 0 1 18 18v41a14 14 0 0 1-14 14H60a14 14 0 0 1-14-14V78a18 18 0 0 1 18-18z"
            fill={colors.surface}
          />
          {!icon && (
            <Path d="M67 84v27M76 84v27M85 84v27M94 84v27M60 106l41-17" />
          )}
        </G>
        <Rect x={53} y={49} width={54} height={13} rx={6} fill={stroke} />
      </Svg>
      {icon && (
        <View style={[styles.icon, {top: size * 0.48}]}>
          <Icon name={icon} size={size * 0.25} color="accentText" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {position: 'absolute', left: 0, right: 0, alignItems: 'center'},
});
