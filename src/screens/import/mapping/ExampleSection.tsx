import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {RowCard} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {SectionHeader} from '../../../components/SectionHeader';
import {useFormat} from '../../../context/FormatContext';
import {getDate} from '../../../domain/dates';
import {compareReadings} from '../../../domain/import/mapping/editMapping';
import {RowAmount} from '../RowAmount';
import type {DraftProps} from './types';

export function ExampleSection({
  draft,
}: Pick<DraftProps, 'draft'>): ReactElement {
  const {t} = useTranslation();
  const {formatFullDate} = useFormat();
  const {statement, mapping} = draft;
  const row = useMemo(
    () => compareReadings(statement, mapping, 'sign', [mapping.sign])?.rows[0],
    [statement, mapping],
  );
  if (!row) {
    return <Notice tone="warning" message={t('importing.mapping.noExample')} />;
  }
  return (
    <>
      <SectionHeader
        title={t('importing.mapping.example', {lineNumber: row.lineNumber})}
      />
      <RowCard>
        <Row
          isSingleLine
          title={row.note || t(`common.entryTypes.${row.type}`)}
          subtitle={formatFullDate(getDate(row.occurredAt))}
          amount={<RowAmount row={row} />}
        />
      </RowCard>
    </>
  );
}
