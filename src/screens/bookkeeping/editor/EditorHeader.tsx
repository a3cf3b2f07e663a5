import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {zEntryType} from '../../../types/api/zod.gen';
import type {Entry} from '../../../types/records';
import {useEntryActions} from '../useEntryActions';
import type {EntryForm} from './useEntryForm';

interface EditorHeaderProps {
  form: EntryForm;
  storedEntry: Entry | undefined;
}

export function EditorHeader({
  form,
  storedEntry,
}: EditorHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {duplicateWithUndo} = useEntryActions();
  return (
    <StackHeader
      leaveAction="close"
      title={
        <SegmentedControl
          isDense
          segments={zEntryType.options.map(value => ({
            value,
            label: t(`common.entryTypes.${value}`),
          }))}
          value={form.values.type}
          onChange={type => form.changeValues({type})}
          style={!storedEntry && styles.lastControl}
        />
      }>
      {storedEntry && (
        <IconButton
          icon="content-copy"
          label={t('bookkeeping.duplicate')}
          // The copy is made of the stored entry, which lacks unsaved changes.
          isDisabled={form.formik.dirty}
          onPress={() => {
            duplicateWithUndo(storedEntry);
            form.leave();
          }}
        />
      )}
    </StackHeader>
  );
}

const styles = StyleSheet.create({lastControl: {marginRight: 6}});
