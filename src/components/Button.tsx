import {Button as ElementsButton} from '@rneui/themed';
import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {fill?: ColorName; text: ColorName}
> = {
  primary: {fill: 'primary', text: 'onPrimary'},
  secondary: {fill: 'primaryContainer', text: 'accentText'},
  text: {text: 'accentText'},
  danger: {fill: 'dangerFill', text: 'onPrimary'},
  dangerText: {text: 'error'},
};

/** Keeps a footer's label on one line of a small phone. */
const MAX_LABEL_FONT_SCALE = 1.3;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** A compact button is a capsule, for use inside cards. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** For when `label` alone does not say what the button acts on. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {fill, text} = VARIANT_COLORS[variant];
  const textColor = isDisabled ? 'textSecondary' : text;
  const isCompact = size === 'compact';
  return (
    <ElementsButton
      type={fill ? 'solid' : 'clear'}
      color={fill && colors[fill]}
      radius={isCompact ? RADIUS.sheet : RADIUS.button}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      loading={isLoading}
      loadingProps={{color: colors[text], 'aria-hidden': true}}
      onPress={() => onPress()}
      containerStyle={style}
      buttonStyle={[styles.button, !isCompact && styles.regular]}>
      {icon && <Icon name={icon} size={20} color={textColor} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={textColor}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </ElementsButton>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    gap: 6,
  },
  regular: {minHeight: 50},
  label: {flexShrink: 1},
});
