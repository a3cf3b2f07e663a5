import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../components/Card';
import {JarIllustration} from '../../components/JarIllustration';
import {Text} from '../../components/Text';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';

// In text-scaled points. Below it, the illustration would break words.
const MIN_WIDTH_FOR_ILLUSTRATION = 280;

/** `children` sit at the right. */
export function PremiumBanner({
  title,
  message,
  children,
}: PropsWithChildren<{title: string; message: string}>): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  return (
    <Card variant="summary" style={[layout.row, styles.banner]}>
      {width / fontScale >= MIN_WIDTH_FOR_ILLUSTRATION && (
        <JarIllustration size={64} icon="crown" />
      )}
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
