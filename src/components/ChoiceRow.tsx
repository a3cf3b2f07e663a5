import {Switch} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {Icon} from './Icon';
import {Row, type RowProps} from './Row';

interface ChoiceRowProps extends RowProps {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
}

const INDICATOR_ICONS = {
  radio: {on: 'check-circle', off: 'circle-outline'},
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
} as const;

export function ChoiceRow({
  isSelected,
  role = 'radio',
  trailing,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <View style={layout.row}>
          {trailing}
          <Icon
            name={INDICATOR_ICONS[role][isSelected ? 'on' : 'off']}
            color={isSelected ? 'accentText' : 'outline'}
          />
        </View>
      }
    />
  );
}

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, which gives the switch a full-size target. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Row
      aria-label={rowProps.title}
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={colors.onPrimary}
            trackColor={{true: colors.primary, false: colors.outline}}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
