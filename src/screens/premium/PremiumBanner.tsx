import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {JarIllustration} from '../../components/JarIllustration';
import {Text} from '../../components/Text';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {useIsNarrow} from '../../theme/useIsNarrow';

/** `children` sit at the right. */
export function PremiumBanner({
  title,
  message,
  children,
}: PropsWithChildren<{title: string; message: string}>): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card variant="summary" style={[layout.row, styles.banner]}>
      {!isNarrow && <JarIllustration size={64} icon="crown" />}
      <View style={[layout.fill, layout.tightStack]}>
        <Text variant="heading" color="onPrimary">
          {title}
        </Text>
        <Text variant="caption" color="onSummarySecondary">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({banner: {gap: SPACING.md}});
