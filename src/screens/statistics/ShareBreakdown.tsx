import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ChartBoundary} from '../../components/charts/ChartBoundary';
import {getRatio} from '../../domain/money';
import {
  listSlices,
  REMAINDER_KEY,
  type Share,
} from '../../domain/statistics/shares';
import type {PaletteColor} from '../../types/records';
import {SharePie} from './SharePie';
import {ShareRow} from './ShareRow';
import {assignSliceColors} from './sliceColors';
import {useSelection} from './useSelection';

export interface ShareAppearance {
  name: string;
  icon: string;
  /** Replaced if a larger slice has the same one. */
  color?: PaletteColor;
}

interface ShareBreakdownProps {
  title: string;
  shares: readonly Share[];
  countKey: 'common.entryCount' | 'statistics.depositCount';
  getAppearance(key: string): ShareAppearance;
  onOpen(key: string): void;
}

const INITIAL_ROW_COUNT = 5;
/** A year can have thousands of merchants, and the rows are not virtualised. */
const PAGE_ROW_COUNT = 30;

/** A pie and the ranking below it. */
export function ShareBreakdown({
  title,
  shares,
  countKey,
  getAppearance,
  onOpen,
}: ShareBreakdownProps): ReactElement {
  const {t} = useTranslation();
  const [chosenRowCount, setRowCount] = useSelection<number>(shares);
  const rowCount = chosenRowCount ?? INITIAL_ROW_COUNT;
  const hasMoreRows = shares.length > rowCount;
  const showMoreRows = (): void => setRowCount(rowCount + PAGE_ROW_COUNT);

  const slices = listSlices(shares).map(share => ({
    share,
    ...(share.key === REMAINDER_KEY
      ? ({name: t('statistics.remainder'), color: 'grey'} as const)
      : getAppearance(share.key)),
  }));
  const hasRemainder = slices.length < shares.length;
  // The remainder keeps grey, which is also the colour of the rows that it combines.
  const colors = assignSliceColors(
    slices.map(({share, color}) =>
      hasRemainder && color === 'grey' && share.key !== REMAINDER_KEY
        ? undefined
        : color,
    ),
  );

  return (
    <>
      <ChartBoundary data={shares}>
        <SharePie
          title={title}
          slices={slices.map((slice, index) => ({
            ...slice,
            color: colors[index] ?? 'grey',
          }))}
          onOpen={({key}) =>
            key === REMAINDER_KEY ? showMoreRows() : onOpen(key)
          }
        />
      </ChartBoundary>
      <View>
        {shares.slice(0, rowCount).map((share, index) => (
          <ShareRow
            key={share.key}
            {...getAppearance(share.key)}
            share={share}
            color={colors[index] ?? 'grey'}
            countText={t(countKey, {count: share.count})}
            barRatio={getRatio(share.amount, (shares[0] ?? share).amount)}
            onPress={() => onOpen(share.key)}
          />
        ))}
        {shares.length > INITIAL_ROW_COUNT && (
          <Button
            variant="text"
            size="compact"
            label={t(
              hasMoreRows ? 'statistics.showMore' : 'statistics.showLess',
            )}
            onPress={
              hasMoreRows ? showMoreRows : () => setRowCount(INITIAL_ROW_COUNT)
            }
          />
        )}
      </View>
    </>
  );
}
