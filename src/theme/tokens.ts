import type {TextStyle} from 'react-native';
import type {PaletteColor} from '../types/records';

const LIGHT_COLORS = {
  background: '#f4f5f7',
  surface: '#ffffff',
  surfaceVariant: '#eceef2',
  divider: '#e6e8ec',
  outline: '#858c96',
  text: '#1c2128',
  textSecondary: '#5f6670',
  primary: '#1976d2',
  onPrimary: '#ffffff',
  accentText: '#1565c0',
  primaryContainer: '#e3f2fd',
  summarySurface: '#1565c0',
  onSummarySecondary: '#e3f2fd',
  errorOnSummary: '#ff7a70',
  income: '#2e7d32',
  expense: '#c62828',
  error: '#c62828',
  errorContainer: '#fdecea',
  /** Fills that carry `onPrimary` text. */
  dangerFill: '#c62828',
  successFill: '#2e7d32',
  warning: '#ff9800',
  warningText: '#a85d00',
  warningContainer: '#fff6e8',
  inverseSurface: '#1c2128',
  onInverseSurface: '#ffffff',
  inverseAccent: '#90caf9',
  scrim: '#00000073',
  coin: '#ffb300',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#121212',
  surface: '#1e1e1e',
  surfaceVariant: '#2c2c2c',
  divider: '#303236',
  outline: '#7a808a',
  text: '#eceff3',
  textSecondary: '#a3a9b3',
  accentText: '#64b5f6',
  primaryContainer: '#16304a',
  summarySurface: '#14477f',
  income: '#81c784',
  expense: '#ff8a80',
  error: '#ff8a80',
  errorContainer: '#3d1f1d',
  warningText: '#ffb74d',
  warningContainer: '#382a14',
  inverseSurface: '#eceff3',
  onInverseSurface: '#1c2128',
  inverseAccent: '#1565c0',
  scrim: '#000000a6',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The colours that users give plans, ledgers and categories. */
  palette: Record<PaletteColor, string>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  palette: {
    blue: '#1976d2',
    teal: '#00897b',
    orange: '#e8660a',
    purple: '#7e57c2',
    pink: '#d8437c',
    green: '#3f9443',
    indigo: '#4f5fc4',
    grey: '#607d8b',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  palette: {
    blue: '#64b5f6',
    teal: '#4db6ac',
    orange: '#ffa45c',
    purple: '#b39ddb',
    pink: '#f48fb1',
    green: '#81c784',
    indigo: '#9fa8da',
    grey: '#a7b9c2',
  },
};

export const PALETTE_COLORS = Object.keys(
  LIGHT_THEME.palette,
) as PaletteColor[];

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const RADIUS = {
  tile: 12,
  button: 14,
  card: 16,
  sheet: 24,
  capsule: 999,
} as const;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 1.6;
export const FLOATING_SHADOW = '0 4px 12px #00000040';

export const TYPOGRAPHY = {
  display: {fontSize: 34, fontWeight: '700'},
  title: {fontSize: 24, fontWeight: '700'},
  key: {fontSize: 24, fontWeight: '400'},
  heading: {fontSize: 17, fontWeight: '500'},
  body: {fontSize: 15, fontWeight: '400'},
  bodyStrong: {fontSize: 15, fontWeight: '500'},
  caption: {fontSize: 13, fontWeight: '400'},
  captionStrong: {fontSize: 13, fontWeight: '500'},
  small: {fontSize: 11, fontWeight: '400'},
  smallStrong: {fontSize: 11, fontWeight: '700'},
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits below `MAX_FONT_SCALE`. As in both systems' own apps, large type grows less than body text. */
export const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.25,
  key: 1.3,
  heading: 1.4,
};

/** `color` is #rrggbb. The default opacity is that of icon tiles. */
export function applyOpacity(color: string, opacity = 0.14): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
