import type {ReactElement} from 'react';
import {type LayoutChangeEvent, StyleSheet} from 'react-native';
import {estimateLabelWidth} from '../../../components/charts/AxisLabels';
import {IconTile, type IconTileProps} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {SPACING} from '../../../theme/tokens';

// Phones ignore `minimumFontScale` and shrink text down to 4 points, so a wider name is truncated.
const MAX_SHRINKABLE_WIDTH = 102;

interface CategoryCellProps {
  name: string;
  tile: IconTileProps;
  /** Undefined for a cell that is a link. */
  isSelected?: boolean;
  isCompact: boolean;
  onPress(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

export function CategoryCell({
  name,
  tile,
  isSelected,
  isCompact,
  onPress,
  onLayout,
}: CategoryCellProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={isCompact ? styles.stripCell : styles.gridCell}>
      <IconTile {...tile} size={isCompact ? 32 : 40} isFilled={isSelected} />
      <Text
        shrinksToFit={estimateLabelWidth([name], 1) <= MAX_SHRINKABLE_WIDTH}
        numberOfLines={1}
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={isCompact ? 1.1 : 1.3}
        style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  gridCell: {
    alignItems: 'center',
    gap: SPACING.xs,
    width: '25%',
    paddingHorizontal: 2,
    paddingVertical: 6,
  },
  stripCell: {
    alignItems: 'center',
    gap: 2,
    minWidth: 58,
    maxWidth: 120,
    paddingHorizontal: 6,
    paddingTop: 6,
    paddingBottom: SPACING.xs,
  },
  name: {maxWidth: '100%'},
});
