import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {layout} from '../theme/layout';
import {type ColorName, MIN_TOUCH_SIZE} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[layout.centered, styles.button]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE},
});
