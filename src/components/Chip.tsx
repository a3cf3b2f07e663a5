import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {layout} from '../theme/layout';
import {type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Adds the arrow of a chip that opens a sheet. */
  hasMenu?: boolean;
  isSelected?: boolean;
  /** The unselected fill. On a card, use `surfaceVariant`. */
  fill?: ColorName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  hasMenu = false,
  isSelected,
  fill = 'surface',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const {colors} = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  const isToggle = isSelected !== undefined;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        {backgroundColor: colors[isSelected ? 'primary' : fill]},
      ]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        style={layout.shrink}>
        {label}
      </Text>
      {hasMenu && <Icon name="menu-down" size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.capsule,
  },
});
