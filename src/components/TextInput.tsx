import type {ComponentProps, ReactElement} from 'react';
import {TextInput as NativeTextInput, StyleSheet} from 'react-native';
import {MAX_FONT_SCALE, MIN_TOUCH_SIZE, TYPOGRAPHY} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

/** A themed input without a frame, which fills the row that holds it. */
export function TextInput({
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const {colors, isDark} = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, {color: colors.text}, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
