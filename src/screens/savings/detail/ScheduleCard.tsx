import {clamp, keyBy, sortBy} from 'lodash-es';
import {memo, type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {MonthCalendar} from '../../../components/MonthCalendar';
import {MonthNavigator} from '../../../components/MonthNavigator';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {getDayOfMonth, getMonth, type LocalDate} from '../../../domain/dates';
import {getPeriodUnit} from '../../../domain/plans/modes';
import {getDueDate} from '../../../domain/plans/periods';
import type {PlanProgress} from '../../../domain/plans/progress';
import {getSlotId} from '../../../domain/plans/schedule';
import {getSlotState, type SlotState} from '../../../domain/plans/slots';
import {markSlotDone, markSlotUndone} from '../../../store/plans/slotThunks';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import type {PlanSlot} from '../../../types/records';
import {usePlanWrite} from '../actions/usePlanWrite';
import {SlotCell} from '../slots/SlotCell';
import {SlotGrid} from '../slots/SlotGrid';
import {SlotLegend} from '../slots/SlotLegend';

type ScheduleView = 'calendar' | 'grid';

const EmptyDay = memo(function EmptyDayContent({
  date,
}: {
  date: LocalDate;
}): ReactElement {
  return (
    <View style={[layout.centered, styles.emptyDay]}>
      <Text variant="small" color="textSecondary">
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
});

export function ScheduleCard({
  progress,
}: {
  progress: PlanProgress;
}): ReactElement {
  const {t} = useTranslation();
  const writePlan = usePlanWrite();
  const {plan, currentIndex, status} = progress;
  const unit = getPeriodUnit(plan.mode);
  const slots = progress.undoneSlots.concat(progress.deposits);
  const focusedIndex = clamp(
    currentIndex,
    0,
    Math.max(0, plan.periodCount - 1),
  );
  const [view, setView] = useState<ScheduleView>(
    unit === 'day' && status === 'active' ? 'calendar' : 'grid',
  );
  const [chosenMonth, setChosenMonth] = useState<string>();

  const toggleSlot = useCallback(
    (index: number, state?: SlotState) => {
      const slotId = getSlotId(plan.id, index);
      if (state === 'done') {
        // Undo brings back the day of the deposit, which marking the slot again would not.
        writePlan(
          plan.id,
          markSlotUndone(slotId),
          t('savings.toasts.slotUndone'),
        );
      } else {
        writePlan(plan.id, markSlotDone(slotId));
      }
    },
    [plan.id, t, writePlan],
  );
  const renderSlot = (slot: PlanSlot): ReactElement => (
    <SlotCell
      key={slot.id}
      unit={unit}
      index={slot.index}
      dueDate={slot.dueDate}
      amount={slot.amount}
      state={getSlotState(slot, currentIndex)}
      isInCalendar={view === 'calendar'}
      onPress={status === 'archived' ? undefined : toggleSlot}
    />
  );
  const viewSwitch = (
    <SegmentedControl<ScheduleView>
      isInline
      value={view}
      onChange={setView}
      segments={[
        {
          value: 'calendar',
          icon: 'calendar-blank-outline',
          label: t('savings.detail.calendar'),
        },
        {
          value: 'grid',
          icon: 'view-grid-outline',
          label: t('savings.detail.grid'),
        },
      ]}
    />
  );
  const renderCalendar = (): ReactElement => {
    const month = chosenMonth ?? getMonth(getDueDate(plan, focusedIndex));
    const slotsByDate = keyBy(
      slots.filter(slot => slot.dueDate.startsWith(month)),
      'dueDate',
    );
    return (
      <View>
        <View style={layout.spacedRow}>
          <MonthNavigator month={month} onChange={setChosenMonth} />
          {viewSwitch}
        </View>
        <MonthCalendar
          month={month}
          renderDay={date => {
            const slot = slotsByDate[date];
            return slot ? renderSlot(slot) : <EmptyDay date={date} />;
          }}
        />
      </View>
    );
  };

  return (
    <Card style={styles.card}>
      {view === 'calendar' ? (
        renderCalendar()
      ) : (
        <SlotGrid
          unit={unit}
          slotCount={slots.length}
          focusedIndex={focusedIndex}
          accessory={viewSwitch}
          renderCells={(startIndex, endIndex) =>
            sortBy(
              slots.filter(
                ({index}) => index >= startIndex && index < endIndex,
              ),
              'index',
            ).map(renderSlot)
          }
        />
      )}
      {status !== 'archived' && <SlotLegend />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.sm, gap: SPACING.xs},
  emptyDay: {minHeight: 50},
});
