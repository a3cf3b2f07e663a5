import {PALETTE_COLORS} from '../../theme/tokens';
import type {PaletteColor} from '../../types/records';

/**
 * Gives each slice a different colour: its preferred one, unless an earlier
 * slice has it, and otherwise one that no slice prefers.
 */
export function assignSliceColors(
  preferredColors: readonly (PaletteColor | undefined)[],
): PaletteColor[] {
  const unusedColors = PALETTE_COLORS.filter(
    color => !preferredColors.includes(color),
  );
  return preferredColors.map((color, index) =>
    color && preferredColors.indexOf(color) === index
      ? color
      : (unusedColors.shift() ?? 'grey'),
  );
}
