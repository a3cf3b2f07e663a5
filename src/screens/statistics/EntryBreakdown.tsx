import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../components/Card';
import {EntryRow} from '../../components/EntryRow';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {useAppSelector} from '../../store/hooks';
import {
  type PeriodScope,
  selectLargestEntries,
} from '../../store/statistics/entryStatisticsSelectors';
import type {CategoryType} from '../../types/records';
import {CategoryCard} from './CategoryCard';
import {LabelCard} from './LabelCard';

/** The categories, labels and largest entries of one type. */
export const EntryBreakdown = memo(function EntryBreakdownContent({
  scope,
  type,
}: {
  scope: PeriodScope;
  type: CategoryType;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const largestEntries = useAppSelector(state =>
    selectLargestEntries(state, scope, type),
  );
  if (largestEntries.length === 0) {
    return <Notice message={t(`statistics.empty.${type}`)} />;
  }
  return (
    <>
      <CategoryCard scope={scope} type={type} parentId={null} />
      <LabelCard scope={scope} type={type} />
      <SectionHeader title={t(`statistics.largest.${type}`)} />
      <RowCard>
        {largestEntries.map(entry => (
          <EntryRow
            key={entry.id}
            showsDate
            entry={entry}
            onPress={() =>
              navigation.navigate('EntryEditor', {entryId: entry.id})
            }
          />
        ))}
      </RowCard>
    </>
  );
});
