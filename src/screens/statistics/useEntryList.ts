import {useNavigation} from '@react-navigation/native';
import type {EntryFilter} from '../../domain/search/entryFilter';
import type {EntryScope} from '../../store/statistics/entrySums';

/** Returns a function that opens the entries of `scope` that match `filter`. */
export function useEntryList({
  range: {startDate, endDate},
  ledgerId,
}: EntryScope): (title: string, filter: EntryFilter) => void {
  const navigation = useNavigation();
  return (title, filter) =>
    navigation.navigate('Search', {
      title,
      filter: {startDate, endDate, ledgerId: ledgerId ?? undefined, ...filter},
    });
}
