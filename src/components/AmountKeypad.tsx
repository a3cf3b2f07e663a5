import {memo, type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOverlays} from '../context/OverlayContext';
import {useServices} from '../context/ServicesContext';
import {isOperator, type KeypadKey} from '../domain/keypad';
import {layout} from '../theme/layout';
import {MIN_TOUCH_SIZE, RADIUS} from '../theme/tokens';
import {createStyles} from '../theme/useTheme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const KEY_ROWS: KeypadKey[][] = [
  ['7', '8', '9', '÷'],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '−'],
  ['.', '0', 'backspace', '+'],
];

interface AmountKeypadProps {
  /** Pass the key to `applyKey`. With a stable function, typing renders no key again. */
  onKey(key: KeypadKey): void;
  keyHeight?: number;
}

export const AmountKeypad = memo(function AmountKeypadContent({
  onKey,
  keyHeight = MIN_TOUCH_SIZE,
}: AmountKeypadProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {haptics} = useServices();
  const {dismissToast} = useOverlays();
  // A toast would cover the keys, and its Undo would take a tap meant for one.
  useEffect(dismissToast, [dismissToast]);
  const labels: Partial<Record<KeypadKey, string>> = {
    '.': t('common.keypad.point'),
    '+': t('common.keypad.plus'),
    '−': t('common.keypad.minus'),
    '×': t('common.keypad.times'),
    '÷': t('common.keypad.divide'),
    backspace: t('common.keypad.backspace'),
  };
  const pressKey = (key: KeypadKey): void => {
    haptics.trigger('selection');
    onKey(key);
  };
  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={labels[key] ?? key}
              onPress={() => pressKey(key)}
              onLongPress={
                key === 'backspace' ? () => pressKey('clear') : undefined
              }
              style={[
                layout.centered,
                styles.key,
                isOperator(key) && styles.operator,
                {height: keyHeight},
              ]}>
              {key === 'backspace' ? (
                <Icon name="backspace-outline" />
              ) : (
                <Text
                  variant="key"
                  color={isOperator(key) ? 'accentText' : 'text'}
                  maxFontSizeMultiplier={1.2}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyles(({colors}) => ({
  keypad: {gap: 6},
  row: {flexDirection: 'row', gap: 6},
  key: {flex: 1, borderRadius: RADIUS.tile, backgroundColor: colors.surface},
  operator: {backgroundColor: colors.primaryContainer},
}));
