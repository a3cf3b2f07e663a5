import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingAddButton} from '../../components/FloatingAddButton';
import {Screen} from '../../components/Screen';
import {
  getMonth,
  getMonthRange,
  type LocalDate,
  type Month,
} from '../../domain/dates';
import {selectToday} from '../../store/clockSlice';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentLedgerId} from '../../store/records/catalogSelectors';
import {BookkeepingHeader} from './BookkeepingHeader';
import {CalendarView} from './CalendarView';
import {MonthListView} from './MonthListView';

export function BookkeepingScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const ledgerId = useAppSelector(selectCurrentLedgerId);
  const isCalendar = useAppSelector(
    state => state.preferences.bookkeepingView === 'calendar',
  );
  // Null stands for today, so that the tab moves on at midnight.
  const [otherDate, setOtherDate] = useState<LocalDate | null>(null);
  const selectedDate = otherDate ?? today;
  const month = getMonth(selectedDate);

  const changeDate = useCallback(
    (date: LocalDate) => setOtherDate(date === today ? null : date),
    [today],
  );
  const changeMonth = (nextMonth: Month): void =>
    changeDate(
      nextMonth === getMonth(today)
        ? today
        : getMonthRange(nextMonth).startDate,
    );
  const openEditor = (): void => {
    // The list adds for today, so it returns to the month that will show the entry.
    const date = isCalendar ? otherDate : null;
    setOtherDate(date);
    navigation.navigate('EntryEditor', {date: date ?? undefined});
  };

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<BookkeepingHeader month={month} isCalendar={isCalendar} />}>
      {isCalendar ? (
        <CalendarView
          ledgerId={ledgerId}
          selectedDate={selectedDate}
          onSelectDate={changeDate}
          onSelectMonth={changeMonth}
        />
      ) : (
        <MonthListView
          ledgerId={ledgerId}
          month={month}
          onSelectMonth={changeMonth}
        />
      )}
      <FloatingAddButton
        label={t('bookkeeping.addEntry')}
        onPress={openEditor}
      />
    </Screen>
  );
}
