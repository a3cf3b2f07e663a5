import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useScreenForm} from '../../../components/form/useScreenForm';
import {SectionHeader} from '../../../components/SectionHeader';
import {useFormat} from '../../../context/FormatContext';
import {type Amount, sumAmounts} from '../../../domain/money';
import {isScheduledMode} from '../../../domain/plans/modes';
import type {PlanDraft} from '../../../store/plans/planThunks';
import type {PlanMode} from '../../../types/records';
import {usePlanLimitGate} from '../actions/usePlanLimitGate';
import {AdHocPreview} from './AdHocPreview';
import {PlanFormLayout} from './PlanFormLayout';
import {createPlanSchema, createTermsSchema} from './planFormSchemas';
import type {PlanFormValues} from './planFormValues';
import {SchedulePreview} from './SchedulePreview';
import {TermsFields} from './TermsFields';

const NO_AMOUNTS: Amount[] = [];

interface PlanFormProps {
  mode: PlanMode;
  isNew: boolean;
  initialValues: PlanFormValues;
  /** Returns false when nothing was saved. */
  onSubmit(draft: PlanDraft): boolean;
}

export function PlanForm({
  mode,
  isNew,
  initialValues,
  onSubmit,
}: PlanFormProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const runWithinLimit = usePlanLimitGate();
  const termsSchema = useMemo(
    () => createTermsSchema(t, mode, initialValues.amounts),
    [t, mode, initialValues.amounts],
  );
  const schema = useMemo(
    () => createPlanSchema(t, termsSchema),
    [t, termsSchema],
  );
  const form = useScreenForm({schema, initialValues, onSubmit});
  const {values} = form;
  const terms = useMemo(
    () => termsSchema.safeParse(values).data,
    [termsSchema, values],
  );
  // An invalid flexible list stays in the preview, which is where it is edited.
  const amounts =
    mode === 'flexible' ? values.amounts : (terms?.amounts ?? NO_AMOUNTS);
  const total = useMemo(() => sumAmounts(amounts), [amounts]);
  return (
    <PlanFormLayout
      form={form}
      isNew={isNew}
      title={isNew ? t(`savings.modes.${mode}.name`) : t('savings.menu.edit')}
      summary={
        amounts.length > 0
          ? t('savings.editor.totalLine', {
              amount: formatMoney(total),
            })
          : undefined
      }
      submitLabel={t(isNew ? 'savings.createPlan' : 'common.actions.save')}
      onSubmit={isNew ? () => runWithinLimit(form.submit) : form.submit}>
      <TermsFields mode={mode} form={form} />
      {isScheduledMode(mode) ? (
        <>
          <SectionHeader title={t('savings.editor.preview')} />
          <SchedulePreview
            mode={mode}
            startDate={values.startDate}
            amounts={amounts}
            total={total}
            setFieldValue={form.formik.setFieldValue}
          />
        </>
      ) : (
        <AdHocPreview mode={mode} startDate={values.startDate} terms={terms} />
      )}
    </PlanFormLayout>
  );
}
