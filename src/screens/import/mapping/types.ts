import type {ImportDraft} from '../useImportFlow';

export interface DraftProps {
  draft: ImportDraft;
  onChange(draft: ImportDraft): void;
}
