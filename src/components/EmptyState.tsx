import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {layout} from '../theme/layout';
import {SPACING} from '../theme/tokens';
import {Button} from './Button';
import type {IconName} from './Icon';
import {JarIllustration} from './JarIllustration';
import {Text} from './Text';

/** In points at a font scale of 1. Below it, the large illustration pushes the action off the screen. */
const MIN_HEIGHT_FOR_LARGE_ILLUSTRATION = 520;

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  action?: {label: string; onPress(): void};
  /** Smaller, for use below other content. */
  isCompact?: boolean;
}

export function EmptyState({
  title,
  message,
  icon,
  action,
  isCompact = false,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  const {height, fontScale} = useWindowDimensions();
  const isShort = height / fontScale < MIN_HEIGHT_FOR_LARGE_ILLUSTRATION;
  return (
    <View style={[layout.centered, styles.container]}>
      <JarIllustration size={isCompact || isShort ? 104 : 160} icon={icon} />
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center"
        style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          {...action}
          size={isCompact ? 'compact' : 'regular'}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  title: {marginTop: SPACING.md},
  message: {maxWidth: 300, lineHeight: 21},
  action: {marginTop: SPACING.md, minWidth: 190},
});
