import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {Card} from '../../components/Card';
import {ChartBoundary} from '../../components/charts/ChartBoundary';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {preferencesChanged} from '../../store/preferencesSlice';
import {layout} from '../../theme/layout';
import {ChangeText} from './ChangeText';
import {TrendChart, type TrendChartProps} from './TrendChart';

interface TrendCardProps extends Omit<TrendChartProps, 'kind'> {
  isIncreaseGood: boolean;
  /** Takes the chart's place in a period without records. */
  emptyState: ReactElement;
}

const CHART_KINDS = [
  {value: 'line', icon: 'chart-line'},
  {value: 'bar', icon: 'chart-bar'},
] as const;

/** `children` are further figures, shown above the chart. */
export function TrendCard({
  isIncreaseGood,
  emptyState,
  children,
  ...chartProps
}: PropsWithChildren<TrendCardProps>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const kind = useAppSelector(state => state.preferences.chartKind);
  const {trend} = chartProps;
  const isEmpty = trend.total.count === 0;
  return (
    <Card style={layout.stack}>
      <View style={layout.tightStack}>
        <View style={layout.spacedRow}>
          <AmountText
            variant="display"
            minimumFontScale={0.25}
            amount={trend.total.amount}
            style={layout.fill}
          />
          <SegmentedControl
            isInline
            segments={CHART_KINDS.map(segment => ({
              ...segment,
              label: t(`statistics.chartKinds.${segment.value}`),
            }))}
            value={kind}
            onChange={chartKind => dispatch(preferencesChanged({chartKind}))}
          />
        </View>
        {trend.elapsed && !isEmpty && (
          <ChangeText
            change={trend.elapsed.change}
            unit={trend.period.unit}
            isIncreaseGood={isIncreaseGood}
          />
        )}
      </View>
      {isEmpty ? (
        emptyState
      ) : (
        <>
          {children}
          <ChartBoundary data={trend}>
            <TrendChart {...chartProps} kind={kind} />
          </ChartBoundary>
        </>
      )}
    </Card>
  );
}
