import type {TFunction} from 'i18next';
import {z} from 'zod';
import {
  createAmountSchema,
  createIntegerSchema,
  createNameSchema,
  createOptionalSchema,
  noteSchema,
} from '../../components/form/fieldSchemas';
import {addMonths, type LocalDate} from '../../domain/dates';
import {
  type AmountBasis,
  MAX_INSTALMENT_COUNT,
} from '../../domain/debts/instalments';
import type {DebtKind, DebtProgress} from '../../domain/debts/progress';
import {
  getBasisAmount,
  isPrincipalBelowPaid,
  resolveLoanTerms,
} from '../../domain/debts/terms';
import {formatAmount, MAX_AMOUNT} from '../../domain/money';
import type {DebtFields} from '../../store/debts/debtThunks';
import type {MaskedAmountField} from '../assets/useMaskedAmountField';

export interface DebtFormValues {
  kind: DebtKind;
  counterparty: string;
  amount: string;
  accountId: string | null;
  note: string;
  openedOn: LocalDate;
  dueDate: LocalDate | null;
  basis: AmountBasis;
  instalmentCount: string;
  paidCount: string;
  firstDueDate: LocalDate;
}

export interface DebtFormOutput {
  fields: DebtFields;
  paidCount: number;
}

export interface DebtFormContext {
  t: TFunction;
  today: LocalDate;
  /** Undefined for a new debt. */
  existing: DebtProgress | undefined;
  maskedField: MaskedAmountField;
}

export function getInitialValues({
  today,
  existing,
  maskedField,
}: DebtFormContext): DebtFormValues {
  const debt = existing?.debt;
  return {
    kind: existing?.kind ?? 'borrowed',
    counterparty: debt?.counterparty ?? '',
    amount: maskedField.getText(debt?.principal),
    accountId: debt?.accountId ?? null,
    note: debt?.note ?? '',
    openedOn: debt?.openedOn ?? today,
    dueDate: debt?.dueDate ?? null,
    basis: 'total',
    instalmentCount: String(debt?.instalments ?? 12),
    paidCount: '',
    firstDueDate: debt?.dueDate ?? addMonths(today, 1),
  };
}

function reportError(
  context: z.RefinementCtx,
  fieldName: keyof DebtFormValues,
  message: string,
): never {
  context.addIssue({code: 'custom', path: [fieldName], message});
  return z.NEVER;
}

function createSharedShape(
  {t, existing, maskedField}: DebtFormContext,
  kind: DebtKind,
  basis: AmountBasis,
): {
  counterparty: z.ZodType<string>;
  amount: z.ZodType<string>;
  accountId: z.ZodType<string | null>;
  note: z.ZodType<string>;
  openedOn: z.ZodType<LocalDate>;
} {
  return {
    counterparty: createNameSchema(
      t,
      t(
        kind === 'instalment'
          ? 'debts.editor.counterparty.instalment'
          : 'common.fields.name',
      ),
    ),
    amount: maskedField.withFallback(
      createAmountSchema(t, t('common.fields.amount')),
      existing && getBasisAmount(existing, basis),
    ),
    accountId: z.string().nullable(),
    note: noteSchema,
    openedOn: z.string(),
  };
}

function createSimpleDebtSchema(
  formContext: DebtFormContext,
  direction: 'borrowed' | 'lent',
): z.ZodType<DebtFormOutput> {
  const {t, existing} = formContext;
  return z
    .object({
      ...createSharedShape(formContext, direction, 'total'),
      dueDate: z.string().nullable(),
    })
    .transform(({amount: principal, ...fields}, context) => {
      if (isPrincipalBelowPaid(principal, existing)) {
        return reportError(
          context,
          'amount',
          t('debts.editor.errors.belowPaid'),
        );
      }
      if (fields.dueDate !== null && fields.dueDate < fields.openedOn) {
        return reportError(
          context,
          'dueDate',
          t('debts.editor.errors.dueDate'),
        );
      }
      return {
        fields: {
          ...fields,
          direction,
          principal,
          instalments: null,
          instalmentAmount: null,
        },
        paidCount: 0,
      };
    });
}

function createLoanSchema(
  formContext: DebtFormContext,
  basis: AmountBasis,
): z.ZodType<DebtFormOutput> {
  const {t, existing} = formContext;
  const max = MAX_INSTALMENT_COUNT;
  return z
    .object({
      ...createSharedShape(formContext, 'instalment', basis),
      firstDueDate: z.string(),
      instalmentCount: createIntegerSchema(
        t,
        t('debts.editor.instalmentCount'),
        {min: 1, max},
      ),
      paidCount: createOptionalSchema(
        createIntegerSchema(t, t('debts.editor.paidCount'), {min: 0, max}),
      ).transform(count => count ?? 0),
    })
    .transform((values, context) => {
      const {amount, instalmentCount, paidCount, firstDueDate, ...fields} =
        values;
      const {terms, error} = resolveLoanTerms(
        basis,
        amount,
        instalmentCount,
        existing,
      );
      if (error) {
        return reportError(
          context,
          error === 'instalmentCount' ? error : 'amount',
          t(`debts.editor.errors.${error}`, {max: formatAmount(MAX_AMOUNT)}),
        );
      }
      if (paidCount >= instalmentCount) {
        return reportError(
          context,
          'paidCount',
          t('debts.editor.errors.paidCount'),
        );
      }
      return {
        fields: {
          ...fields,
          ...terms,
          direction: 'borrowed',
          dueDate: firstDueDate,
          openedOn:
            firstDueDate < fields.openedOn ? firstDueDate : fields.openedOn,
        },
        paidCount,
      };
    });
}

/** Validates only the fields that the chosen kind shows. */
export function createDebtSchema(
  formContext: DebtFormContext,
): z.ZodType<DebtFormOutput> {
  return z.custom<DebtFormValues>().transform((values, context) => {
    const schema =
      values.kind === 'instalment'
        ? createLoanSchema(formContext, values.basis)
        : createSimpleDebtSchema(formContext, values.kind);
    const {data, error} = schema.safeParse(values);
    error?.issues.forEach(({path, message}) =>
      context.addIssue({code: 'custom', path, message}),
    );
    return data ?? z.NEVER;
  });
}
