import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DonutChart} from '../../components/charts/DonutChart';
import {Text} from '../../components/Text';
import {getRatio, sumAmounts} from '../../domain/money';
import {formatPercent, type Share} from '../../domain/statistics/shares';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import type {PaletteColor} from '../../types/records';
import {useSelection} from './useSelection';

export interface NamedSlice {
  share: Share;
  name: string;
  color: PaletteColor;
}

interface SharePieProps {
  title: string;
  slices: readonly NamedSlice[];
  /** A tap selects a slice, and a tap on the selected slice opens it. */
  onOpen(share: Share): void;
}

export function SharePie({title, slices, onOpen}: SharePieProps): ReactElement {
  const {t} = useTranslation();
  const {palette} = useTheme();
  const [chosenIndex, selectIndex] = useSelection<number>(
    slices.map(({share}) => share.key).join(),
  );
  const selectedIndex = chosenIndex ?? 0;
  const selectedSlice = slices[selectedIndex];
  const total = sumAmounts(slices.map(({share}) => share.amount));
  return (
    <View style={styles.pie}>
      <DonutChart
        slices={slices.map(({share, color}) => ({
          ratio: getRatio(share.amount, total),
          color: palette[color],
        }))}
        selectedIndex={selectedIndex}
        summary={t('statistics.sharesSummary', {
          title,
          shares: slices
            .map(({name, share}) => `${name} ${formatPercent(share)}`)
            .join(', '),
        })}
        onPressSlice={index =>
          index === selectedIndex && selectedSlice
            ? onOpen(selectedSlice.share)
            : selectIndex(index)
        }>
        {selectedSlice && (
          <>
            <Text
              variant="small"
              color="textSecondary"
              numberOfLines={1}
              style={styles.holeText}>
              {selectedSlice.name}
            </Text>
            <Text shrinksToFit variant="title" style={styles.holeText}>
              {formatPercent(selectedSlice.share)}
            </Text>
          </>
        )}
      </DonutChart>
      <View aria-hidden style={styles.legend}>
        {slices.map(({share, name, color}, index) => {
          const variant = index === selectedIndex ? 'captionStrong' : 'caption';
          return (
            <View key={share.key} style={layout.row}>
              <View style={[styles.dot, {backgroundColor: palette[color]}]} />
              <Text variant={variant} numberOfLines={1} style={layout.fill}>
                {name}
              </Text>
              <Text variant={variant}>{formatPercent(share)}</Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pie: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.md,
  },
  holeText: {maxWidth: '100%'},
  legend: {flexGrow: 1, flexBasis: 130, gap: 6},
  dot: {width: 10, height: 10, borderRadius: 5},
});
