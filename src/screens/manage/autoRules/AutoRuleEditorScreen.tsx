import {pick} from 'lodash-es';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {RowCard} from '../../../components/Card';
import {SwitchRow} from '../../../components/ChoiceRow';
import {EditorScreen} from '../../../components/form/EditorScreen';
import {
  createAmountSchema,
  noteSchema,
} from '../../../components/form/fieldSchemas';
import {useScreenForm} from '../../../components/form/useScreenForm';
import {IconButton} from '../../../components/IconButton';
import {getChangedFields} from '../../../domain/changedFields';
import {OTHER_CATEGORY_IDS} from '../../../domain/builtInRecords';
import {usePremiumGate} from '../../../hooks/usePremiumGate';
import {useUndoToast} from '../../../hooks/useUndoToast';
import type {ScreenProps} from '../../../navigation/types';
import {selectAutoRules} from '../../../store/autoRules/autoRuleSelectors';
import {
  activateAutoRule,
  addAutoRule,
  type AutoRuleFields,
  deactivateAutoRule,
  deleteAutoRule,
  updateAutoRule,
} from '../../../store/autoRules/autoRuleThunks';
import {selectToday} from '../../../store/clockSlice';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {selectIsRequestAllowed} from '../../../store/premiumSelectors';
import {
  selectAccounts,
  selectCategoryTree,
  selectCurrentLedgerId,
} from '../../../store/records/catalogSelectors';
import type {RootState} from '../../../store/types';
import type {AutoRule} from '../../../types/records';
import {AutoRuleFormFields} from './AutoRuleFormFields';

const LINKED_KEYS = ['type', 'categoryId'] as const;

function selectInitialValues(
  state: RootState,
  rule: AutoRule | undefined,
): AutoRuleFields {
  if (rule) {
    return pick(rule, [
      'type',
      'amount',
      'categoryId',
      'accountId',
      'ledgerId',
      'repeat',
      'anchorDate',
      'note',
    ]);
  }
  return {
    type: 'expense',
    amount: '',
    categoryId:
      selectCategoryTree(state, 'expense')[0]?.category.id ??
      OTHER_CATEGORY_IDS.expense,
    accountId: selectAccounts(state)[0]?.id ?? null,
    ledgerId: selectCurrentLedgerId(state),
    repeat: 'monthly',
    anchorDate: selectToday(state),
    note: '',
  };
}

export function AutoRuleEditorScreen({
  route,
}: ScreenProps<'AutoRuleEditor'>): ReactElement {
  const {t} = useTranslation();
  const store = useAppStore();
  const showUndoToast = useUndoToast();
  const runIfAllowed = usePremiumGate();
  const rule = useAppSelector(selectAutoRules).find(
    ({id}) => id === route.params?.ruleId,
  );
  const [originalRule] = useState(rule);

  const form = useScreenForm({
    schema: z.object({
      amount: createAmountSchema(t, t('common.fields.amount')),
      note: noteSchema,
    }),
    initialValues: selectInitialValues(store.getState(), rule),
    onSubmit: (typedFields): boolean => {
      const fields = {...form.values, ...typedFields};
      if (originalRule) {
        const changes = getChangedFields(originalRule, fields, LINKED_KEYS);
        store.dispatch(updateAutoRule(originalRule, changes));
        form.leave();
        return true;
      }
      runIfAllowed({feature: 'autoRules'}, () => {
        store.dispatch(addAutoRule(fields));
        form.leave();
      });
      return selectIsRequestAllowed(store.getState(), {feature: 'autoRules'});
    },
  });

  const deleteRule = (target: AutoRule): void => {
    showUndoToast(
      t('manage.rules.deleted'),
      store.dispatch(deleteAutoRule(target)),
    );
    form.leave();
  };

  return (
    <EditorScreen
      title={t(originalRule ? 'manage.rules.edit' : 'manage.rules.newTitle')}
      headerAction={
        rule && (
          <IconButton
            icon="trash-can-outline"
            label={t('manage.rules.delete')}
            onPress={() => deleteRule(rule)}
          />
        )
      }
      onSave={form.submit}>
      {rule && (
        <RowCard>
          <SwitchRow
            title={t('manage.rules.active')}
            isOn={rule.active}
            onChange={isOn =>
              store.dispatch(
                isOn ? activateAutoRule(rule) : deactivateAutoRule(rule),
              )
            }
          />
        </RowCard>
      )}
      <AutoRuleFormFields form={form} isNewRule={!originalRule} />
    </EditorScreen>
  );
}
