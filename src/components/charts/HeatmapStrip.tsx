import {
  Canvas,
  CornerPathEffect,
  Group,
  Path,
} from '@shopify/react-native-skia';
import {groupBy} from 'lodash-es';
import {type ReactElement, useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {useFormat} from '../../context/FormatContext';
import {
  type DateRange,
  isDateInRange,
  listDates,
  listMonths,
  type LocalDate,
  getMonthIndex,
} from '../../domain/dates';
import {useTheme} from '../../theme/useTheme';
import {Text} from '../Text';
import {CHART_TIMING} from './animation';
import {
  buildCellsPath,
  createHeatmapGrid,
  findDateAt,
  LEVEL_OPACITIES,
  ROW_COUNT,
} from './heatmapGeometry';
import {SelectionSurface} from './SelectionSurface';

interface HeatmapStripProps {
  /** Six whole months. */
  range: DateRange;
  width: number;
  today: LocalDate;
  selectedDate: LocalDate;
  color: string;
  getLevel(date: LocalDate): number;
  onSelect(date: LocalDate): void;
}

const FUTURE_GROUP = 'future';

export function HeatmapStrip({
  range,
  width,
  today,
  selectedDate,
  color,
  getLevel,
  onSelect,
}: HeatmapStripProps): ReactElement {
  const {colors} = useTheme();
  const {shortMonthNames} = useFormat();
  const grid = useMemo(() => createHeatmapGrid(range, width), [range, width]);
  const {emptyPath, futurePath, levelPaths} = useMemo(() => {
    const dateGroups = groupBy(listDates(grid.range), date =>
      getLevel(date) === 0 && date > today ? FUTURE_GROUP : getLevel(date),
    );
    const buildPath = (group: string | number): string =>
      buildCellsPath(grid, dateGroups[group] ?? []);
    return {
      emptyPath: buildPath(0),
      futurePath: buildPath(FUTURE_GROUP),
      levelPaths: LEVEL_OPACITIES.map((_opacity, index) =>
        buildPath(index + 1),
      ),
    };
  }, [grid, getLevel, today]);

  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(0);
    opacity.set(withTiming(1, CHART_TIMING));
  }, [levelPaths, opacity]);

  return (
    <View>
      <View style={styles.months}>
        {listMonths(range).map(month => (
          <Text
            key={month}
            shrinksToFit
            variant="small"
            color="textSecondary"
            align="center"
            style={styles.month}>
            {shortMonthNames[getMonthIndex(month)]}
          </Text>
        ))}
      </View>
      <SelectionSurface
        onPoint={position =>
          onSelect(findDateAt(grid, position) ?? selectedDate)
        }>
        <Canvas style={{width, height: grid.pitch * ROW_COUNT}}>
          <Group>
            <CornerPathEffect r={3} />
            <Path path={emptyPath} color={colors.divider} />
            <Path
              path={futurePath}
              color={colors.divider}
              style="stroke"
              strokeWidth={0.75}
            />
            <Group opacity={opacity}>
              {levelPaths.map((path, index) => (
                <Path
                  key={index}
                  path={path}
                  color={color}
                  opacity={LEVEL_OPACITIES[index]}
                />
              ))}
            </Group>
            {isDateInRange(selectedDate, range) && (
              <Path
                path={buildCellsPath(grid, [selectedDate])}
                color={colors.text}
                style="stroke"
                strokeWidth={2}
              />
            )}
          </Group>
        </Canvas>
      </SelectionSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  months: {flexDirection: 'row', marginBottom: 2, paddingRight: '4%'},
  month: {flex: 1},
});
