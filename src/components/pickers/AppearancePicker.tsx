import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {layout} from '../../theme/layout';
import {PALETTE_COLORS, RADIUS, SPACING} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import type {PaletteColor} from '../../types/records';
import {Card} from '../Card';
import {Icon, IconTile} from '../Icon';
import {Touchable} from '../Touchable';
import {ICON_CHOICES} from './iconChoices';

export interface Appearance {
  icon: string;
  color: PaletteColor;
}

interface AppearancePickerProps {
  value: Appearance;
  onChange(value: Appearance): void;
}

export function AppearancePicker({
  value,
  onChange,
}: AppearancePickerProps): ReactElement {
  const {t} = useTranslation();
  const {palette} = useTheme();
  return (
    <ScrollView contentContainerStyle={layout.stack}>
      <Card
        role="radiogroup"
        aria-label={t('common.fields.color')}
        style={styles.grid}>
        {PALETTE_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`common.colors.${color}`)}
            aria-checked={color === value.color}
            onPress={() => onChange({...value, color})}
            style={[layout.centered, styles.colorCell]}>
            <View
              style={[
                layout.centered,
                styles.swatch,
                {backgroundColor: palette[color]},
              ]}>
              {color === value.color && (
                <Icon name="check" size={20} color="surface" />
              )}
            </View>
          </Touchable>
        ))}
      </Card>
      <Card
        role="radiogroup"
        aria-label={t('common.fields.icon')}
        style={styles.grid}>
        {ICON_CHOICES.map(icon => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`icons.${icon}`)}
            aria-checked={icon === value.icon}
            onPress={() => onChange({...value, icon})}
            style={[layout.centered, styles.iconCell]}>
            <IconTile
              icon={icon}
              color={value.color}
              isFilled={icon === value.icon}
            />
          </Touchable>
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm},
  colorCell: {width: '25%', height: 48},
  swatch: {width: 36, height: 36, borderRadius: RADIUS.capsule},
  iconCell: {width: '16.66%', height: 50},
});
