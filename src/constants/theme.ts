import type { MD3Theme } from 'react-native-paper';

import { convertHexToHsl, convertHslToHex } from '@/domain/colors';

/** PaperProvider adds fonts and shapes. Importing Paper's default themes would bundle all of it. */
export type ColorTheme = Pick<MD3Theme, 'dark' | 'colors'>;

// Material 3 tones of the seeds #6200EE (primary) and #03DAC5 (secondary). Elevation level 1 is
// for cards, level 2 for bars and popups, level 3 for fields and tonal buttons. `backdrop` is
// transparent because ModalLayer animates its own `scrim`.

export const LIGHT_THEME: ColorTheme = {
  dark: false,
  colors: {
    primary: '#6D23F9',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E8DDFF',
    onPrimaryContainer: '#22005D',
    secondary: '#006A60',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#B8F5EA',
    onSecondaryContainer: '#00423B',
    tertiary: '#7E5260',
    onTertiary: '#FFFFFF',
    tertiaryContainer: '#FFD9E3',
    onTertiaryContainer: '#31101D',
    error: '#BA1A1A',
    onError: '#FFFFFF',
    errorContainer: '#FFDAD6',
    onErrorContainer: '#410002',
    background: '#FDF8FF',
    onBackground: '#1C1B1E',
    surface: '#FDF8FF',
    onSurface: '#1C1B1E',
    surfaceVariant: '#E7E0EB',
    onSurfaceVariant: '#49454E',
    outline: '#7A757F',
    outlineVariant: '#CAC4CF',
    surfaceDisabled: 'rgba(28, 27, 30, 0.12)',
    onSurfaceDisabled: 'rgba(28, 27, 30, 0.38)',
    inverseSurface: '#313033',
    inverseOnSurface: '#F4EFF4',
    inversePrimary: '#CFBDFF',
    shadow: '#000000',
    scrim: 'rgba(0, 0, 0, 0.5)',
    backdrop: 'transparent',
    elevation: {
      level0: 'transparent',
      level1: '#F4EEF9',
      level2: '#F2EBF8',
      level3: '#E7DFED',
      level4: '#E4DBEC',
      level5: '#E0D6EA',
    },
  },
};

export const DARK_THEME: ColorTheme = {
  dark: true,
  colors: {
    primary: '#CFBDFF',
    onPrimary: '#3A0093',
    primaryContainer: '#5300CD',
    onPrimaryContainer: '#E8DDFF',
    secondary: '#17DEC9',
    onSecondary: '#003731',
    secondaryContainer: '#005048',
    onSecondaryContainer: '#4FFBE5',
    tertiary: '#EFB8C8',
    onTertiary: '#4A2532',
    tertiaryContainer: '#633B49',
    onTertiaryContainer: '#FFD9E3',
    error: '#FFB4AB',
    onError: '#690005',
    errorContainer: '#93000A',
    onErrorContainer: '#FFDAD6',
    background: '#141316',
    onBackground: '#E6E1E6',
    surface: '#141316',
    onSurface: '#E6E1E6',
    surfaceVariant: '#49454E',
    onSurfaceVariant: '#CAC4CF',
    outline: '#948F99',
    outlineVariant: '#49454E',
    surfaceDisabled: 'rgba(230, 225, 230, 0.12)',
    onSurfaceDisabled: 'rgba(230, 225, 230, 0.38)',
    inverseSurface: '#E6E1E6',
    inverseOnSurface: '#313033',
    inversePrimary: '#5300CD',
    shadow: '#000000',
    scrim: 'rgba(0, 0, 0, 0.65)',
    backdrop: 'transparent',
    elevation: {
      level0: 'transparent',
      level1: '#201E24',
      level2: '#232128',
      level3: '#34313A',
      level4: '#38343F',
      level5: '#3C3845',
    },
  },
};

export const BRAND_COLORS = { violet: '#6D23F9', teal: '#17DEC9', pink: '#F48FB1' } as const;

/** The stand-in wallpaper behind the editor's preview. It is the same in both themes. */
export const WALLPAPER_COLORS = {
  gradientStart: '#6F52C4',
  gradientEnd: '#177479',
  dot: 'rgba(255, 255, 255, 0.28)',
  overlay: 'rgba(12, 10, 32, 0.55)',
  onOverlay: '#FFFFFF',
  selected: '#FFFFFF',
  onSelected: '#1C1B1E',
} as const;

export const PLACEHOLDER_ICON_COLOR = '#8E8A94';
export const LABEL_SHADOW_COLOR = 'rgba(0, 0, 0, 0.7)';

export const BACKGROUND_SWATCHES = [
  { name: 'Indigo', color: '#312A5C' },
  { name: 'Blue', color: '#204060' },
  { name: 'Teal', color: '#00504A' },
  { name: 'Amber', color: '#7A4A00' },
  { name: 'Wine', color: '#7A1F3D' },
  { name: 'White', color: '#F4F1F8' },
  { name: 'Black', color: '#1C1B1E' },
  { name: 'Olive', color: '#4A5A1E' },
] as const;

export interface CardTint {
  backgroundColor: string;
  borderColor: string;
}

/** Takes only the hue of `folderColor`, so that the theme's text colors keep their contrast. */
export function getCardTint(folderColor: string, isDark: boolean): CardTint {
  const { h, s } = convertHexToHsl(folderColor);
  return {
    backgroundColor: convertHslToHex({ h, s: Math.min(s, isDark ? 20 : 55), l: isDark ? 15 : 94 }),
    borderColor: convertHslToHex({ h, s: Math.min(s, 40), l: isDark ? 42 : 74 }),
  };
}
