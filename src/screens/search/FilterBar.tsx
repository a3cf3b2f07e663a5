import {sortBy} from 'lodash-es';
import {memo, type ReactElement, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import type {EntryFilter} from '../../domain/search/entryFilter';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {useFilterSheets} from './useFilterSheets';
import {FILTER_FIELDS, type FilterName, useFilterTexts} from './useFilterTexts';

const FILTER_NAMES = Object.keys(FILTER_FIELDS) as FilterName[];

interface FilterBarProps {
  filter: EntryFilter;
  onChange(filter: EntryFilter): void;
}

/** The filters that are set come first, so that none narrows the results unseen. */
export const FilterBar = memo(function FilterBarContent({
  filter,
  onChange,
}: FilterBarProps): ReactElement {
  const {t} = useTranslation();
  const texts = useFilterTexts(filter);
  const showFilterSheet = useFilterSheets(filter, onChange);
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({x: 0, animated: false});
  }, [filter]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.row, layout.inset]}>
        {sortBy(FILTER_NAMES, name => !texts[name]).map(name => {
          const title = t(`bookkeeping.search.filters.${name}`);
          const text = texts[name];
          return (
            <View key={name} style={styles.chip}>
              <Chip
                hasMenu
                label={text ?? title}
                accessibilityLabel={text ? `${title}, ${text}` : title}
                isSelected={text !== undefined}
                onPress={() => showFilterSheet(name)}
              />
            </View>
          );
        })}
        {Object.values(texts).some(Boolean) && (
          <Button
            variant="text"
            size="compact"
            label={t('bookkeeping.search.clearFilters')}
            onPress={() => onChange({})}
          />
        )}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {paddingBottom: SPACING.sm},
  chip: {maxWidth: 260},
});
