import { darkPalette, lightPalette, type Palette } from './palettes';

export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { field: 14, card: 18, summary: 22, sheet: 26, pill: 999 } as const;
export const sizes = { touchTarget: 48, control: 52, row: 64, header: 60, tabBar: 64 } as const;
export const MOTION_DURATION_MS = 200;

export const fonts = {
  regular: { family: 'Inter-Regular', weight: 400 },
  medium: { family: 'Inter-Medium', weight: 500 },
  semibold: { family: 'Inter-SemiBold', weight: 600 },
  bold: { family: 'Inter-Bold', weight: 700 },
} as const;

export const typography = {
  headline: { size: 36, lineHeight: 44, font: 'bold' },
  title: { size: 26, lineHeight: 32, font: 'bold' },
  heading: { size: 20, lineHeight: 26, font: 'bold' },
  section: { size: 17, lineHeight: 22, font: 'bold' },
  strong: { size: 15, lineHeight: 20, font: 'semibold' },
  body: { size: 15, lineHeight: 21, font: 'regular' },
  label: { size: 13, lineHeight: 18, font: 'semibold' },
  secondary: { size: 13, lineHeight: 18, font: 'regular' },
  pill: { size: 12, lineHeight: 16, font: 'semibold' },
  caption: { size: 12, lineHeight: 16, font: 'regular' },
} as const;

/** Large styles scale less than body text, as they do in both systems' own type scales. Others have no limit. */
export const maxFontScales: Partial<Record<keyof typeof typography, number>> = {
  headline: 1.3,
  title: 1.4,
  heading: 1.7,
  section: 1.8,
};

/** For the text of headers and the tab bar, which do not scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(16, 32, 31, 0.04)' },
  raised: { boxShadow: '0 1px 3px rgba(16, 32, 31, 0.16)' },
  floating: { boxShadow: '0 6px 20px rgba(7, 40, 38, 0.16)' },
} as const;

/** Each tone's foreground, and the tint on which it has AA contrast. */
export const toneColorNames: Record<Tone, { foreground: ColorName; tint: ColorName }> = {
  primary: { foreground: 'primary', tint: 'primaryTint' },
  success: { foreground: 'success', tint: 'successTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
  info: { foreground: 'info', tint: 'infoTint' },
  neutral: { foreground: 'secondaryText', tint: 'inset' },
};

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightPalette },
  dark: { scheme: 'dark', colors: darkPalette },
};

/** For a styled-components template: `background-color: ${getColor('surface')}`. */
export function getColor(name: ColorName): (props: { theme: Theme }) => string {
  return ({ theme }) => theme.colors[name];
}

declare module 'styled-components/native' {
  interface DefaultTheme extends Theme {}
}
