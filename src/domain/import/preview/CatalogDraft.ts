import {memoize} from 'lodash-es';

import type {CategoryType, LabelKind} from '../../../types/records';
import {getNextSortIndex} from '../../catalog';
import type {LocalDate} from '../../dates';
import {ZERO_AMOUNT} from '../../money';
import {createRecordBase} from '../../records';
import {foldText, MAX_NAME_LENGTH, sanitizeText} from '../../text';
import type {Catalog, ExistingRecords} from './types';

const NEW_RECORD_COLORS = [
  'teal',
  'orange',
  'purple',
  'pink',
  'green',
  'indigo',
  'blue',
] as const;

function sanitizeName(text: string): string {
  return sanitizeText(text, MAX_NAME_LENGTH);
}

/** Finds records by name, and drafts the ones that do not exist yet. */
export class CatalogDraft {
  readonly newRecords: Catalog = {
    ledgers: [],
    categories: [],
    accounts: [],
    labels: [],
  };
  private readonly idsByKey = new Map<string, string>();
  private readonly foldName = memoize((name: string) =>
    foldText(sanitizeName(name)),
  );
  private readonly firstSortIndex: number;
  private recordCount = 0;

  /** The id of a drafted record starts with `batchId`, by which an undo finds it. */
  constructor(
    {catalog, listNames}: ExistingRecords,
    private readonly batchId: string,
    private readonly today: LocalDate,
  ) {
    const {ledgers, categories, accounts, labels} = catalog;
    this.firstSortIndex = getNextSortIndex([
      ...ledgers,
      ...categories,
      ...accounts,
    ]);
    ledgers.forEach(ledger =>
      this.registerNames('ledger', listNames(ledger), ledger.id),
    );
    accounts.forEach(({id, name}) => this.registerNames('account', [name], id));
    labels.forEach(({id, kind, name}) => this.registerNames(kind, [name], id));
    categories.forEach(category =>
      this.registerNames(
        category.parentId ?? category.type,
        listNames(category),
        category.id,
      ),
    );
    // A file without a subcategory column may still name a subcategory.
    categories.forEach(category =>
      this.registerNames(category.type, listNames(category), category.id),
    );
  }

  findCategoryId(
    type: CategoryType,
    parentId: string | null,
    name: string,
  ): string | undefined {
    return this.idsByKey.get(this.getKey(parentId ?? type, name));
  }

  resolveCategoryId(
    type: CategoryType,
    parentId: string | null,
    name: string,
  ): string {
    return this.resolveId(parentId ?? type, name, id =>
      this.newRecords.categories.push({
        ...createRecordBase(id),
        ...this.getAppearance('tag-outline'),
        type,
        name: sanitizeName(name),
        parentId,
        budgetMonthly: null,
      }),
    );
  }

  resolveLedgerId(name: string): string {
    return this.resolveId('ledger', name, id =>
      this.newRecords.ledgers.push({
        ...createRecordBase(id),
        ...this.getAppearance('notebook-outline'),
        name: sanitizeName(name),
      }),
    );
  }

  resolveAccountId(name: string): string {
    return this.resolveId('account', name, id =>
      this.newRecords.accounts.push({
        ...createRecordBase(id),
        name: sanitizeName(name),
        kind: 'other',
        openingBalance: ZERO_AMOUNT,
        openedOn: this.today,
        includeInNet: true,
        sortIndex: this.firstSortIndex + this.recordCount,
      }),
    );
  }

  resolveLabelId(kind: LabelKind, name: string): string {
    return this.resolveId(kind, name, id =>
      this.newRecords.labels.push({
        ...createRecordBase(id),
        kind,
        name: sanitizeName(name),
      }),
    );
  }

  private getAppearance(
    icon: string,
  ): Pick<
    Catalog['ledgers'][number],
    'icon' | 'color' | 'builtIn' | 'sortIndex'
  > {
    return {
      icon,
      color:
        NEW_RECORD_COLORS[this.recordCount % NEW_RECORD_COLORS.length] ??
        'grey',
      builtIn: false,
      sortIndex: this.firstSortIndex + this.recordCount,
    };
  }

  private getKey(scope: string, name: string): string {
    return `${scope} ${this.foldName(name)}`;
  }

  private registerNames(scope: string, names: string[], id: string): void {
    for (const key of names.map(name => this.getKey(scope, name))) {
      this.idsByKey.set(key, this.idsByKey.get(key) ?? id);
    }
  }

  private resolveId(
    scope: string,
    name: string,
    draftRecord: (id: string) => void,
  ): string {
    const existingId = this.idsByKey.get(this.getKey(scope, name));
    if (existingId) {
      return existingId;
    }
    const id = `${this.batchId}:${this.recordCount++}`;
    draftRecord(id);
    this.registerNames(scope, [name], id);
    return id;
  }
}
