import {type ReactElement, useState} from 'react';
import {MissingRecordScreen} from '../../components/MissingRecordScreen';
import {useServices} from '../../context/ServicesContext';
import {combineDateAndTime, getTime, toLocalDateTime} from '../../domain/dates';
import type {ScreenProps} from '../../navigation/types';
import {getEntries} from '../../store/entries/entryThunks';
import {useAppDispatch, useAppStore} from '../../store/hooks';
import {EntryEditor} from './editor/EntryEditor';
import {
  createNewEntryValues,
  createRepaymentValues,
  createStoredEntryValues,
  type EntryFormValues,
} from './editor/entryForm';

export function EntryEditorScreen({
  route,
}: ScreenProps<'EntryEditor'>): ReactElement {
  const {entryId, date, accountId, repaidAccountId} = route.params ?? {};
  const {clock} = useServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  // Read once, so that a sync does not replace what the user is typing.
  const [storedEntry] = useState(() =>
    entryId ? dispatch(getEntries([entryId]))[0] : undefined,
  );
  const [initialValues] = useState((): EntryFormValues => {
    if (storedEntry) {
      return createStoredEntryValues(store.getState(), storedEntry);
    }
    if (repaidAccountId) {
      return createRepaymentValues(store.getState(), repaidAccountId);
    }
    const defaults = createNewEntryValues(store.getState());
    const time = getTime(toLocalDateTime(clock.now()));
    return {
      ...defaults,
      accountId: accountId ?? defaults.accountId,
      occurredAt: date ? combineDateAndTime(date, time) : null,
    };
  });

  if (entryId && !storedEntry) {
    return <MissingRecordScreen />;
  }
  return (
    <EntryEditor initialValues={initialValues} storedEntry={storedEntry} />
  );
}
