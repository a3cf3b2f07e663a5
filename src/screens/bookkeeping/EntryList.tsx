import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  memo,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {ListCardItem} from '../../components/Card';
import {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingAddButton';
import {SectionHeader} from '../../components/SectionHeader';
import {
  type EntryGroup,
  type EntryListItem,
  flattenEntryGroups,
} from '../../domain/bookkeeping/entryGroups';
import type {EntryTotals} from '../../domain/entries';
import {type Amount, isZero, negateAmount} from '../../domain/money';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import type {Entry} from '../../types/records';

// FlashList keeps a layout for every item that it is given, so it gets them in pages.
const PAGE_ITEM_COUNT = 50;

/** The income and the expense with their signs, without the ones that are zero. */
export function listSignedTotals({income, expense}: EntryTotals): Amount[] {
  return [income, negateAmount(expense)].filter(amount => !isZero(amount));
}

/** The totals are separate props, because every write creates a new totals object for each group. */
const GroupHeader = memo(function GroupHeaderContent({
  title,
  ...totals
}: {title: string} & EntryTotals): ReactElement {
  return (
    <View style={styles.groupHeader}>
      <SectionHeader title={title}>
        <View style={[layout.wrappingRow, styles.groupTotals]}>
          {listSignedTotals(totals).map(amount => (
            <AmountText
              key={amount}
              hasPlusSign
              amount={amount}
              variant="caption"
              color="textSecondary"
            />
          ))}
        </View>
      </SectionHeader>
    </View>
  );
});

interface EntryListProps {
  groups: readonly EntryGroup[];
  formatGroupKey(key: string): string;
  renderEntry(entry: Entry): ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** The list returns to its top when this value changes. */
  scrollResetKey: unknown;
}

/** A virtualised list of entries in cards, each under a heading with its totals. */
export function EntryList({
  groups,
  formatGroupKey,
  renderEntry,
  header,
  emptyState,
  scrollResetKey,
}: EntryListProps): ReactElement {
  const listRef = useRef<FlashListRef<EntryListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  const navigation = useNavigation();
  const [paging, setPaging] = useState({scrollResetKey, pageCount: 1});
  const pageCount =
    paging.scrollResetKey === scrollResetKey ? paging.pageCount : 1;
  const maxItemCount = pageCount * PAGE_ITEM_COUNT;
  const items = useMemo(
    () => flattenEntryGroups(groups, maxItemCount),
    [groups, maxItemCount],
  );
  const showNextPage = (): void => {
    // The rows of a hidden screen can measure zero, which would reach every page's end.
    if (items.length === maxItemCount && navigation.isFocused()) {
      setPaging({scrollResetKey, pageCount: pageCount + 1});
    }
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => `${item.kind}:${item.key}`}
      getItemType={item => item.kind}
      renderItem={({item}) =>
        item.kind === 'header' ? (
          <GroupHeader title={formatGroupKey(item.key)} {...item.totals} />
        ) : (
          <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
            {renderEntry(item.entry)}
          </ListCardItem>
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={showNextPage}
      onEndReachedThreshold={2}
      // The default would keep a newly added first row out of view.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  groupHeader: {paddingTop: SPACING.md, paddingBottom: SPACING.sm},
  groupTotals: {maxWidth: '60%', justifyContent: 'flex-end', rowGap: 0},
});
