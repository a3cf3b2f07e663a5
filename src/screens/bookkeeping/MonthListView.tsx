import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {MonthNavigator} from '../../components/MonthNavigator';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useFormat} from '../../context/FormatContext';
import {getWeekRange, type LocalDate, type Month} from '../../domain/dates';
import {selectAreRulesPaused} from '../../store/autoRules/autoRuleSelectors';
import {
  selectDayGroups,
  selectMonthTotals,
  selectWeekGroups,
} from '../../store/entries/entryListSelectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {preferencesChanged} from '../../store/preferencesSlice';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {RulesPausedNotice} from '../manage/autoRules/RulesPausedNotice';
import {EntryList} from './EntryList';
import {MonthSummaryCard} from './MonthSummaryCard';
import {SwipeableEntryRow} from './SwipeableEntryRow';

interface MonthListViewProps {
  ledgerId: string;
  month: Month;
  onSelectMonth(month: Month): void;
}

export function MonthListView({
  ledgerId,
  month,
  onSelectMonth,
}: MonthListViewProps): ReactElement {
  const {t} = useTranslation();
  const {formatDateRange, formatDayHeading, formatMonth} = useFormat();
  const dispatch = useAppDispatch();
  const grouping = useAppSelector(state => state.preferences.entryGrouping);
  const isByWeek = grouping === 'week';
  const groups = useAppSelector(state =>
    (isByWeek ? selectWeekGroups : selectDayGroups)(state, month, ledgerId),
  );
  const totals = useAppSelector(state =>
    selectMonthTotals(state, month, ledgerId),
  );
  const showsRulePause = useAppSelector(
    state =>
      selectAreRulesPaused(state) && !state.preferences.isRulePauseDismissed,
  );
  const formatWeek = (monday: LocalDate): string =>
    formatDateRange(getWeekRange(monday));

  return (
    <>
      <View style={[layout.spacedRow, styles.controls]}>
        <MonthNavigator month={month} onChange={onSelectMonth} />
        <SegmentedControl
          isInline
          segments={[
            {value: 'day', label: t('bookkeeping.grouping.day')},
            {value: 'week', label: t('bookkeeping.grouping.week')},
          ]}
          value={grouping}
          onChange={entryGrouping =>
            dispatch(preferencesChanged({entryGrouping}))
          }
        />
      </View>
      <EntryList
        groups={groups}
        scrollResetKey={`${ledgerId} ${month} ${grouping}`}
        formatGroupKey={isByWeek ? formatWeek : formatDayHeading}
        renderEntry={entry => (
          <SwipeableEntryRow entry={entry} showsDate={isByWeek} />
        )}
        header={
          <View style={layout.stack}>
            {showsRulePause && (
              <RulesPausedNotice
                onDismiss={() =>
                  dispatch(preferencesChanged({isRulePauseDismissed: true}))
                }
              />
            )}
            <MonthSummaryCard month={month} totals={totals} />
          </View>
        }
        emptyState={
          <View style={styles.emptyState}>
            <EmptyState
              isCompact
              icon="notebook-outline"
              title={t('bookkeeping.empty.title')}
              message={t('bookkeeping.empty.month', {
                month: formatMonth(month),
              })}
            />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: 0,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  emptyState: {paddingTop: SPACING.lg},
});
