import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {IconTile} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../context/FormatContext';
import {formatPercent, type Share} from '../../domain/statistics/shares';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import type {PaletteColor} from '../../types/records';

interface ShareRowProps {
  share: Share;
  name: string;
  icon: string;
  color: PaletteColor;
  /** Such as "3 entries". */
  countText: string;
  /** The share's amount relative to the largest one. */
  barRatio: number;
  onPress(): void;
}

export function ShareRow({
  share,
  name,
  icon,
  color,
  countText,
  barRatio,
  onPress,
}: ShareRowProps): ReactElement {
  const {palette} = useTheme();
  const {formatMoney} = useFormat();
  const percent = formatPercent(share);
  return (
    <Touchable
      aria-label={[name, formatMoney(share.amount), percent, countText].join(
        ', ',
      )}
      onPress={() => onPress()}
      style={styles.row}>
      <IconTile icon={icon} color={color} />
      <View style={layout.fill}>
        <View style={layout.spacedRow}>
          <Text variant="bodyStrong" numberOfLines={1} style={layout.fill}>
            {name}
          </Text>
          <AmountText amount={share.amount} style={styles.amount} />
        </View>
        <View aria-hidden>
          <ProgressBar ratio={barRatio} label={name} color={palette[color]} />
        </View>
        <Text variant="caption" color="textSecondary">
          {percent} · {countText}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  amount: {maxWidth: '60%'},
});
