import {clamp} from 'lodash-es';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PeriodNavigator} from '../../../components/PeriodNavigator';
import {Text} from '../../../components/Text';
import type {PeriodUnit} from '../../../domain/plans/modes';
import {layout} from '../../../theme/layout';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme/tokens';

// A page holds all 52 weeks or 12 months; up to 3,650 days need paging.
const PAGE_SIZE = 60;

interface SlotGridProps {
  unit: PeriodUnit;
  slotCount: number;
  /** The slot whose page shows until the user turns it. */
  focusedIndex?: number;
  /** Returns the cells from `startIndex` up to, but not including, `endIndex`. */
  renderCells(startIndex: number, endIndex: number): ReactElement[];
  /** Sits at the right of the page title. */
  accessory?: ReactNode;
}

export function SlotGrid({
  unit,
  slotCount,
  focusedIndex = 0,
  renderCells,
  accessory,
}: SlotGridProps): ReactElement {
  const {t} = useTranslation();
  const [chosenPageIndex, setChosenPageIndex] = useState<number>();
  const lastPageIndex = Math.max(0, Math.ceil(slotCount / PAGE_SIZE) - 1);
  const pageIndex = clamp(
    chosenPageIndex ?? Math.floor(focusedIndex / PAGE_SIZE),
    0,
    lastPageIndex,
  );
  const startIndex = pageIndex * PAGE_SIZE;
  const endIndex = Math.min(slotCount, startIndex + PAGE_SIZE);
  const title =
    endIndex === startIndex + 1
      ? t(`savings.period.${unit}`, {number: endIndex})
      : t(`savings.periodRange.${unit}`, {
          first: startIndex + 1,
          last: endIndex,
        });
  return (
    <View style={layout.tightStack}>
      <View style={[layout.spacedRow, styles.header]}>
        {lastPageIndex > 0 ? (
          <PeriodNavigator
            title={title}
            previousLabel={t('savings.detail.previousPage')}
            nextLabel={t('savings.detail.nextPage')}
            hasPrevious={pageIndex > 0}
            hasNext={pageIndex < lastPageIndex}
            onStep={step => setChosenPageIndex(pageIndex + step)}
          />
        ) : (
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
        )}
        {accessory}
      </View>
      <View style={styles.cells}>
        {renderCells(startIndex, endIndex).map(cell => (
          <View
            key={cell.key}
            style={unit === 'month' ? styles.wideColumn : styles.column}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: MIN_TOUCH_SIZE},
  title: {flexShrink: 1, paddingLeft: SPACING.sm},
  cells: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {width: '16.66%'},
  wideColumn: {width: '25%'},
});
