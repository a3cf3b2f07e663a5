import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PeriodNavigator} from '../../components/PeriodNavigator';
import {usePickers} from '../../components/pickers/usePickers';
import type {LocalDate} from '../../domain/dates';
import {
  hasNextPeriod,
  hasPreviousPeriod,
  type Period,
  shiftDate,
} from '../../domain/statistics/periods';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {usePeriodFormat} from './usePeriodFormat';

interface PeriodBarProps {
  period: Period;
  /** The day within `period` that stays in view when the unit changes. */
  date: LocalDate;
  onChangeDate(date: LocalDate): void;
}

const STEP_LABEL_KEYS = {
  week: ['statistics.previousWeek', 'statistics.nextWeek'],
  month: ['dates.previousMonth', 'dates.nextMonth'],
  year: ['dates.previousYear', 'dates.nextYear'],
} as const;

/** `children` are the filters at the right. */
export function PeriodBar({
  period,
  date,
  onChangeDate,
  children,
}: PropsWithChildren<PeriodBarProps>): ReactElement {
  const {t} = useTranslation();
  const {pickDate} = usePickers();
  const {periodTitle} = usePeriodFormat(period);
  const [previousLabelKey, nextLabelKey] = STEP_LABEL_KEYS[period.unit];
  return (
    <View style={styles.bar}>
      <PeriodNavigator
        title={periodTitle}
        previousLabel={t(previousLabelKey)}
        nextLabel={t(nextLabelKey)}
        hasPrevious={hasPreviousPeriod(period)}
        hasNext={hasNextPeriod(period)}
        onStep={step => onChangeDate(shiftDate(date, period.unit, step))}
        onPressTitle={() =>
          pickDate({
            title: t('statistics.goToDate'),
            value: date,
            onSelect: onChangeDate,
          })
        }
      />
      <View style={[layout.row, styles.filters]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
    // Aligns the arrow's glyph, not its touch area, with the cards.
    marginLeft: -SPACING.md,
  },
  filters: {maxWidth: '100%', paddingLeft: SPACING.md},
});
