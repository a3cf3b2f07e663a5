import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {RowCard} from '../../components/Card';
import {SwitchRow} from '../../components/ChoiceRow';
import {EditorScreen} from '../../components/form/EditorScreen';
import {
  createNameSchema,
  createOptionalSchema,
  createSignedAmountSchema,
} from '../../components/form/fieldSchemas';
import {TextField} from '../../components/form/TextField';
import {useScreenForm} from '../../components/form/useScreenForm';
import {getChangedFields} from '../../domain/changedFields';
import {ZERO_AMOUNT} from '../../domain/money';
import {MAX_NAME_LENGTH} from '../../domain/text';
import type {ScreenProps} from '../../navigation/types';
import {addAccount, updateAccount} from '../../store/assets/accountThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectAccountsById} from '../../store/records/catalogSelectors';
import type {AccountKind} from '../../types/records';
import {AccountKindPicker} from './AccountKindPicker';
import {
  applySign,
  BalanceFields,
  type BalanceSign,
  getUsualSign,
} from './BalanceFields';

const DEFAULT_KIND: AccountKind = 'bank';

/** An existing account's balance changes only through an adjustment, so it has no field here. */
export function AccountEditorScreen({
  route,
  navigation,
}: ScreenProps<'AccountEditor'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccountsById).get(
    route.params?.accountId ?? '',
  );
  const form = useScreenForm({
    initialValues: {
      name: account?.name ?? '',
      kind: account?.kind ?? DEFAULT_KIND,
      includeInNet: account?.includeInNet ?? true,
      amount: '',
      sign: getUsualSign(account?.kind ?? DEFAULT_KIND),
    },
    schema: z.object({
      name: createNameSchema(t, t('common.fields.name')),
      kind: z.custom<AccountKind>(),
      includeInNet: z.boolean(),
      amount: createOptionalSchema(
        createSignedAmountSchema(t, t('assets.balance.label')),
      ),
      sign: z.custom<BalanceSign>(),
    }),
    onSubmit: ({amount, sign, ...fields}): void => {
      if (account) {
        const changes = getChangedFields(form.formik.initialValues, fields);
        dispatch(updateAccount(account.id, changes));
      } else {
        const openingBalance = applySign(amount ?? ZERO_AMOUNT, sign);
        dispatch(addAccount({...fields, openingBalance}));
      }
      navigation.goBack();
    },
  });
  const {kind, includeInNet} = form.values;

  return (
    <EditorScreen
      title={t(`assets.editor.${account ? 'editTitle' : 'newTitle'}`)}
      onSave={form.submit}>
      <AccountKindPicker
        value={kind}
        onChange={nextKind =>
          form.formik.setValues({
            ...form.values,
            kind: nextKind,
            sign: getUsualSign(nextKind),
          })
        }
      />
      <TextField
        label={t('common.fields.name')}
        placeholder={t(`assets.editor.namePlaceholders.${kind}`)}
        maxLength={MAX_NAME_LENGTH}
        {...form.getFieldProps('name')}
      />
      {!account && (
        <BalanceFields
          kind={kind}
          sign={form.getFieldProps('sign')}
          amount={form.getFieldProps('amount')}
        />
      )}
      <RowCard>
        <SwitchRow
          title={t('assets.editor.includeInNet')}
          subtitle={t('assets.editor.includeInNetHint')}
          isOn={includeInNet}
          onChange={form.getFieldProps('includeInNet').onChange}
        />
      </RowCard>
    </EditorScreen>
  );
}
