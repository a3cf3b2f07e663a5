import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {JarIllustration} from '../../components/JarIllustration';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../context/ServicesContext';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import {PinDots} from './PinDots';

const DIGIT_ROWS = ['123', '456', '789'];

/** The first entry that fits the window keeps the whole keypad on screen. */
const SIZES = [
  {minHeight: 820, keySize: 76, gap: SPACING.lg, illustrationSize: 96},
  {minHeight: 740, keySize: 68, gap: SPACING.md, illustrationSize: 64},
  {minHeight: 640, keySize: 64, gap: SPACING.md, illustrationSize: 0},
];
const SMALLEST_SIZE = {keySize: 54, gap: 6, illustrationSize: 0};

export interface PinKey {
  label: string;
  /** Shown instead of `label`. */
  icon?: IconName;
  onPress(): void;
}

interface PinPadProps {
  title: string;
  message?: string;
  isError?: boolean;
  pin: string;
  dotCount: number;
  maxLength?: number;
  /** Increase it when a PIN is refused. */
  rejectionCount: number;
  isDisabled?: boolean;
  /** Sits left of the zero. */
  extraKey?: PinKey;
  onChange(pin: string): void;
}

function Key({
  label,
  icon,
  size,
  isDisabled,
  onPress,
}: PinKey & {size: number; isDisabled: boolean}): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        layout.centered,
        {width: size, height: size, borderRadius: size / 2},
        !icon && {backgroundColor: colors.surface},
      ]}>
      {icon ? (
        <Icon name={icon} size={26} />
      ) : (
        <Text variant="key">{label}</Text>
      )}
    </Touchable>
  );
}

export function PinPad({
  title,
  message = '',
  isError = false,
  pin,
  dotCount,
  maxLength = dotCount,
  rejectionCount,
  isDisabled = false,
  extraKey,
  onChange,
}: PinPadProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {height} = useWindowDimensions();
  const {keySize, gap, illustrationSize} =
    SIZES.find(({minHeight}) => height >= minHeight) ?? SMALLEST_SIZE;
  const keyProps = {size: keySize, isDisabled};

  // Once for each refusal: a live region would read every second of a countdown.
  const announceMessage = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(message),
  );
  useEffect(() => {
    if (rejectionCount > 0) {
      announceMessage();
    }
  }, [rejectionCount]);

  const renderDigit = (digit: string): ReactElement => (
    <Key
      key={digit}
      {...keyProps}
      label={digit}
      onPress={() => {
        if (pin.length < maxLength) {
          haptics.trigger('selection');
          onChange(pin + digit);
        }
      }}
    />
  );

  return (
    <View style={[layout.centered, styles.pad, {gap}]}>
      {illustrationSize > 0 && <JarIllustration size={illustrationSize} />}
      <Text role="heading" variant="title" align="center" shrinksToFit>
        {title}
      </Text>
      <PinDots
        dotCount={dotCount}
        filledCount={pin.length}
        rejectionCount={rejectionCount}
      />
      <Text
        variant="caption"
        color={isError ? 'error' : 'textSecondary'}
        align="center"
        style={styles.message}>
        {message}
      </Text>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? (
          <Key {...keyProps} {...extraKey} />
        ) : (
          <View style={{width: keySize}} />
        )}
        {renderDigit('0')}
        <Key
          {...keyProps}
          label={t('common.keypad.backspace')}
          icon="backspace-outline"
          onPress={() => onChange(pin.slice(0, -1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {flexGrow: 1},
  // Reserves two lines, so that a message does not move the keys.
  message: {minHeight: 32},
  row: {flexDirection: 'row', gap: SPACING.xl},
});
