import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../theme/layout';
import {SPACING} from '../theme/tokens';
import {Text} from './Text';

interface StatProps {
  label: string;
  value: string;
  /** The screen's main amount. */
  isMain?: boolean;
  /** White text, for a summary card. */
  isOnSummary?: boolean;
}

export function Stat({
  label,
  value,
  isMain = false,
  isOnSummary = false,
}: StatProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={styles.stat}>
      <Text
        variant="caption"
        color={isOnSummary ? 'onSummarySecondary' : 'textSecondary'}>
        {label}
      </Text>
      <Text
        shrinksToFit
        variant={isMain ? 'display' : 'heading'}
        color={isOnSummary ? 'onPrimary' : 'text'}
        style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

interface StatRowProps {
  stats: {label: string; value: string}[];
  isOnSummary?: boolean;
}

/** Figures side by side, which wrap when they are too wide. */
export function StatRow({stats, isOnSummary}: StatRowProps): ReactElement {
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      {stats.map(stat => (
        <View key={stat.label} style={styles.column}>
          <Stat {...stat} isOnSummary={isOnSummary} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Chinese makes a line taller, so values align at the bottom.
  stat: {flexShrink: 1, justifyContent: 'space-between', gap: 2},
  value: {fontVariant: ['tabular-nums']},
  row: {alignItems: 'stretch', columnGap: SPACING.md},
  column: {flexDirection: 'row', flexGrow: 1, maxWidth: '100%'},
});
