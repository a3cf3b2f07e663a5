import {maxBy} from 'lodash-es';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import type {Form} from '../../../components/form/useForm';
import {Stat, StatRow} from '../../../components/Stat';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../context/FormatContext';
import type {LocalDate} from '../../../domain/dates';
import type {Amount} from '../../../domain/money';
import {getPeriodUnit} from '../../../domain/plans/modes';
import {getDueDate} from '../../../domain/plans/periods';
import {createSeed} from '../../../domain/plans/randomSplit';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import type {PlanMode} from '../../../types/records';
import {SlotCell} from '../slots/SlotCell';
import {SlotGrid} from '../slots/SlotGrid';
import type {PlanFormValues} from './planFormValues';
import {useAmountListEditor} from './useAmountListEditor';

interface SchedulePreviewProps {
  mode: PlanMode;
  startDate: LocalDate;
  /** Empty while the form is invalid. */
  amounts: Amount[];
  total: Amount;
  setFieldValue: Form<PlanFormValues>['formik']['setFieldValue'];
}

/** Memoised, so that typing the name does not render the grid again. */
export const SchedulePreview = memo(function ({
  mode,
  startDate,
  amounts,
  total,
  setFieldValue,
}: SchedulePreviewProps): ReactElement {
  const {t} = useTranslation();
  const {formatFullDate, formatMoney} = useFormat();
  const editAmount = useAmountListEditor(amounts, nextAmounts =>
    setFieldValue('amounts', nextAmounts),
  );
  const [firstAmount] = amounts;
  if (firstAmount === undefined) {
    return (
      <Card>
        <Text color="textSecondary" align="center">
          {t('savings.editor.previewHint')}
        </Text>
      </Card>
    );
  }
  const timing = {mode, startDate};
  const unit = getPeriodUnit(mode);
  return (
    <Card style={styles.card}>
      <View style={[layout.stack, styles.totals]}>
        <Stat
          isMain
          label={t('savings.editor.total')}
          value={formatMoney(total)}
        />
        <StatRow
          stats={[
            {label: t('savings.editor.first'), value: formatMoney(firstAmount)},
            {
              label: t('savings.editor.largest'),
              value: formatMoney(maxBy(amounts, Number) ?? firstAmount),
            },
            {
              label: t('savings.editor.ends'),
              value: formatFullDate(getDueDate(timing, amounts.length - 1)),
            },
          ]}
        />
        {mode === 'random' && (
          <Button
            size="compact"
            variant="secondary"
            icon="shuffle-variant"
            label={t('savings.editor.reshuffle')}
            onPress={() => setFieldValue('seed', createSeed())}
          />
        )}
      </View>
      <SlotGrid
        unit={unit}
        slotCount={amounts.length}
        renderCells={(startIndex, endIndex) =>
          amounts
            .slice(startIndex, endIndex)
            .map((amount, offset) => (
              <SlotCell
                key={offset}
                unit={unit}
                index={startIndex + offset}
                dueDate={getDueDate(timing, startIndex + offset)}
                amount={amount}
                onPress={mode === 'flexible' ? editAmount : undefined}
              />
            ))
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {padding: SPACING.sm},
  totals: {padding: SPACING.sm},
});
