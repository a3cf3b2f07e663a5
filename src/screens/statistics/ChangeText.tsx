import type {ReactElement} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import {getAbsoluteAmount, isPositive, isZero} from '../../domain/money';
import type {PeriodUnit} from '../../domain/statistics/periods';
import type {Change} from '../../domain/statistics/trend';

interface ChangeTextProps {
  change: Change;
  unit: PeriodUnit;
  isIncreaseGood: boolean;
}

export function ChangeText({
  change: {difference, percent, isPartial},
  unit,
  isIncreaseGood,
}: ChangeTextProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const comparison = t(
    `statistics.change.${isPartial ? 'partial' : 'whole'}.${unit}`,
  );
  if (isZero(difference)) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('statistics.change.none', {comparison})}
      </Text>
    );
  }
  const isIncrease = isPositive(difference);
  const size =
    percent === null
      ? formatMoney(getAbsoluteAmount(difference))
      : `${percent}%`;
  return (
    <Text
      variant="caption"
      color="textSecondary"
      accessibilityLabel={t(`statistics.change.${isIncrease ? 'up' : 'down'}`, {
        size,
        comparison,
      })}>
      <Trans
        i18nKey="statistics.change.summary"
        values={{arrow: isIncrease ? '↑' : '↓', size, comparison}}
        components={{
          size: (
            <Text
              variant="captionStrong"
              color={isIncrease === isIncreaseGood ? 'income' : 'expense'}
            />
          ),
        }}
      />
    </Text>
  );
}
