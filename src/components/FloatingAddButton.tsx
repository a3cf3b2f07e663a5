import type {ReactElement} from 'react';
import {layout} from '../theme/layout';
import {FLOATING_SHADOW, RADIUS, SPACING} from '../theme/tokens';
import {createStyles} from '../theme/useTheme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const BUTTON_SIZE = 56;

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export function FloatingAddButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[layout.centered, styles.button]}>
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
}));
