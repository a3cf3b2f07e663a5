import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Stat, StatRow} from '../../components/Stat';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import type {Month} from '../../domain/dates';
import {selectAreBalancesHidden} from '../../store/assets/balanceSelectors';
import {
  selectNetWorth,
  selectNetWorthTrend,
} from '../../store/assets/netWorthSelectors';
import {useAppSelector} from '../../store/hooks';
import {layout} from '../../theme/layout';
import {NetWorthChart} from './NetWorthChart';

export function NetWorthCard(): ReactElement {
  const {t} = useTranslation();
  const {formatBalance, formatMonth} = useFormat();
  const {total, owned, owed} = useAppSelector(selectNetWorth);
  const trend = useAppSelector(selectNetWorthTrend);
  const isHidden = useAppSelector(selectAreBalancesHidden);
  const [selectedMonth, setSelectedMonth] = useState<Month>();
  const pastPoints = trend.slice(0, -1);
  const [firstPoint] = pastPoints;
  const selectedPoint = pastPoints.find(({month}) => month === selectedMonth);
  const trendValues = trend.map(
    ({month, amount}) => `${formatMonth(month)} ${formatBalance(amount)}`,
  );

  return (
    <Card variant="summary" style={layout.stack}>
      <Stat
        isMain
        isOnSummary
        label={t('assets.netWorth')}
        value={formatBalance(total)}
      />
      {firstPoint && (
        <View
          accessible
          role="img"
          aria-label={t('assets.trend', {values: trendValues.join(', ')})}
          style={layout.tightStack}>
          {/* A flat line, because the shape would reveal hidden balances. */}
          <NetWorthChart
            values={trend.map(({amount}) => (isHidden ? 0 : Number(amount)))}
            selectedIndex={
              selectedPoint ? trend.indexOf(selectedPoint) : pastPoints.length
            }
            onSelect={index => setSelectedMonth(pastPoints[index]?.month)}
          />
          {selectedPoint ? (
            <Text
              shrinksToFit
              variant="smallStrong"
              color="onPrimary"
              align="center">
              {t('assets.monthEnd', {
                month: formatMonth(selectedPoint.month),
                amount: formatBalance(selectedPoint.amount),
              })}
            </Text>
          ) : (
            <View style={layout.spacedRow}>
              <Text variant="small" color="onSummarySecondary">
                {formatMonth(firstPoint.month)}
              </Text>
              <Text variant="small" color="onSummarySecondary">
                {t('assets.now')}
              </Text>
            </View>
          )}
        </View>
      )}
      <StatRow
        isOnSummary
        stats={[
          {label: t('assets.owned'), value: formatBalance(owned)},
          {label: t('assets.owed'), value: formatBalance(owed)},
        ]}
      />
    </Card>
  );
}
