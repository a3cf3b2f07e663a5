import {difference} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {RowCard} from '../../../components/Card';
import {StackHeader} from '../../../components/Header';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {findMissingColumn} from '../../../domain/import/mapping/proposeMapping';
import type {ReadOptions} from '../../../domain/import/types';
import type {ImportDraft} from '../useImportFlow';
import {ColumnsSection} from './ColumnsSection';
import {DestinationSection} from './DestinationSection';
import {ExampleSection} from './ExampleSection';
import {FormatQuestion} from './FormatQuestion';
import {FormatSection} from './FormatSection';
import type {DraftProps} from './types';

interface MappingStepProps extends DraftProps {
  onReopen(options: ReadOptions): void;
  onContinue(): void;
}

function hasOpenQuestion({
  ambiguousFields,
  answeredFields,
}: ImportDraft): boolean {
  return difference(ambiguousFields, answeredFields).length > 0;
}

export function MappingStep({
  onReopen,
  onContinue,
  ...draftProps
}: MappingStepProps): ReactElement {
  const {t} = useTranslation();
  const {draft} = draftProps;
  const {rows, sheetNames, sheetIndex} = draft.statement;
  const missingColumn = findMissingColumn(draft.mapping.columns);
  const needsAnswer = !missingColumn && hasOpenQuestion(draft);
  const fileDetails = [
    t('importing.mapping.lineCount', {count: rows.length}),
    draft.isRemembered && t('importing.mapping.remembered'),
  ];

  return (
    <Screen
      header={<StackHeader title={t('importing.mapping.title')} />}
      footer={
        <>
          {needsAnswer && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('importing.mapping.answerFirst')}
            </Text>
          )}
          <Button
            label={t('importing.mapping.preview')}
            isDisabled={missingColumn !== null || needsAnswer}
            onPress={onContinue}
          />
        </>
      }>
      <RowCard>
        <Row
          isSingleLine
          tile={{icon: 'file-table-outline', color: 'green'}}
          title={draft.fileName}
          subtitle={fileDetails.filter(Boolean).join(' · ')}
        />
      </RowCard>
      {sheetNames.length > 1 && (
        <Notice
          message={t('importing.mapping.otherSheets', {
            name: sheetNames[sheetIndex],
          })}
        />
      )}
      {missingColumn ? (
        <Notice
          tone="error"
          message={t('importing.mapping.chooseColumn', {
            message: t(`importing.errors.${missingColumn}`),
          })}
        />
      ) : (
        <>
          {draft.ambiguousFields.map(field => (
            <FormatQuestion key={field} field={field} {...draftProps} />
          ))}
          {!needsAnswer && <ExampleSection draft={draft} />}
          <DestinationSection {...draftProps} />
        </>
      )}
      <ColumnsSection {...draftProps} />
      <FormatSection {...draftProps} onReopen={onReopen} />
    </Screen>
  );
}
