import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {
  getMonth,
  MAX_DATE,
  MIN_DATE,
  type Month,
  shiftMonth,
} from '../../domain/dates';
import {selectToday} from '../../store/clockSlice';
import {useAppSelector} from '../../store/hooks';
import {layout} from '../../theme/layout';
import {Button} from '../Button';
import {Card} from '../Card';
import {PeriodNavigator} from '../PeriodNavigator';
import {GridCell} from './GridCell';

interface MonthPickerProps {
  month: Month;
  onSelect(month: Month): void;
}

export function MonthPicker({month, onSelect}: MonthPickerProps): ReactElement {
  const {t} = useTranslation();
  const {shortMonthNames, formatMonth} = useFormat();
  const currentMonth = getMonth(useAppSelector(selectToday));
  const [year, setYear] = useState(parseInt(month, 10));
  return (
    <>
      <Card>
        <View style={layout.centered}>
          <PeriodNavigator
            title={t('dates.year', {year})}
            previousLabel={t('dates.previousYear')}
            nextLabel={t('dates.nextYear')}
            hasPrevious={year > parseInt(MIN_DATE, 10)}
            hasNext={year < parseInt(MAX_DATE, 10)}
            onStep={step => setYear(year + step)}
          />
        </View>
        <View style={styles.grid}>
          {shortMonthNames.map((name, monthIndex) => {
            const cellMonth = shiftMonth(`${year}-01`, monthIndex);
            return (
              <GridCell
                key={name}
                text={name}
                label={formatMonth(cellMonth)}
                isSelected={cellMonth === month}
                isCurrent={cellMonth === currentMonth}
                onPress={() => onSelect(cellMonth)}
                style={styles.cell}
              />
            );
          })}
        </View>
      </Card>
      <Button
        variant="secondary"
        label={t('dates.thisMonth')}
        onPress={() => onSelect(currentMonth)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: '25%', minHeight: 52},
});
