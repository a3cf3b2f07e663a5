import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {layout} from '../../theme/layout';
import {MIN_TOUCH_SIZE, RADIUS} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface GridCellProps {
  text: string;
  label: string;
  isSelected: boolean;
  /** Marks today, or the current month. */
  isCurrent?: boolean;
  isDisabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** One day, month, hour or minute in a picker. */
export function GridCell({
  text,
  label,
  isSelected,
  isCurrent = false,
  isDisabled,
  onPress,
  style,
}: GridCellProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = isCurrent ? 'accentText' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        layout.centered,
        styles.cell,
        isCurrent && styles.current,
        isSelected && styles.selected,
        style,
      ]}>
      <Text
        shrinksToFit
        variant={isSelected || isCurrent ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : unselectedColor}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  cell: {minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.tile},
  current: {backgroundColor: colors.primaryContainer},
  selected: {backgroundColor: colors.primary},
}));
