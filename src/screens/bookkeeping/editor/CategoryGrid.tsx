import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutRectangle, ScrollView, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Icon, type IconName} from '../../../components/Icon';
import {getRecordTile} from '../../../components/recordTiles';
import {useFormat} from '../../../context/FormatContext';
import {useAppSelector} from '../../../store/hooks';
import {
  selectCategoriesById,
  selectCategoryTree,
} from '../../../store/records/catalogSelectors';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {createStyles} from '../../../theme/useTheme';
import type {Category, CategoryType} from '../../../types/records';
import {CategoryCell} from './CategoryCell';

// The space left before the preselected cell, which shows its neighbour.
const REVEAL_MARGIN = 100;

interface CategoryGridProps {
  type: CategoryType;
  categoryId: string | null;
  /** One scrolling row instead of a grid, for short screens. */
  isCompact: boolean;
  onSelect(categoryId: string): void;
}

/** Memoised, so that a key of the keypad does not render every cell again. */
export const CategoryGrid = memo(function ({
  type,
  categoryId,
  isCompact,
  onSelect,
}: CategoryGridProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {getName} = useFormat();
  const navigation = useNavigation();
  const tree = useAppSelector(state => selectCategoryTree(state, type));
  const selected = useAppSelector(selectCategoriesById).get(categoryId ?? '');
  const selectedNode = tree.find(
    ({category, subcategories}) =>
      selected && [category, ...subcategories].includes(selected),
  );
  const categories = [
    // An old entry keeps its category after that was hidden.
    ...(selected && !selectedNode ? [selected] : []),
    ...tree.flatMap(node =>
      isCompact && node === selectedNode
        ? [node.category, ...node.subcategories]
        : [node.category],
    ),
  ];
  const highlighted = isCompact
    ? selected
    : (selectedNode?.category ?? selected);

  // The grid opens at the preselected category, and stays put afterwards.
  const scrollViewRef = useRef<ScrollView>(null);
  const isPositionedRef = useRef(false);
  const revealCell = ({x, y}: LayoutRectangle): void => {
    if (!isPositionedRef.current) {
      isPositionedRef.current = true;
      scrollViewRef.current?.scrollTo({
        ...(isCompact ? {x: x - REVEAL_MARGIN} : {y: y - REVEAL_MARGIN}),
        animated: false,
      });
    }
  };

  const renderCell = (category: Category): ReactElement => (
    <CategoryCell
      key={category.id}
      name={getName(category)}
      tile={getRecordTile(category)}
      isSelected={category === highlighted}
      isCompact={isCompact}
      onPress={() => onSelect(category.id)}
      onLayout={event =>
        category === highlighted && revealCell(event.nativeEvent.layout)
      }
    />
  );

  return (
    <Card style={[styles.card, !isCompact && layout.shrink]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal={isCompact}
        nestedScrollEnabled
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={isCompact ? styles.strip : styles.grid}>
        {categories.map(renderCell)}
        <CategoryCell
          name={t('bookkeeping.editor.manageCategories')}
          tile={{icon: 'cog-outline', color: 'grey'}}
          isCompact={isCompact}
          onPress={() => navigation.navigate('Categories', {type})}
        />
      </ScrollView>
      {!isCompact && selectedNode && selectedNode.subcategories.length > 0 && (
        <View style={styles.subcategories}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={[layout.row, styles.chips]}>
            <Icon
              name="subdirectory-arrow-right"
              size={20}
              color="textSecondary"
            />
            {selectedNode.subcategories.map(subcategory => (
              <Chip
                key={subcategory.id}
                label={getName(subcategory)}
                icon={
                  subcategory === selected
                    ? 'check'
                    : (subcategory.icon as IconName)
                }
                fill="surfaceVariant"
                isSelected={subcategory === selected}
                onPress={() =>
                  onSelect(
                    subcategory === selected
                      ? selectedNode.category.id
                      : subcategory.id,
                  )
                }
              />
            ))}
          </ScrollView>
        </View>
      )}
    </Card>
  );
});

const useStyles = createStyles(({colors}) => ({
  card: {padding: 0, overflow: 'hidden'},
  grid: {flexDirection: 'row', flexWrap: 'wrap', padding: 6},
  strip: {paddingHorizontal: SPACING.xs},
  subcategories: {borderTopWidth: 1, borderTopColor: colors.divider},
  chips: {paddingHorizontal: SPACING.md, paddingVertical: 6},
}));
