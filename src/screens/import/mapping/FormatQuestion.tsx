import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RowCard} from '../../../components/Card';
import {ChoiceRow} from '../../../components/ChoiceRow';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../context/FormatContext';
import {getDate} from '../../../domain/dates';
import {getValue} from '../../../domain/import/cells';
import {compareReadings} from '../../../domain/import/mapping/editMapping';
import {
  type AmbiguousField,
  DATE_ORDERS,
  type ParsedRow,
} from '../../../domain/import/types';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {chooseFormat} from './chooseFormat';
import type {DraftProps} from './types';

const ANSWERS = {
  dateOrder: DATE_ORDERS,
  sign: ['positiveIsExpense', 'positiveIsIncome'],
} as const;

/** Asks what the file cannot decide, by showing one of its rows under each reading. */
export function FormatQuestion({
  field,
  draft,
  onChange,
}: DraftProps & {field: AmbiguousField}): ReactElement | null {
  const {t} = useTranslation();
  const {formatFullDate, formatMoney} = useFormat();
  const {statement, mapping, answeredFields} = draft;
  const comparison = useMemo(
    () => compareReadings(statement, mapping, field, ANSWERS[field]),
    [statement, mapping, field],
  );
  if (!comparison) {
    return null;
  }
  const {source, rows} = comparison;
  const {lineNumber} = source;
  const {date, amount, debit, credit} = mapping.columns;
  const question =
    field === 'dateOrder'
      ? t('importing.mapping.dateQuestion', {text: getValue(source, date)})
      : t('importing.mapping.signQuestion', {
          text: [amount, debit, credit]
            .map(index => getValue(source, index))
            .find(Boolean),
        });

  function describeReading(row: ParsedRow | undefined): string {
    if (!row) {
      return t('importing.mapping.invalidReading', {lineNumber});
    }
    return field === 'dateOrder'
      ? formatFullDate(getDate(row.occurredAt))
      : `${t(`common.entryTypes.${row.type}`)} ${formatMoney(row.amount)}`;
  }

  return (
    <RowCard role="radiogroup" aria-label={question} hasIcons={false}>
      <View style={[layout.tightStack, styles.question]}>
        <Text role="heading" variant="heading">
          {question}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('importing.mapping.questionHint', {lineNumber})}
        </Text>
      </View>
      {ANSWERS[field].map(
        (answer, index) =>
          (rows[index] || answer !== 'YMD') && (
            <ChoiceRow
              key={answer}
              isSingleLine
              title={describeReading(rows[index])}
              subtitle={
                field === 'dateOrder'
                  ? t(`importing.formats.${answer}`)
                  : rows[index]?.note
              }
              isSelected={
                answeredFields.includes(field) && mapping[field] === answer
              }
              onPress={() => onChange(chooseFormat(draft, field, answer))}
            />
          ),
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({question: {padding: SPACING.lg}});
