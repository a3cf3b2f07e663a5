import type {EntrySource, EntryType, LabelKind} from '../../types/records';
import type {LocalDate} from '../dates';
import type {Amount} from '../money';

/** An entry must match every field that is present. Ranges include both ends. */
export interface EntryFilter {
  ledgerId?: string;
  type?: EntryType;
  source?: EntrySource;
  /** Includes the category's subcategories, unless `excludesSubcategories` is set. */
  categoryId?: string;
  excludesSubcategories?: boolean;
  /** Either side of a transfer. */
  accountId?: string;
  labelId?: string;
  /** Entries without a label of this kind. */
  missingLabelKind?: LabelKind;
  startDate?: LocalDate;
  endDate?: LocalDate;
  minAmount?: Amount;
  maxAmount?: Amount;
}
