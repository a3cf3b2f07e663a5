import {union} from 'lodash-es';

import type {FormatField} from '../../../domain/import/mapping/editMapping';
import type {Mapping} from '../../../domain/import/types';
import type {ImportDraft} from '../useImportFlow';

/** Choosing a format also answers the question about it. */
export function chooseFormat<Field extends FormatField>(
  draft: ImportDraft,
  field: Field,
  value: Mapping[Field],
): ImportDraft {
  return {
    ...draft,
    mapping: {...draft.mapping, [field]: value},
    answeredFields: union(
      draft.answeredFields,
      draft.ambiguousFields.filter(ambiguousField => ambiguousField === field),
    ),
  };
}
