import type {IconName} from '../../components/Icon';
import type {PaletteColor, PlanMode} from '../../types/records';

export const MODE_TILES: Record<
  PlanMode,
  {icon: IconName; color: PaletteColor}
> = {
  day365: {icon: 'calendar-today', color: 'blue'},
  week52: {icon: 'calendar-week', color: 'teal'},
  twelve: {icon: 'calendar-month', color: 'indigo'},
  fixed: {icon: 'equal', color: 'green'},
  flexible: {icon: 'format-list-numbered', color: 'orange'},
  random: {icon: 'dice-5-outline', color: 'pink'},
  free: {icon: 'hand-coin-outline', color: 'grey'},
  anywhere: {icon: 'gesture-tap', color: 'purple'},
  flexSave: {icon: 'flag-checkered', color: 'blue'},
};
