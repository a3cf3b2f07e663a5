import {useTranslation} from 'react-i18next';
import {
  archivePlan,
  deletePlan,
  finishPlan,
  restorePlan,
} from '../../../store/plans/planThunks';
import type {Plan} from '../../../types/records';
import {usePlanLimitGate} from './usePlanLimitGate';
import {usePlanWrite} from './usePlanWrite';

type PlanActions = Record<
  'finish' | 'archive' | 'restore' | 'delete',
  (plan: Plan) => void
>;

export function usePlanActions(): PlanActions {
  const {t} = useTranslation();
  const writePlan = usePlanWrite();
  const runWithinLimit = usePlanLimitGate();
  return {
    finish: ({id}) => writePlan(id, finishPlan(id)),
    archive: ({id, name}) =>
      writePlan(id, archivePlan(id), t('savings.toasts.archived', {name})),
    restore: ({id, name}) =>
      runWithinLimit(() =>
        writePlan(id, restorePlan(id), t('savings.toasts.restored', {name})),
      ),
    delete: ({id, name}) =>
      writePlan(id, deletePlan(id), t('savings.toasts.deleted', {name})),
  };
}
