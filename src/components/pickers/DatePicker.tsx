import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {
  getDayOfMonth,
  getMonth,
  isDateInRange,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from '../../domain/dates';
import {selectToday} from '../../store/clockSlice';
import {useAppSelector} from '../../store/hooks';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {Card} from '../Card';
import {MonthCalendar} from '../MonthCalendar';
import {MonthNavigator} from '../MonthNavigator';
import {GridCell} from './GridCell';

export interface DatePickerProps {
  value: LocalDate | null;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect(date: LocalDate): void;
}

export function DatePicker({
  value,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  onSelect,
}: DatePickerProps): ReactElement {
  const {formatFullDate} = useFormat();
  const today = useAppSelector(selectToday);
  const [month, setMonth] = useState(
    getMonth(value ?? (minDate > today ? minDate : today)),
  );
  const renderDay = (date: LocalDate): ReactElement => (
    <GridCell
      text={String(getDayOfMonth(date))}
      label={formatFullDate(date)}
      isSelected={date === value}
      isCurrent={date === today}
      isDisabled={!isDateInRange(date, {startDate: minDate, endDate: maxDate})}
      onPress={() => onSelect(date)}
    />
  );
  return (
    <Card style={styles.card}>
      <View style={layout.centered}>
        <MonthNavigator month={month} onChange={setMonth} />
      </View>
      <MonthCalendar month={month} renderDay={renderDay} />
    </Card>
  );
}

// The height of six weeks, so that the arrows stay put from month to month.
const styles = StyleSheet.create({card: {padding: SPACING.sm, minHeight: 356}});
