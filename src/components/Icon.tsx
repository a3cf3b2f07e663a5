import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../theme/layout';
import {applyOpacity, type ColorName} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import type {PaletteColor} from '../types/records';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export const Icon = memo(function IconContent({
  name,
  size = 24,
  color = 'text',
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
});

export interface IconTileProps {
  /** A string, because records store icon names as text. */
  icon: IconName | (string & {});
  color: PaletteColor;
  size?: number;
  isFilled?: boolean;
}

export const IconTile = memo(function IconTileContent({
  icon,
  color,
  size = 40,
  isFilled = false,
}: IconTileProps): ReactElement {
  const {colors, palette} = useTheme();
  const backgroundColor = isFilled
    ? palette[color]
    : applyOpacity(palette[color]);
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        {width: size, height: size, borderRadius: size * 0.3, backgroundColor},
      ]}>
      <MaterialDesignIcons
        name={icon as IconName}
        size={size * 0.55}
        color={isFilled ? colors.surface : palette[color]}
      />
    </View>
  );
});
