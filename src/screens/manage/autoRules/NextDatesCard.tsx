import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../context/FormatContext';
import {
  listDueDates,
  listNextDates,
  type RuleSchedule,
} from '../../../domain/autoRules';
import {selectToday} from '../../../store/clockSlice';
import {useAppSelector} from '../../../store/hooks';
import {layout} from '../../../theme/layout';

const SHOWN_DATE_COUNT = 3;

interface NextDatesCardProps extends Omit<RuleSchedule, 'effectiveFrom'> {
  isNewRule: boolean;
}

export function NextDatesCard({
  repeat,
  anchorDate,
  isNewRule,
}: NextDatesCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const today = useAppSelector(selectToday);
  const schedule = {repeat, anchorDate, effectiveFrom: anchorDate};
  const backfillCount = isNewRule
    ? listDueDates(schedule, undefined, today).length
    : 0;
  return (
    <Card style={layout.tightStack}>
      <Text variant="caption" color="textSecondary">
        {t('manage.rules.nextDates')}
      </Text>
      <Text variant="heading">
        {listNextDates(schedule, today, SHOWN_DATE_COUNT)
          .map(formatDate)
          .join(' · ')}
      </Text>
      {backfillCount > 0 && (
        <Text variant="caption" color="accentText">
          {t('manage.rules.backfill', {count: backfillCount})}
        </Text>
      )}
      {!isNewRule && (
        <Text variant="caption" color="textSecondary">
          {t('manage.rules.editHint')}
        </Text>
      )}
    </Card>
  );
}
