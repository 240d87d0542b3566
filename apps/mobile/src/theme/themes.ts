import type { MarrowGroup, ThemePreference } from '@cytally/domain';
import { palette } from './palette';

export type ThemeName = 'light' | 'dark';
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

/** A color for text and icons: the body text color, or the foreground of a tone. */
export type ContentColor = 'primary' | 'onAccent' | Tone;

export interface Theme {
  name: ThemeName;
  colors: {
    background: string;
    surface: string;
    inset: string;
    hairline: string;
    fieldOutline: string;
    accent: string;
    scrim: string;
  };
  contentColors: Record<ContentColor, string>;
  /** The background on which the content color of the same name is legible. */
  tints: Record<Tone, string>;
  groupColors: Record<MarrowGroup, string>;
  artworkOpacity: number;
}

const { stone, slate, charcoal, turquoise, green, amber, red, violet, rose, blue } = palette;

export const themes: Record<ThemeName, Theme> = {
  light: {
    name: 'light',
    colors: {
      background: stone[50],
      surface: palette.white,
      inset: stone[100],
      hairline: stone[200],
      fieldOutline: stone[500],
      accent: turquoise[400],
      scrim: slate[950],
    },
    contentColors: {
      primary: slate[900],
      onAccent: slate[950],
      neutral: slate[600],
      accent: turquoise[700],
      success: green[700],
      warning: amber[800],
      error: red[700],
    },
    tints: {
      neutral: stone[100],
      accent: turquoise[50],
      success: green[50],
      warning: amber[100],
      error: red[50],
    },
    groupColors: { myeloid: violet[600], erythroid: rose[600], other: blue[600] },
    artworkOpacity: 1,
  },
  // No pure white and dimmed artwork, for eyes that are adapted to the eyepiece.
  dark: {
    name: 'dark',
    colors: {
      background: charcoal[950],
      surface: charcoal[900],
      inset: charcoal[800],
      hairline: charcoal[700],
      fieldOutline: charcoal[500],
      accent: turquoise[500],
      scrim: palette.black,
    },
    contentColors: {
      primary: charcoal[200],
      onAccent: slate[950],
      neutral: charcoal[400],
      accent: turquoise[300],
      success: green[300],
      warning: amber[300],
      error: red[300],
    },
    tints: {
      neutral: charcoal[800],
      accent: turquoise[950],
      success: green[950],
      warning: amber[950],
      error: red[950],
    },
    groupColors: { myeloid: violet[300], erythroid: rose[300], other: blue[300] },
    artworkOpacity: 0.82,
  },
};

export function resolveTheme(preference: ThemePreference, isSystemDark: boolean): Theme {
  if (preference === 'system') return isSystemDark ? themes.dark : themes.light;
  return themes[preference];
}
