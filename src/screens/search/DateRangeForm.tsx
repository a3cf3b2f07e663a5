import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {DateField} from '../../components/form/PickerField';
import {DATE_PRESETS, getPresetRange} from '../../domain/datePresets';
import {type DateRange} from '../../domain/dates';
import {selectToday} from '../../store/clockSlice';
import {useAppSelector} from '../../store/hooks';
import {layout} from '../../theme/layout';

interface DateRangeFormProps {
  range: Partial<DateRange>;
  onSubmit(range: Partial<DateRange>): void;
}

export function DateRangeForm({
  range,
  onSubmit,
}: DateRangeFormProps): ReactElement {
  const {t} = useTranslation();
  const today = useAppSelector(selectToday);
  const [startDate, setStartDate] = useState(range.startDate);
  const [endDate, setEndDate] = useState(range.endDate);
  return (
    <>
      <View style={layout.wrappingRow}>
        {DATE_PRESETS.map(name => (
          <Chip
            key={name}
            label={t(`bookkeeping.search.presets.${name}`)}
            onPress={() => onSubmit(getPresetRange(name, today))}
          />
        ))}
      </View>
      <DateField
        label={t('bookkeeping.search.startDate')}
        value={startDate ?? null}
        maxDate={endDate}
        onChange={setStartDate}
        onClear={() => setStartDate(undefined)}
      />
      <DateField
        label={t('bookkeeping.search.endDate')}
        value={endDate ?? null}
        minDate={startDate}
        onChange={setEndDate}
        onClear={() => setEndDate(undefined)}
      />
      <Button
        label={t('common.actions.done')}
        onPress={() => onSubmit({startDate, endDate})}
      />
    </>
  );
}
