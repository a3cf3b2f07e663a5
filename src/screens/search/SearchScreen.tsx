import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useFormat} from '../../context/FormatContext';
import type {EntryFilter} from '../../domain/search/entryFilter';
import type {SearchRequest} from '../../domain/search/entryMatcher';
import {MAX_NOTE_LENGTH} from '../../domain/text';
import type {ScreenProps} from '../../navigation/types';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {FilterBar} from './FilterBar';
import {SearchResults} from './SearchResults';
import {SelectionActions} from './SelectionActions';
import {SelectionHeader} from './SelectionHeader';
import {useEntrySearch} from './useEntrySearch';

interface EntrySearchProps {
  initialFilter?: EntryFilter;
  initialTitle?: string;
}

function EntrySearch({
  initialFilter,
  initialTitle,
}: EntrySearchProps): ReactElement {
  const {t} = useTranslation();
  const {getName} = useFormat();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<EntryFilter>(initialFilter ?? {});
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  // The field shows each key before the search for it starts.
  const searchedQuery = useDeferredValue(query.trim());
  const request = useMemo(
    (): SearchRequest => ({
      query: searchedQuery,
      filter,
      getCategoryName: getName,
    }),
    [filter, getName, searchedQuery],
  );
  const hasFilter = Object.values(filter).some(Boolean);
  const hasCriteria =
    hasFilter || searchedQuery !== '' || initialFilter !== undefined;
  const {result, isComplete} = useEntrySearch(request, hasCriteria);
  // The title describes the initial filter, so it goes when that changes.
  const title =
    (filter === initialFilter && initialTitle) || t('common.actions.search');
  const endSelection = (): void => setSelectedIds(null);

  const searchField = (
    <SearchField
      label={t('bookkeeping.search.placeholder')}
      value={query}
      onChange={text => setQuery(text.slice(0, MAX_NOTE_LENGTH))}
      autoFocus={!hasCriteria}
    />
  );
  const header = selectedIds ? (
    <SelectionHeader
      result={result}
      isComplete={isComplete}
      selectedIds={selectedIds}
      onChange={setSelectedIds}
      onCancel={endSelection}
    />
  ) : (
    <>
      {initialFilter ? (
        <>
          <StackHeader title={title} />
          <View style={[layout.inset, styles.field]}>{searchField}</View>
        </>
      ) : (
        <StackHeader
          title={<View style={styles.headerField}>{searchField}</View>}
        />
      )}
      <FilterBar filter={filter} onChange={setFilter} />
    </>
  );

  const emptyState = hasCriteria ? (
    <EmptyState
      isCompact
      icon="magnify-close"
      title={t('bookkeeping.search.noResultsTitle')}
      message={t('bookkeeping.search.noResultsMessage')}
      action={
        hasFilter
          ? {
              label: t('bookkeeping.search.clearFilters'),
              onPress: () => setFilter({}),
            }
          : undefined
      }
    />
  ) : (
    <EmptyState
      isCompact
      icon="magnify"
      title={t('bookkeeping.search.promptTitle')}
      message={t('bookkeeping.search.promptMessage')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        selectedIds && (
          <SelectionActions entryIds={selectedIds} onDone={endSelection} />
        )
      }>
      {!hasCriteria || (isComplete && result.entryCount === 0) ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.emptyState}>
          {emptyState}
        </ScrollView>
      ) : (
        <SearchResults
          request={request}
          result={result}
          isComplete={isComplete}
          selectedIds={selectedIds}
          onChangeSelection={setSelectedIds}
        />
      )}
    </Screen>
  );
}

export function SearchScreen({route}: ScreenProps<'Search'>): ReactElement {
  // Navigating to Search while it is open replaces its parameters; the key starts afresh.
  return (
    <EntrySearch
      key={JSON.stringify(route.params)}
      initialFilter={route.params?.filter}
      initialTitle={route.params?.title}
    />
  );
}

const styles = StyleSheet.create({
  field: {paddingBottom: SPACING.sm},
  headerField: {marginRight: 6},
  emptyState: {paddingTop: SPACING.xl},
});
