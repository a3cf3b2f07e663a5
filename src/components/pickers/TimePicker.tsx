import {range} from 'lodash-es';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {LocalTime} from '../../domain/dates';
import {layout} from '../../theme/layout';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {Card} from '../Card';
import {Text} from '../Text';
import {GridCell} from './GridCell';

const VISIBLE_ROW_COUNT = 5;

interface TimeColumnProps {
  label: string;
  valueCount: number;
  value: string;
  onChange(value: string): void;
}

function TimeColumn({
  label,
  valueCount,
  value,
  onChange,
}: TimeColumnProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const centerValue = (): void =>
    scrollRef.current?.scrollTo({
      y: (Number(value) - Math.floor(VISIBLE_ROW_COUNT / 2)) * MIN_TOUCH_SIZE,
      animated: false,
    });
  return (
    <View style={[layout.fill, layout.tightStack]}>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
      <ScrollView
        ref={scrollRef}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={MIN_TOUCH_SIZE}
        onContentSizeChange={centerValue}
        style={styles.column}>
        {range(valueCount).map(index => {
          const text = String(index).padStart(2, '0');
          return (
            <GridCell
              key={text}
              text={text}
              label={`${label} ${text}`}
              isSelected={text === value}
              onPress={() => onChange(text)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

interface TimePickerProps {
  value: LocalTime;
  onChange(time: LocalTime): void;
}

export function TimePicker({value, onChange}: TimePickerProps): ReactElement {
  const {t} = useTranslation();
  const [hour = '00', minute = '00'] = value.split(':');
  return (
    <Card style={styles.picker}>
      <TimeColumn
        label={t('dates.hour')}
        valueCount={24}
        value={hour}
        onChange={nextHour => onChange(`${nextHour}:${minute}`)}
      />
      <TimeColumn
        label={t('dates.minute')}
        valueCount={60}
        value={minute}
        onChange={nextMinute => onChange(`${hour}:${nextMinute}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  picker: {flexDirection: 'row', gap: SPACING.lg},
  column: {height: VISIBLE_ROW_COUNT * MIN_TOUCH_SIZE, flexGrow: 0},
});
