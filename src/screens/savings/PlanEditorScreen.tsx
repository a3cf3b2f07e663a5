import {CommonActions, useNavigation} from '@react-navigation/native';
import {isEmpty} from 'lodash-es';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useScreenForm} from '../../components/form/useScreenForm';
import {MissingRecordScreen} from '../../components/MissingRecordScreen';
import {Notice} from '../../components/Notice';
import {getChangedFields} from '../../domain/changedFields';
import {isScheduleLocked, type PlanProgress} from '../../domain/plans/progress';
import type {ScreenProps} from '../../navigation/types';
import {selectToday} from '../../store/clockSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectStoredPlanProgress} from '../../store/plans/planSelectors';
import {
  addPlan,
  type PlanAppearance,
  type PlanDraft,
  updatePlan,
  updatePlanAppearance,
} from '../../store/plans/planThunks';
import type {UndoBatch} from '../../store/records/recordThunks';
import type {AppThunk} from '../../store/types';
import type {PlanMode} from '../../types/records';
import {usePlanWrite} from './actions/usePlanWrite';
import {PlanForm} from './editor/PlanForm';
import {PlanFormLayout} from './editor/PlanFormLayout';
import {createAppearanceSchema} from './editor/planFormSchemas';
import {
  createNewPlanValues,
  getPlanValues,
  type PlanFormValues,
} from './editor/planFormValues';

const CREATION_ROUTE_NAMES = ['PlanModePicker', 'PlanEditor'];

function NewPlanEditor({mode}: {mode: PlanMode}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [initialValues] = useState(() => createNewPlanValues(t, mode, today));
  const createPlan = (draft: PlanDraft): boolean => {
    const planId = dispatch(addPlan(mode, draft));
    // Back from the new plan leads to the Savings tab, not to the mode picker.
    navigation.dispatch(state => {
      const routes = [
        ...state.routes.filter(
          ({name}) => !CREATION_ROUTE_NAMES.includes(name),
        ),
        {key: `PlanDetail-${planId}`, name: 'PlanDetail', params: {planId}},
      ];
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
    return true;
  };
  return (
    <PlanForm
      isNew
      mode={mode}
      initialValues={initialValues}
      onSubmit={createPlan}
    />
  );
}

interface LockedPlanFormProps {
  initialValues: PlanFormValues;
  onSubmit(appearance: PlanAppearance): boolean;
}

function LockedPlanForm({
  initialValues,
  onSubmit,
}: LockedPlanFormProps): ReactElement {
  const {t} = useTranslation();
  const schema = useMemo(() => createAppearanceSchema(t), [t]);
  const form = useScreenForm({schema, initialValues, onSubmit});
  return (
    <PlanFormLayout
      form={form}
      title={t('savings.menu.edit')}
      submitLabel={t('common.actions.save')}
      onSubmit={form.submit}>
      <Notice icon="lock-outline" message={t('savings.editor.locked')} />
    </PlanFormLayout>
  );
}

function StoredPlanEditor({progress}: {progress: PlanProgress}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const writePlan = usePlanWrite();
  // Read once, so that a sync does not replace the form while the user types.
  const [initialValues] = useState(() => getPlanValues(progress));
  const [isLocked] = useState(() => isScheduleLocked(progress));
  const [originalPlan] = useState(progress.plan);
  const {id, mode} = originalPlan;
  const savePlan = (thunk: AppThunk<UndoBatch>, name: string): boolean => {
    const isSaved = writePlan(id, thunk, t('savings.toasts.updated', {name}));
    if (isSaved) {
      navigation.goBack();
    }
    return isSaved;
  };
  const saveAppearance = ({name, icon, color}: PlanAppearance): boolean => {
    const changes = getChangedFields(initialValues, {name, icon, color});
    return savePlan(updatePlanAppearance(id, changes), name);
  };
  const saveDraft = ({name, icon, color, ...terms}: PlanDraft): boolean => {
    const originalTerms = {...originalPlan, amounts: initialValues.amounts};
    if (isEmpty(getChangedFields(originalTerms, terms))) {
      return saveAppearance({name, icon, color});
    }
    const changes = getChangedFields(initialValues, {name, icon, color});
    return savePlan(updatePlan(id, {...terms, ...changes}), name);
  };
  return isLocked ? (
    <LockedPlanForm initialValues={initialValues} onSubmit={saveAppearance} />
  ) : (
    <PlanForm
      isNew={false}
      mode={mode}
      initialValues={initialValues}
      onSubmit={saveDraft}
    />
  );
}

export function PlanEditorScreen({
  route: {params},
}: ScreenProps<'PlanEditor'>): ReactElement {
  const progress = useAppSelector(state =>
    'planId' in params
      ? selectStoredPlanProgress(state, params.planId)
      : undefined,
  );
  if ('mode' in params) {
    return <NewPlanEditor key={params.mode} mode={params.mode} />;
  }
  return progress ? (
    <StoredPlanEditor key={params.planId} progress={progress} />
  ) : (
    <MissingRecordScreen />
  );
}
