import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {MonthCalendar} from '../../components/MonthCalendar';
import {MonthNavigator} from '../../components/MonthNavigator';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../context/FormatContext';
import type {EntryGroup} from '../../domain/bookkeeping/entryGroups';
import {
  getDayOfMonth,
  getMonth,
  type LocalDate,
  type Month,
} from '../../domain/dates';
import {isNegative} from '../../domain/money';
import {selectToday} from '../../store/clockSlice';
import {useAppSelector} from '../../store/hooks';
import {layout} from '../../theme/layout';
import {RADIUS, SPACING} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';
import {listSignedTotals} from './EntryList';

interface CalendarDayProps {
  date: LocalDate;
  group: EntryGroup | undefined;
  isSelected: boolean;
  onSelect(date: LocalDate): void;
}

const CalendarDay = memo(function CalendarDayContent({
  date,
  group,
  isSelected,
  onSelect,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const {formatCompact, formatDayHeading, formatMoney} = useFormat();
  const today = useAppSelector(selectToday);
  const amounts = group ? listSignedTotals(group.totals).reverse() : [];
  const otherDayColor = date > today ? 'textSecondary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[
        formatDayHeading(date),
        ...amounts.map(amount => formatMoney(amount, {hasPlusSign: true})),
      ].join(', ')}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        date === today && styles.today,
        isSelected && styles.selected,
      ]}>
      <Text
        variant={date > today ? 'body' : 'bodyStrong'}
        color={date === today ? 'accentText' : otherDayColor}
        align="center"
        maxFontSizeMultiplier={1.3}>
        {getDayOfMonth(date)}
      </Text>
      {amounts.map(amount => (
        <Text
          key={amount}
          shrinksToFit
          variant="small"
          color={isNegative(amount) ? 'expense' : 'income'}
          align="center"
          maxFontSizeMultiplier={1.2}>
          {`${isNegative(amount) ? '' : '+'}${formatCompact(Number(amount))}`}
        </Text>
      ))}
      {group && amounts.length === 0 && <View style={styles.transferMark} />}
    </Touchable>
  );
});

interface EntryCalendarProps {
  selectedDate: LocalDate;
  dayGroups: readonly EntryGroup[];
  onSelectDate(date: LocalDate): void;
  onSelectMonth(month: Month): void;
}

export function EntryCalendar({
  selectedDate,
  dayGroups,
  onSelectDate,
  onSelectMonth,
}: EntryCalendarProps): ReactElement {
  const styles = useStyles();
  const month = getMonth(selectedDate);
  return (
    <Card style={styles.card}>
      <View style={layout.centered}>
        <MonthNavigator month={month} onChange={onSelectMonth} />
      </View>
      <MonthCalendar
        month={month}
        renderDay={date => (
          <CalendarDay
            date={date}
            group={dayGroups.find(({key}) => key === date)}
            isSelected={date === selectedDate}
            onSelect={onSelectDate}
          />
        )}
      />
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {padding: SPACING.sm, paddingTop: SPACING.xs},
  day: {
    minHeight: 54,
    paddingVertical: 2,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: {backgroundColor: colors.primaryContainer},
  selected: {borderColor: colors.primary},
  transferMark: {
    alignSelf: 'center',
    width: 5,
    height: 5,
    marginTop: SPACING.xs,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.outline,
  },
}));
