import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../context/FormatContext';
import {useOverlays} from '../context/OverlayContext';
import {
  getMonth,
  MAX_DATE,
  MIN_DATE,
  type Month,
  shiftMonth,
} from '../domain/dates';
import {closeBefore} from './overlays/closeBefore';
import {PeriodNavigator} from './PeriodNavigator';
import {MonthPicker} from './pickers/MonthPicker';

interface MonthNavigatorProps {
  month: Month;
  onChange(month: Month): void;
}

/** Previous and next month; the title opens the month picker. */
export function MonthNavigator({
  month,
  onChange,
}: MonthNavigatorProps): ReactElement {
  const {t} = useTranslation();
  const {formatMonth} = useFormat();
  const {showSheet} = useOverlays();
  const showMonthPicker = (): void =>
    showSheet({
      title: t('dates.chooseMonth'),
      renderContent: close => (
        <MonthPicker month={month} onSelect={closeBefore(close, onChange)} />
      ),
    });
  return (
    <PeriodNavigator
      title={formatMonth(month)}
      previousLabel={t('dates.previousMonth')}
      nextLabel={t('dates.nextMonth')}
      hasPrevious={month > getMonth(MIN_DATE)}
      hasNext={month < getMonth(MAX_DATE)}
      onStep={step => onChange(shiftMonth(month, step))}
      onPressTitle={showMonthPicker}
    />
  );
}
