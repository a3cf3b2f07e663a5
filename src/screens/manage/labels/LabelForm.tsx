import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../../components/Button';
import {createNameSchema} from '../../../components/form/fieldSchemas';
import {TextField} from '../../../components/form/TextField';
import {useForm} from '../../../components/form/useForm';
import {MAX_NAME_LENGTH} from '../../../domain/text';
import {useUndoToast} from '../../../hooks/useUndoToast';
import {
  findOrCreateLabel,
  updateLabel,
} from '../../../store/catalog/labelThunks';
import {useAppDispatch} from '../../../store/hooks';
import type {Label, LabelKind} from '../../../types/records';

interface LabelFormProps {
  kind: LabelKind;
  /** Undefined adds a label. */
  label?: Label;
  onDone(): void;
}

export function LabelForm({kind, label, onDone}: LabelFormProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const form = useForm({
    schema: z.object({name: createNameSchema(t, t('common.fields.name'))}),
    initialValues: {name: label?.name ?? ''},
    onSubmit: ({name}) => {
      if (!label) {
        dispatch(findOrCreateLabel(kind, name));
      } else if (name !== label.name) {
        dispatch(updateLabel(label.id, {name}));
      }
      onDone();
    },
  });
  const hideWithUndo = ({id, name}: Label): void => {
    onDone();
    showUndoToast(
      t('manage.hiddenToast', {name}),
      dispatch(updateLabel(id, {deleted: true})),
    );
  };
  return (
    <>
      <TextField
        autoFocus={!label}
        label={t('common.fields.name')}
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={form.submit}
        {...form.getFieldProps('name')}
      />
      <Button label={t('common.actions.save')} onPress={form.submit} />
      {label && (
        <Button
          variant="dangerText"
          icon="eye-off-outline"
          label={t('manage.labels.hide')}
          onPress={() => hideWithUndo(label)}
        />
      )}
    </>
  );
}
