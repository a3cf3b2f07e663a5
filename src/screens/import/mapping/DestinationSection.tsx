import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RowCard} from '../../../components/Card';
import {SwitchRow} from '../../../components/ChoiceRow';
import type {Option} from '../../../components/pickers/OptionList';
import {useRecordOptions} from '../../../components/pickers/useRecordOptions';
import {SectionHeader} from '../../../components/SectionHeader';
import type {ImportDestination} from '../../../domain/import/preview/types';
import {SettingRow} from '../SettingRow';
import type {DraftProps} from './types';

// Contains a character that no record id has.
const FROM_FILE = '*file';

export function DestinationSection({
  draft,
  onChange,
}: DraftProps): ReactElement {
  const {t} = useTranslation();
  const {listLedgerOptions, listOptionalAccountOptions} = useRecordOptions();
  const {destination} = draft;
  const {columns} = draft.mapping;
  const usesFileLedgers =
    columns.ledger !== undefined && destination.usesFileLedgers;
  const usesFileAccounts =
    columns.account !== undefined && destination.usesFileAccounts;

  const updateDestination = (fields: Partial<ImportDestination>): void =>
    onChange({...draft, destination: {...destination, ...fields}});
  const listFileOptions = (
    columnIndex: number | undefined,
  ): Option<string>[] =>
    columnIndex === undefined
      ? []
      : [
          {
            value: FROM_FILE,
            title: t('importing.mapping.fromFile'),
            subtitle: t('importing.mapping.fromFileHint'),
            tile: {icon: 'file-table-outline', color: 'green'},
          },
        ];

  return (
    <>
      <SectionHeader title={t('importing.mapping.destination')} />
      <RowCard hasIcons={false}>
        <SettingRow
          title={t('common.fields.ledger')}
          value={usesFileLedgers ? FROM_FILE : destination.ledgerId}
          options={[...listFileOptions(columns.ledger), ...listLedgerOptions()]}
          onSelect={value =>
            updateDestination(
              value === FROM_FILE
                ? {usesFileLedgers: true}
                : {usesFileLedgers: false, ledgerId: value},
            )
          }
        />
        <SettingRow
          title={t('common.fields.account')}
          value={usesFileAccounts ? FROM_FILE : destination.accountId}
          options={[
            ...listFileOptions(columns.account),
            ...listOptionalAccountOptions(),
          ]}
          onSelect={value =>
            updateDestination({
              usesFileAccounts: value === FROM_FILE,
              accountId: value === FROM_FILE ? null : value,
            })
          }
        />
        {(usesFileAccounts || destination.accountId !== null) && (
          <SettingRow
            title={t('importing.mapping.balance')}
            value={destination.affectsBalance}
            options={(['keepsBalance', 'changesBalance'] as const).map(key => ({
              value: key === 'changesBalance',
              title: t(`importing.mapping.${key}`),
              subtitle: t(`importing.mapping.${key}Hint`),
            }))}
            onSelect={affectsBalance => updateDestination({affectsBalance})}
          />
        )}
        {columns.category !== undefined && (
          <SwitchRow
            title={t('importing.mapping.createsCategories')}
            subtitle={t('importing.mapping.createsCategoriesHint')}
            isOn={destination.createsCategories}
            onChange={createsCategories =>
              updateDestination({createsCategories})
            }
          />
        )}
      </RowCard>
    </>
  );
}
