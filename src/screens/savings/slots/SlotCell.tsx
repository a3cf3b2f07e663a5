import {compact} from 'lodash-es';
import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../context/FormatContext';
import {
  getDayOfMonth,
  type LocalDate,
  getMonthIndex,
} from '../../../domain/dates';
import {type Amount, formatAmount} from '../../../domain/money';
import type {PeriodUnit} from '../../../domain/plans/modes';
import type {SlotState} from '../../../domain/plans/slots';
import {layout} from '../../../theme/layout';
import {type ColorName, RADIUS} from '../../../theme/tokens';
import {useTheme} from '../../../theme/useTheme';

const FILL_ANIMATION_MS = 160;
const CELL_MARGIN = 2;
const BORDER_WIDTH = 1.5;
const MAX_CELL_FONT_SCALE = 1.2;
// A longer amount is abbreviated; the accessibility label has it in full.
const MAX_AMOUNT_LENGTHS: Record<PeriodUnit, number> = {
  day: 6,
  week: 6,
  month: 9,
};

export const SLOT_APPEARANCES: Record<
  SlotState,
  {
    fill: ColorName;
    border: ColorName;
    caption: ColorName;
    text: ColorName;
    icon?: IconName;
  }
> = {
  done: {
    fill: 'primary',
    border: 'primary',
    caption: 'onPrimary',
    text: 'onPrimary',
    icon: 'check',
  },
  current: {
    fill: 'primaryContainer',
    border: 'primary',
    caption: 'accentText',
    text: 'text',
  },
  overdue: {
    fill: 'warningContainer',
    border: 'warning',
    caption: 'warningText',
    text: 'text',
    icon: 'alert-circle',
  },
  future: {
    fill: 'background',
    border: 'background',
    caption: 'textSecondary',
    text: 'text',
  },
};

/** All primitive, so that a write to one slot re-renders no other cell. */
interface SlotCellProps {
  unit: PeriodUnit;
  index: number;
  dueDate: LocalDate;
  amount: Amount;
  /** Undefined in a preview, where the cell is not a checkbox. */
  state?: SlotState;
  /** Captions the cell with its day of the month. */
  isInCalendar?: boolean;
  onPress?(index: number, state?: SlotState): void;
}

export const SlotCell = memo(function SlotCellContent({
  unit,
  index,
  dueDate,
  amount,
  state,
  isInCalendar = false,
  onPress,
}: SlotCellProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatCompact, formatDate, formatMoney, shortMonthNames} = useFormat();
  const isDone = state === 'done';
  // Cells that are done when a page opens appear without the animation.
  const [isAnimated, setIsAnimated] = useState(!isDone);
  if (!isDone && !isAnimated) {
    setIsAnimated(true);
  }
  const {caption, text, icon} = SLOT_APPEARANCES[state ?? 'future'];
  const {fill, border} =
    SLOT_APPEARANCES[(isDone && isAnimated ? undefined : state) ?? 'future'];
  const number = index + 1;
  const gridCaption =
    unit === 'month'
      ? shortMonthNames[getMonthIndex(dueDate)]
      : t(`savings.shortPeriod.${unit}`, {number});
  const amountText = formatAmount(amount, {trimsZeroCents: true});
  const label = compact([
    t(`savings.period.${unit}`, {number}),
    formatDate(dueDate),
    formatMoney(amount),
    (state === 'current' || state === 'overdue') &&
      t(`savings.slotStates.${state}`),
  ]).join(', ');
  const cellProps = {
    'aria-label': label,
    style: [
      layout.centered,
      styles.cell,
      {backgroundColor: colors[fill], borderColor: colors[border]},
    ],
    children: (
      <>
        {isDone && isAnimated && (
          <Animated.View
            entering={ZoomIn.duration(FILL_ANIMATION_MS)}
            style={[styles.fill, {backgroundColor: colors.primary}]}
          />
        )}
        <View style={styles.caption}>
          <Text
            shrinksToFit
            style={layout.shrink}
            variant="small"
            color={caption}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
            {isInCalendar ? getDayOfMonth(dueDate) : gridCaption}
          </Text>
          {icon && <Icon name={icon} size={11} color={caption} />}
        </View>
        <Text
          shrinksToFit
          variant="captionStrong"
          color={text}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {amountText.length > MAX_AMOUNT_LENGTHS[unit]
            ? formatCompact(Number(amount))
            : amountText}
        </Text>
      </>
    ),
  };
  const roleProps = state && {
    role: 'checkbox' as const,
    'aria-checked': isDone,
  };
  return onPress ? (
    <Touchable
      {...cellProps}
      {...roleProps}
      hitSlop={CELL_MARGIN}
      onPress={() => onPress(index, state)}
    />
  ) : (
    <View
      accessible
      role="group"
      {...cellProps}
      {...roleProps}
      aria-disabled={state && true}
    />
  );
});

const styles = StyleSheet.create({
  cell: {
    minHeight: 46,
    margin: CELL_MARGIN,
    borderRadius: RADIUS.tile,
    borderWidth: BORDER_WIDTH,
  },
  fill: {position: 'absolute', inset: -BORDER_WIDTH, borderRadius: RADIUS.tile},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    maxWidth: '100%',
  },
});
