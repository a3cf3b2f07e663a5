import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {layout} from '../../../theme/layout';
import {
  type ColorName,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../../theme/tokens';
import {useTheme} from '../../../theme/useTheme';
import type {Entry} from '../../../types/records';
import {useEntryActions} from '../useEntryActions';
import type {EntryForm} from './useEntryForm';

interface ActionKeyProps {
  label: string;
  fill: ColorName;
  color: ColorName;
  onPress(): void;
}

/** Unlike `Button`, it keeps the height of a keypad row with any label and text size. */
function ActionKey({
  label,
  fill,
  color,
  onPress,
}: ActionKeyProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[layout.fill, styles.key, {backgroundColor: colors[fill]}]}>
      <Text
        shrinksToFit
        variant="bodyStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

interface EditorButtonsProps {
  form: EntryForm;
  storedEntry: Entry | undefined;
  isCompact: boolean;
  onBeforeSave(): void;
}

export function EditorButtons({
  form,
  storedEntry,
  isCompact,
  onBeforeSave,
}: EditorButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {deleteWithUndo} = useEntryActions();
  return (
    <View
      style={[
        layout.inset,
        styles.row,
        {height: isCompact ? MIN_TOUCH_SIZE : 50},
      ]}>
      {storedEntry ? (
        <ActionKey
          label={t('common.actions.delete')}
          fill="errorContainer"
          color="error"
          onPress={() => {
            deleteWithUndo([storedEntry.id]);
            form.leave();
          }}
        />
      ) : (
        <ActionKey
          label={t('bookkeeping.editor.saveAndAddAnother')}
          fill="primaryContainer"
          color="accentText"
          onPress={() => {
            onBeforeSave();
            form.saveAndAddAnother();
          }}
        />
      )}
      <ActionKey
        label={t('common.actions.save')}
        fill="primary"
        color="onPrimary"
        onPress={() => {
          onBeforeSave();
          form.save();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  key: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.button,
  },
});
