import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {getRecordTile} from '../../components/recordTiles';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Stat} from '../../components/Stat';
import {useFormat} from '../../context/FormatContext';
import {addSubtotals} from '../../domain/statistics/subtotals';
import {useRecordNames} from '../../hooks/useRecordNames';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectCategoriesById} from '../../store/records/catalogSelectors';
import {selectCategoryShares} from '../../store/statistics/entryStatisticsSelectors';
import {CategoryCard} from './CategoryCard';
import {useEntryList} from './useEntryList';
import {usePeriodFormat} from './usePeriodFormat';

export function CategoryStatisticsScreen({
  route,
}: ScreenProps<'CategoryStatistics'>): ReactElement {
  const {categoryId, type, scope} = route.params;
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const {getCategoryName, getLedgerName} = useRecordNames();
  const {periodTitle} = usePeriodFormat(scope.range);
  const openEntries = useEntryList(scope);
  const category = useAppSelector(selectCategoriesById).get(categoryId);
  const total = addSubtotals(
    useAppSelector(state =>
      selectCategoryShares(state, scope, type, categoryId),
    ),
  );
  const title = getCategoryName(categoryId);
  const ledgerName = scope.ledgerId
    ? getLedgerName(scope.ledgerId)
    : t('common.allLedgers');

  return (
    <Screen header={<StackHeader title={title} />}>
      <Card variant="summary">
        <Stat
          isMain
          isOnSummary
          label={`${periodTitle} · ${ledgerName}`}
          value={formatMoney(total.amount)}
        />
      </Card>
      {total.count === 0 ? (
        <EmptyState
          isCompact
          icon="chart-donut"
          title={t(`statistics.empty.${type}`)}
          message={t('statistics.empty.entriesMessage')}
        />
      ) : (
        <>
          <CategoryCard scope={scope} type={type} parentId={categoryId} />
          <RowCard>
            <Row
              hasChevron
              title={t('statistics.allEntries')}
              value={t('common.entryCount', {count: total.count})}
              tile={getRecordTile(category)}
              onPress={() => openEntries(title, {type, categoryId})}
            />
          </RowCard>
        </>
      )}
    </Screen>
  );
}
