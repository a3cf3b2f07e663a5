import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {
  listEntryLabels,
  replaceLabel,
} from '../../../domain/bookkeeping/entryDraft';
import {findOrCreateLabel} from '../../../store/catalog/labelThunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectLabelsById} from '../../../store/records/catalogSelectors';
import type {LabelKind} from '../../../types/records';
import {LabelPicker} from '../LabelPicker';

interface EntryLabelEditorProps {
  initialLabelIds: string[];
  /** Called on each change, so that closing the sheet loses nothing. */
  onChange(labelIds: string[]): void;
  onDone(): void;
}

export function EntryLabelEditor({
  initialLabelIds,
  onChange,
  onDone,
}: EntryLabelEditorProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const labelsById = useAppSelector(selectLabelsById);
  const [labelIds, setLabelIds] = useState(initialLabelIds);
  const selectedLabels = useMemo(
    () => listEntryLabels(labelIds, labelsById),
    [labelIds, labelsById],
  );
  const setLabel = (kind: LabelKind, labelId: string | null): void => {
    const nextLabelIds = replaceLabel(labelIds, kind, labelId, labelsById);
    setLabelIds(nextLabelIds);
    onChange(nextLabelIds);
  };
  return (
    <>
      <LabelPicker
        selectedLabels={selectedLabels}
        onToggle={label =>
          setLabel(label.kind, selectedLabels.includes(label) ? null : label.id)
        }
        onCreate={(kind, name) =>
          setLabel(kind, dispatch(findOrCreateLabel(kind, name)))
        }
      />
      <Button label={t('common.actions.done')} onPress={onDone} />
    </>
  );
}
