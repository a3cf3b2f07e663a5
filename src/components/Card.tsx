import {Divider} from '@rneui/themed';
import {
  Children,
  Fragment,
  isValidElement,
  memo,
  type ReactElement,
} from 'react';
import {View, type ViewProps} from 'react-native';
import {RADIUS, SPACING} from '../theme/tokens';
import {createStyles} from '../theme/useTheme';

interface CardProps extends ViewProps {
  /** A summary card is the blue one at the top of a tab. */
  variant?: 'surface' | 'summary';
}

export function Card({
  variant = 'surface',
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        styles.padded,
        variant === 'summary' && styles.summary,
        style,
      ]}
    />
  );
}

/** Starts where the text of a row with an icon tile starts. */
const RowDivider = memo(function RowDividerContent({
  isInset = true,
}: {
  isInset?: boolean;
}): ReactElement {
  const styles = useStyles();
  return <Divider style={[styles.divider, isInset && styles.insetDivider]} />;
});

/** A card of rows with dividers between them. */
export function RowCard({
  hasIcons = true,
  children,
  style,
  ...viewProps
}: ViewProps & {hasIcons?: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider isInset={hasIcons} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface ListCardItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list, drawn as its part of a `RowCard`. */
export function ListCardItem({
  isFirst,
  isLast,
  children,
  style,
  ...viewProps
}: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.listItem,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
        style,
      ]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {backgroundColor: colors.surface, borderRadius: RADIUS.card},
  padded: {padding: SPACING.lg},
  clipped: {overflow: 'hidden'},
  summary: {backgroundColor: colors.summarySurface},
  divider: {marginHorizontal: SPACING.lg, borderBottomColor: colors.divider},
  insetDivider: {marginLeft: SPACING.lg + 40 + SPACING.md},
  listItem: {backgroundColor: colors.surface, overflow: 'hidden'},
  firstItem: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
