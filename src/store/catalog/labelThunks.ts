import {createRecordBase} from '../../domain/records';
import {foldText, MAX_NAME_LENGTH, sanitizeText} from '../../domain/text';
import type {Label, LabelKind} from '../../types/records';
import {selectAllLabels, selectLabelsById} from '../records/catalogSelectors';
import {saveRecords, type UndoBatch} from '../records/recordThunks';
import type {AppThunk} from '../types';

/** Returns the id of the label with this name, ignoring case and accents. A hidden one is shown again. */
export function findOrCreateLabel(
  kind: LabelKind,
  name: string,
): AppThunk<string> {
  return (dispatch, getState) => {
    const storedName = sanitizeText(name, MAX_NAME_LENGTH);
    const existing = [...selectLabelsById(getState()).values()].find(
      label =>
        label.kind === kind && foldText(label.name) === foldText(storedName),
    );
    const label = existing ?? {...createRecordBase(), kind, name: storedName};
    if (!existing || existing.deleted) {
      dispatch(saveRecords({labels: [{...label, deleted: false}]}));
    }
    return label.id;
  };
}

/** Also changes the labels that are shown as one with it. */
export function updateLabel(
  id: string,
  fields: Partial<Pick<Label, 'name' | 'deleted'>>,
): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const labelsById = selectLabelsById(getState());
    const labels = selectAllLabels(getState())
      .filter(label => labelsById.get(label.id) === labelsById.get(id))
      .map(label => ({...label, ...fields}));
    return dispatch(saveRecords({labels}));
  };
}
