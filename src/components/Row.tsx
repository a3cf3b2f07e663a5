import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, SPACING} from '../theme/tokens';
import {useIsNarrow} from '../theme/useIsNarrow';
import {Icon, IconTile, type IconTileProps} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  /** Keeps the title and the subtitle to one line each, as in long lists. */
  isSingleLine?: boolean;
  tile?: IconTileProps;
  leading?: ReactNode;
  /** A setting's current value. With large text, it moves under the title. */
  value?: string;
  /** At the right. With large text, it moves under the subtitle. */
  amount?: ReactNode;
  /** An icon or a control, which always stays at the right. */
  trailing?: ReactNode;
  /** Under the subtitle. */
  footer?: ReactNode;
  hasChevron?: boolean;
}

export function Row({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'textSecondary',
  isSingleLine = false,
  tile,
  leading,
  value,
  amount,
  trailing,
  footer,
  hasChevron = false,
  style,
  ...touchableProps
}: RowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const lineCount = isSingleLine ? 1 : undefined;
  const content = (
    <>
      {tile ? <IconTile {...tile} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {value && isNarrow ? (
          <Text variant="caption" color="textSecondary">
            {value}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color={subtitleColor}
            numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
        {isNarrow && amount}
        {footer}
      </View>
      {value && !isNarrow ? (
        <Text
          color="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}>
          {value}
        </Text>
      ) : null}
      {amount && !isNarrow ? (
        <View style={styles.trailing}>{amount}</View>
      ) : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      )}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: {flex: 1, gap: 2},
  value: {maxWidth: '40%'},
  trailing: {maxWidth: '50%'},
  chevron: {marginLeft: -SPACING.sm, marginRight: -SPACING.xs},
});
