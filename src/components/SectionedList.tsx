import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListCardItem} from './Card';
import {SectionHeader} from './SectionHeader';
import {layout} from '../theme/layout';
import {SPACING} from '../theme/tokens';

export interface ListSection<Item> {
  /** Unique within the list. */
  title: string;
  items: readonly Item[];
}

type ListRow<Item> = {key: string} & (
  | {type: 'header'; title: string}
  | {type: 'item'; item: Item; isFirst: boolean; isLast: boolean}
);

interface SectionedListProps<Item> {
  /** A section without items is left out. */
  sections: readonly ListSection<Item>[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  header: ReactNode;
  footer?: ReactNode;
  bottomPadding?: number;
  onEndReached?(): void;
}

/** A virtualised list that draws each section as a card under its title. */
export function SectionedList<Item>({
  sections,
  getKey,
  renderItem,
  header,
  footer,
  bottomPadding = SPACING.xl,
  onEndReached,
}: SectionedListProps<Item>): ReactElement {
  const rows = sections
    .filter(({items}) => items.length > 0)
    .flatMap(({title, items}): ListRow<Item>[] => [
      {type: 'header', key: `header:${title}`, title},
      ...items.map((item, index) => ({
        type: 'item' as const,
        key: `item:${getKey(item)}`,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: bottomPadding,
      }}
      ListHeaderComponent={<View style={layout.stack}>{header}</View>}
      ListFooterComponent={
        <View style={[layout.stack, styles.footer]}>{footer}</View>
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      renderItem={({item: row}) =>
        row.type === 'header' ? (
          <View style={styles.sectionHeader}>
            <SectionHeader title={row.title} />
          </View>
        ) : (
          <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
            {renderItem(row.item)}
          </ListCardItem>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: {paddingTop: SPACING.md, paddingBottom: SPACING.sm},
  footer: {paddingTop: SPACING.md},
});
