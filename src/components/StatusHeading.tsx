import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile, type IconTileProps} from './Icon';
import {Text} from './Text';
import {layout} from '../theme/layout';
import {SPACING} from '../theme/tokens';

interface StatusHeadingProps {
  tile?: IconTileProps;
  title: string;
  message: string;
}

export function StatusHeading({
  tile,
  title,
  message,
}: StatusHeadingProps): ReactElement {
  return (
    <View style={[layout.centered, styles.heading]}>
      {tile && <IconTile {...tile} size={64} />}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: SPACING.sm, paddingVertical: SPACING.sm},
  title: {marginTop: SPACING.xs},
  message: {maxWidth: '100%', lineHeight: 21},
});
