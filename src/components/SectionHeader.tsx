import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../theme/layout';
import {SPACING} from '../theme/tokens';
import {Text} from './Text';

/** `children` sit at the right: a total or a link. */
export function SectionHeader({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <View style={[layout.spacedRow, styles.header]}>
      <Text
        role="heading"
        variant="captionStrong"
        color="textSecondary"
        style={layout.shrink}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs},
});
