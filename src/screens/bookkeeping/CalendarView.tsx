import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import {getMonth, type LocalDate, type Month} from '../../domain/dates';
import {
  selectDayGroups,
  selectMonthTotals,
} from '../../store/entries/entryListSelectors';
import {useAppSelector} from '../../store/hooks';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {EntryCalendar} from './EntryCalendar';
import {EntryList} from './EntryList';
import {SwipeableEntryRow} from './SwipeableEntryRow';
import {TotalsRow} from './TotalsRow';

interface CalendarViewProps {
  ledgerId: string;
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
  onSelectMonth(month: Month): void;
}

export function CalendarView({
  ledgerId,
  ...calendarProps
}: CalendarViewProps): ReactElement {
  const {t} = useTranslation();
  const {formatDayHeading} = useFormat();
  const {selectedDate} = calendarProps;
  const month = getMonth(selectedDate);
  const dayGroups = useAppSelector(state =>
    selectDayGroups(state, month, ledgerId),
  );
  const totals = useAppSelector(state =>
    selectMonthTotals(state, month, ledgerId),
  );
  const selectedGroups = useMemo(
    () => dayGroups.filter(({key}) => key === selectedDate),
    [dayGroups, selectedDate],
  );
  return (
    <EntryList
      groups={selectedGroups}
      scrollResetKey={ledgerId}
      formatGroupKey={formatDayHeading}
      renderEntry={entry => <SwipeableEntryRow entry={entry} />}
      header={
        <View style={layout.stack}>
          <EntryCalendar {...calendarProps} dayGroups={dayGroups} />
          <Card>
            <TotalsRow totals={totals} />
          </Card>
        </View>
      }
      emptyState={
        <View style={styles.emptyState}>
          <SectionHeader title={formatDayHeading(selectedDate)} />
          <Card style={layout.tightStack}>
            <Text variant="bodyStrong">{t('bookkeeping.empty.title')}</Text>
            <Text variant="caption" color="textSecondary">
              {t('bookkeeping.empty.day')}
            </Text>
          </Card>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyState: {gap: SPACING.sm, paddingTop: SPACING.md},
});
