import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {AmountKeypad} from '../../../components/AmountKeypad';
import {Screen} from '../../../components/Screen';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import type {Entry} from '../../../types/records';
import {AmountCard} from './AmountCard';
import {CategoryGrid} from './CategoryGrid';
import {DetailChips} from './DetailChips';
import {EditorButtons} from './EditorButtons';
import {EditorHeader} from './EditorHeader';
import {type EntryFormValues, getCategoryId} from './entryForm';
import {NoteSuggestions} from './NoteSuggestions';
import {TransferAccounts} from './TransferAccounts';
import {useEntryForm} from './useEntryForm';

// Below this window height, two rows of categories do not fit above the keypad.
const MIN_REGULAR_HEIGHT = 720;

interface EntryEditorProps {
  initialValues: EntryFormValues;
  /** Undefined for a new entry. */
  storedEntry: Entry | undefined;
}

export function EntryEditor({
  initialValues,
  storedEntry,
}: EntryEditorProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const form = useEntryForm(initialValues, storedEntry);
  const {changeValues} = form;
  const {type, categoryIds, note} = form.values;
  // While the note is edited, the phone's keyboard takes the keypad's place.
  const [isEditingNote, setIsEditingNote] = useState(false);

  // Android's Back hides the keyboard but leaves the input focused.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', endNote);
    return () => subscription.remove();
  }, []);

  function endNote(): void {
    Keyboard.dismiss();
    setIsEditingNote(false);
  }

  const chooseCategory = useCallback(
    (categoryId: string) =>
      changeValues({
        categoryIds: {...categoryIds, [type]: categoryId},
        isCategoryChosen: true,
      }),
    [categoryIds, changeValues, type],
  );

  const detailEditor =
    type === 'transfer' ? (
      <TransferAccounts form={form} isCompact={isCompact} />
    ) : (
      <CategoryGrid
        key={type}
        type={type}
        categoryId={getCategoryId(form.values)}
        isCompact={isCompact}
        onSelect={chooseCategory}
      />
    );
  const suggestions = (
    <NoteSuggestions
      type={type}
      note={note}
      onSelect={selectedNote => {
        changeValues({note: selectedNote});
        endNote();
      }}
    />
  );
  // A grid scrolls by itself; otherwise large text makes the whole form scroll.
  const hasGrid = !isCompact && !isEditingNote && type !== 'transfer';
  const stackStyle = isCompact ? styles.compactStack : styles.stack;

  return (
    <Screen
      isScrollable={false}
      header={<EditorHeader form={form} storedEntry={storedEntry} />}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!hasGrid}
        contentContainerStyle={[
          layout.inset,
          stackStyle,
          hasGrid && layout.fill,
        ]}>
        <AmountCard
          form={form}
          isCompact={isCompact}
          onStartNote={() => setIsEditingNote(true)}
          onEndNote={endNote}
        />
        {isEditingNote ? suggestions : detailEditor}
      </ScrollView>
      <View style={[stackStyle, styles.controls]}>
        {!isEditingNote && (
          <>
            <DetailChips form={form} />
            <View style={layout.inset}>
              <AmountKeypad onKey={form.pressKey} />
            </View>
          </>
        )}
        <EditorButtons
          form={form}
          storedEntry={storedEntry}
          isCompact={isCompact}
          onBeforeSave={endNote}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACING.sm},
  compactStack: {gap: 6},
  controls: {paddingVertical: SPACING.sm},
});
