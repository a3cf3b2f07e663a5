import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Calendar,
  type CalendarProps,
  type DateData,
} from 'react-native-calendars';
import {useFormat} from '../context/FormatContext';
import type {LocalDate, Month} from '../domain/dates';
import {layout} from '../theme/layout';
import {SPACING} from '../theme/tokens';
import {Text} from './Text';

type DayRenderer = (date: LocalDate) => ReactNode;

// The library memoises its days; a context updates them without remounting.
const DayRendererContext = createContext<DayRenderer>(() => null);

function Day({date}: {date?: DateData}): ReactElement {
  const renderDay = useContext(DayRendererContext);
  return <View style={styles.day}>{date && renderDay(date.dateString)}</View>;
}

function WeekdayHeader(): ReactElement {
  const {shortWeekdayNames} = useFormat();
  return (
    <View aria-hidden style={styles.weekdays}>
      {shortWeekdayNames.map(name => (
        <Text
          key={name}
          shrinksToFit
          variant="small"
          color="textSecondary"
          align="center"
          style={layout.fill}>
          {name}
        </Text>
      ))}
    </View>
  );
}

const MONDAY = 1;
const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

const MonthGrid = memo(function MonthGridContent({
  month,
}: {
  month: Month;
}): ReactElement {
  return (
    <Calendar
      key={month}
      current={`${month}-01`}
      firstDay={MONDAY}
      hideExtraDays
      customHeader={WeekdayHeader}
      dayComponent={Day}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
});

interface MonthCalendarProps {
  month: Month;
  /** Draws one day at the full width of its column. */
  renderDay: DayRenderer;
}

export function MonthCalendar({
  month,
  renderDay,
}: MonthCalendarProps): ReactElement {
  return (
    <DayRendererContext.Provider value={renderDay}>
      <MonthGrid month={month} />
    </DayRendererContext.Provider>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
  weekdays: {flexDirection: 'row', paddingVertical: SPACING.sm},
  day: {alignSelf: 'stretch'},
});
