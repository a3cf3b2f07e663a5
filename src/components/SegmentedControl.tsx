import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {layout} from '../theme/layout';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/tokens';
import {createStyles} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces the label on screen. */
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  segments: Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Drops the labels' padding, for a full-width control with long labels. */
  isDense?: boolean;
  /** Required in a row: on a phone, segments that grow take the row's whole width. */
  isInline?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  isDense = false,
  isInline = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, !isInline && styles.growingSegment]}>
            <View
              style={[
                layout.centered,
                styles.pill,
                isDense && styles.densePill,
                isSelected && styles.selectedPill,
              ]}>
              {segment.icon ? (
                <Icon name={segment.icon} size={20} color={color} />
              ) : (
                <Text
                  shrinksToFit
                  variant="captionStrong"
                  color={color}
                  maxFontSizeMultiplier={1.2}>
                  {segment.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    padding: 3,
  },
  growingSegment: {flexGrow: 1},
  pill: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.capsule,
  },
  densePill: {paddingHorizontal: 2},
  selectedPill: {backgroundColor: colors.primary},
}));
