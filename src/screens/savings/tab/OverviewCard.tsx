import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Stat, StatRow} from '../../../components/Stat';
import {useFormat} from '../../../context/FormatContext';
import {useAppSelector} from '../../../store/hooks';
import {selectSavingsOverview} from '../../../store/plans/planSelectors';
import {layout} from '../../../theme/layout';

export function OverviewCard(): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const {savedAmount, dueToday, savedThisMonth, streakDays} = useAppSelector(
    selectSavingsOverview,
  );
  return (
    <Card variant="summary" style={layout.stack}>
      <Stat
        isMain
        isOnSummary
        label={t('savings.overview.saved')}
        value={formatMoney(savedAmount)}
      />
      <StatRow
        isOnSummary
        stats={[
          {label: t('savings.overview.dueToday'), value: formatMoney(dueToday)},
          {
            label: t('savings.overview.thisMonth'),
            value: formatMoney(savedThisMonth),
          },
          {
            label: t('savings.streak'),
            value: t('savings.duration.day', {count: streakDays}),
          },
        ]}
      />
    </Card>
  );
}
