import {times} from 'lodash-es';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {TextInput} from '../../components/TextInput';
import {layout} from '../../theme/layout';
import {applyOpacity, RADIUS, SPACING} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** Pasted text may have spaces, full-width digits, or words around the code. */
function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** One input drawn as a cell for each digit, so that paste and autofill work. */
export function CodeField({
  value,
  isInvalid,
  onChange,
}: CodeFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {times(CODE_LENGTH, index => (
          <View
            key={index}
            style={[
              layout.centered,
              styles.cell,
              isInvalid && styles.invalidCell,
              isFocused && index === activeIndex && styles.activeCell,
            ]}>
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('sync.signIn.code')}
        autoComplete="one-time-code"
        keyboardType="number-pad"
        value={value}
        onChangeText={text => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  cells: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm},
  cell: {
    flex: 1,
    maxWidth: 56,
    minHeight: 60,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeCell: {borderWidth: 2.5, borderColor: colors.primary},
  invalidCell: {borderColor: colors.error},
  // The text is transparent because iOS sends no touches to a transparent view,
  // and tiny so that every tap places the caret after the last digit.
  input: {color: applyOpacity(colors.text, 0), fontSize: 1},
}));
