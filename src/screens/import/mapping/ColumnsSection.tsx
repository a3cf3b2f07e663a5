import {partition, range, uniq} from 'lodash-es';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {RowCard} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import type {Option} from '../../../components/pickers/OptionList';
import {usePickers} from '../../../components/pickers/usePickers';
import {Row} from '../../../components/Row';
import {SectionHeader} from '../../../components/SectionHeader';
import {listValues, sampleRows} from '../../../domain/import/cells';
import {assignColumn} from '../../../domain/import/mapping/editMapping';
import {COLUMN_ROLES, type ColumnRole} from '../../../domain/import/types';
import {sanitizeText} from '../../../domain/text';
import {SettingRow} from '../SettingRow';
import type {DraftProps} from './types';

const SAMPLE_ROW_COUNT = 20;
const MAX_SAMPLE_LENGTH = 60;

export function ColumnsSection({draft, onChange}: DraftProps): ReactElement {
  const {t} = useTranslation();
  const {pickOption} = usePickers();
  const {statement} = draft;
  const {columns} = draft.mapping;

  const options = useMemo((): Option<number | undefined>[] => {
    const rows = sampleRows(statement.rows, SAMPLE_ROW_COUNT);
    const columnOptions = range(statement.columnCount).map(index => ({
      value: index,
      title:
        statement.header?.[index] ||
        t('importing.mapping.unnamedColumn', {number: index + 1}),
      subtitle: sanitizeText(
        uniq(listValues(rows, index)).slice(0, 2).join(' · '),
        MAX_SAMPLE_LENGTH,
      ),
    }));
    return [
      ...columnOptions,
      {value: undefined, title: t('importing.mapping.unused')},
    ];
  }, [statement, t]);

  const needsAmount =
    columns.debit === undefined && columns.credit === undefined;
  const [shownRoles, otherRoles] = partition(
    COLUMN_ROLES,
    role =>
      columns[role] !== undefined ||
      role === 'date' ||
      role === 'note' ||
      (role === 'amount' && needsAmount),
  );

  function selectColumn(
    role: ColumnRole,
    columnIndex: number | undefined,
  ): void {
    const proposal = assignColumn(statement, draft, role, columnIndex);
    const answeredFields = draft.answeredFields.filter(
      field => proposal.mapping[field] === draft.mapping[field],
    );
    onChange({...draft, ...proposal, answeredFields});
  }

  function addColumn(): void {
    pickOption<ColumnRole | null>({
      title: t('importing.mapping.moreColumns'),
      value: null,
      options: otherRoles.map(role => ({
        value: role,
        title: t(`importing.columns.${role}`),
      })),
      onSelect: role =>
        role &&
        pickOption({
          title: t(`importing.columns.${role}`),
          value: undefined,
          options,
          onSelect: columnIndex => selectColumn(role, columnIndex),
        }),
    });
  }

  return (
    <>
      <SectionHeader title={t('importing.mapping.columns')} />
      <RowCard hasIcons={false}>
        {shownRoles.map(role => (
          <SettingRow
            key={role}
            title={t(`importing.columns.${role}`)}
            subtitle={options[columns[role] ?? -1]?.subtitle}
            value={columns[role]}
            options={options}
            onSelect={columnIndex => selectColumn(role, columnIndex)}
          />
        ))}
        <Row
          leading={<Icon name="plus" color="accentText" />}
          title={t('importing.mapping.moreColumns')}
          titleColor="accentText"
          onPress={addColumn}
        />
      </RowCard>
    </>
  );
}
