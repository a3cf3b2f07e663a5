import {useTranslation} from 'react-i18next';
import {closeBefore} from '../../../components/overlays/closeBefore';
import {useFormat} from '../../../context/FormatContext';
import {useOverlays} from '../../../context/OverlayContext';
import {getChangedFields} from '../../../domain/changedFields';
import {getDate} from '../../../domain/dates';
import type {Amount} from '../../../domain/money';
import type {PlanProgress} from '../../../domain/plans/progress';
import type {Deposit} from '../../../domain/plans/slots';
import {
  addDeposit,
  deleteDeposit,
  markOverdueSlotsDone,
  markSlotDone,
  updateDeposit,
} from '../../../store/plans/slotThunks';
import type {Plan} from '../../../types/records';
import {DepositEditor} from './DepositEditor';
import {usePlanWrite} from './usePlanWrite';

interface DepositActions {
  /** Marks the next slot done, whose amount is `amount`, or adds an ad-hoc deposit. */
  depositAmount(progress: PlanProgress, amount: Amount): void;
  depositOverdue(progress: PlanProgress): void;
  openNewDeposit(progress: PlanProgress): void;
  openDeposit(plan: Plan, deposit: Deposit): void;
  removeDeposit(deposit: Deposit): void;
}

export function useDepositActions(): DepositActions {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const {showSheet} = useOverlays();
  const writePlan = usePlanWrite();
  const getDepositedMessage = ({name}: Plan, amount: Amount): string =>
    t('savings.toasts.deposited', {name, amount: formatMoney(amount)});
  const removeDeposit = ({id, planId}: Deposit): void => {
    writePlan(planId, deleteDeposit(id), t('savings.toasts.depositDeleted'));
  };

  return {
    removeDeposit,
    depositAmount: ({plan, nextSlot}, amount) =>
      writePlan(
        plan.id,
        nextSlot ? markSlotDone(nextSlot.id) : addDeposit(plan.id, {amount}),
        getDepositedMessage(plan, amount),
      ),
    depositOverdue: ({plan, overdueAmount}) =>
      writePlan(
        plan.id,
        markOverdueSlotsDone(plan.id),
        getDepositedMessage(plan, overdueAmount),
      ),
    openNewDeposit: ({plan, todayAmount, lastDeposit}) =>
      showSheet({
        title: t('savings.deposit.add'),
        renderContent: close => (
          <DepositEditor
            initialAmount={todayAmount ?? lastDeposit?.amount}
            hasNote={plan.mode === 'anywhere'}
            onSubmit={draft => {
              if (
                writePlan(
                  plan.id,
                  addDeposit(plan.id, draft),
                  getDepositedMessage(plan, draft.amount),
                )
              ) {
                close();
              }
            }}
          />
        ),
      }),
    openDeposit: (plan, deposit) =>
      showSheet({
        title: t('savings.deposit.edit'),
        renderContent: close => (
          <DepositEditor
            deposit={deposit}
            initialAmount={deposit.amount}
            hasNote={plan.mode === 'anywhere'}
            onDelete={closeBefore(close, () => removeDeposit(deposit))}
            onSubmit={draft => {
              const original = {...deposit, date: getDate(deposit.doneAt)};
              if (
                writePlan(
                  plan.id,
                  updateDeposit(deposit.id, getChangedFields(original, draft)),
                  t('savings.toasts.depositUpdated'),
                )
              ) {
                close();
              }
            }}
          />
        ),
      }),
  };
}
