import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EntryRow} from '../../components/EntryRow';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import type {SearchRequest} from '../../domain/search/entryMatcher';
import type {SearchResult} from '../../domain/search/searchResult';
import {layout} from '../../theme/layout';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import type {Entry} from '../../types/records';
import {EntryList} from '../bookkeeping/EntryList';
import {SwipeableEntryRow} from '../bookkeeping/SwipeableEntryRow';
import {TotalsRow} from '../bookkeeping/TotalsRow';

interface SearchResultsProps {
  request: SearchRequest;
  result: SearchResult;
  isComplete: boolean;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onChangeSelection(selectedIds: ReadonlySet<string>): void;
}

export function SearchResults({
  request,
  result,
  isComplete,
  selectedIds,
  onChangeSelection,
}: SearchResultsProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatMonth} = useFormat();
  const startSelection = useCallback(
    (entryId: string) => onChangeSelection(new Set([entryId])),
    [onChangeSelection],
  );

  const renderEntry = (entry: Entry): ReactElement => {
    if (!selectedIds) {
      return (
        <SwipeableEntryRow
          showsDate
          showsLedger
          entry={entry}
          onLongPress={startSelection}
        />
      );
    }
    const isSelected = selectedIds.has(entry.id);
    const toggleEntry = (): void => {
      const nextIds = new Set(selectedIds);
      if (!nextIds.delete(entry.id)) {
        nextIds.add(entry.id);
      }
      onChangeSelection(nextIds);
    };
    return (
      <EntryRow
        showsDate
        showsLedger
        entry={entry}
        role="checkbox"
        aria-checked={isSelected}
        tile={undefined}
        leading={
          <View style={[layout.centered, styles.checkbox]}>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={28}
              color={isSelected ? 'accentText' : 'outline'}
            />
          </View>
        }
        onPress={toggleEntry}
      />
    );
  };

  const summary = (
    <Card style={styles.summary}>
      <View style={[layout.spacedRow, styles.summaryHeading]}>
        <Text variant="bodyStrong" aria-live="polite" style={layout.shrink}>
          {isComplete
            ? t('common.entryCount', {count: result.entryCount})
            : t('bookkeeping.search.searching')}
        </Text>
        {!isComplete && (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        )}
        {isComplete && !selectedIds && (
          <Button
            variant="text"
            size="compact"
            label={t('bookkeeping.selection.start')}
            onPress={() => onChangeSelection(new Set())}
            style={styles.selectButton}
          />
        )}
      </View>
      {/* Partial totals keep their space, so that the list does not jump. */}
      <View aria-hidden={!isComplete} style={!isComplete && styles.invisible}>
        <TotalsRow totals={result.totals} />
      </View>
    </Card>
  );

  return (
    <EntryList
      groups={result.groups}
      scrollResetKey={request}
      formatGroupKey={formatMonth}
      renderEntry={renderEntry}
      header={summary}
    />
  );
}

const styles = StyleSheet.create({
  summary: {paddingTop: SPACING.xs},
  summaryHeading: {minHeight: MIN_TOUCH_SIZE},
  selectButton: {marginRight: -SPACING.lg},
  invisible: {opacity: 0},
  checkbox: {width: 40},
});
