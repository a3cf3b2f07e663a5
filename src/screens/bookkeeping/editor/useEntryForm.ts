import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type ScreenForm,
  useScreenForm,
} from '../../../components/form/useScreenForm';
import {useFormat} from '../../../context/FormatContext';
import {useOverlays} from '../../../context/OverlayContext';
import {useServices} from '../../../context/ServicesContext';
import {getChangedFields} from '../../../domain/changedFields';
import type {EntryDraft} from '../../../domain/bookkeeping/entryDraft';
import {getDate, toLocalDateTime} from '../../../domain/dates';
import {applyKey, type KeypadKey} from '../../../domain/keypad';
import {useRecordNames} from '../../../hooks/useRecordNames';
import {addEntry, updateEntry} from '../../../store/entries/entryThunks';
import {useAppDispatch, useAppStore} from '../../../store/hooks';
import {waitUntilSaved} from '../../../store/storageThunks';
import type {Entry} from '../../../types/records';
import {getBudgetAlertMessage} from '../../manage/budgetAlert';
import {
  createEntrySchema,
  createNewEntryValues,
  type EntryFormOutput,
  type EntryFormValues,
  findNoteCategoryId,
  getCategoryId,
} from './entryForm';

interface SaveOutcome {
  entry: Entry;
  budgetAlert: string | null;
}

export interface EntryForm extends ScreenForm<EntryFormValues> {
  /** Of the latest "Save and add another", which shows no toast because that would cover the keypad. */
  previousSave: SaveOutcome | null;
  changeValues(fields: Partial<EntryFormValues>): void;
  pressKey(key: KeypadKey): void;
  save(): void;
  saveAndAddAnother(): void;
}

const LINKED_KEYS = ['type', 'categoryId', 'accountId', 'toAccountId'] as const;

/** `storedEntry` is the entry as the editor opened, or undefined for a new one. */
export function useEntryForm(
  initialValues: EntryFormValues,
  storedEntry: Entry | undefined,
): EntryForm {
  const {t} = useTranslation();
  const format = useFormat();
  const {getLedgerName} = useRecordNames();
  const {clock, haptics} = useServices();
  const {showToast} = useOverlays();
  const navigation = useNavigation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const schema = useMemo(() => createEntrySchema(t), [t]);
  const [previousSave, setPreviousSave] = useState<SaveOutcome | null>(null);
  const addsAnotherRef = useRef(false);

  const storeEntry = (output: EntryFormOutput): Entry => {
    const draft: EntryDraft = {
      type: output.type,
      amount: output.amount,
      ledgerId: output.ledgerId,
      categoryId: getCategoryId(output),
      accountId: output.accountId,
      toAccountId: output.toAccountId,
      occurredAt: output.occurredAt ?? toLocalDateTime(clock.now()),
      labelIds: output.labelIds,
      note: output.note,
    };
    return dispatch(
      storedEntry
        ? updateEntry(
            storedEntry.id,
            getChangedFields(storedEntry, draft, LINKED_KEYS),
          )
        : addEntry(draft),
    );
  };

  const startNextEntry = async (outcome: SaveOutcome): Promise<void> => {
    const {type, ledgerId, accountId, toAccountId, occurredAt} = form.values;
    form.formik.resetForm({
      values: {
        ...createNewEntryValues(store.getState()),
        type,
        ledgerId,
        accountId,
        toAccountId,
        occurredAt,
      },
    });
    setPreviousSave(null);
    await dispatch(waitUntilSaved());
    setPreviousSave(outcome);
  };

  const onSubmit = (output: EntryFormOutput): void => {
    const previousState = store.getState();
    const entry = storeEntry(output);
    const budgetAlert = getBudgetAlertMessage({
      previousState,
      state: store.getState(),
      entry,
      t,
      format,
    });
    haptics.trigger('success');
    if (addsAnotherRef.current) {
      startNextEntry({entry, budgetAlert});
      return;
    }
    showToast({
      message:
        budgetAlert ??
        t('bookkeeping.editor.saved', {
          ledger: getLedgerName(entry.ledgerId),
          date: format.formatRelativeDate(getDate(entry.occurredAt)),
        }),
    });
    navigation.goBack();
  };

  const form = useScreenForm({schema, initialValues, onSubmit});

  const {setValues} = form.formik;
  const changeValues = useCallback(
    (fields: Partial<EntryFormValues>) =>
      setValues(current => {
        const values = {...current, ...fields};
        return {
          ...values,
          noteCategoryId: findNoteCategoryId(store.getState(), values),
        };
      }),
    [setValues, store],
  );
  const pressKey = useCallback(
    (key: KeypadKey) =>
      setValues(current => ({
        ...current,
        expression: applyKey(current.expression, key),
      })),
    [setValues],
  );
  const submitForm = (addsAnother: boolean): void => {
    addsAnotherRef.current = addsAnother;
    form.submit();
  };

  return {
    ...form,
    previousSave,
    changeValues,
    pressKey,
    save: () => submitForm(false),
    saveAndAddAnother: () => submitForm(true),
  };
}
