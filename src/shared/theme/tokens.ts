import type { Tone } from '@/domain/progress';

export type ColorScheme = 'light' | 'dark';

interface ToneColors {
  /** Bars and rings. */
  solid: string;
  text: string;
  /** The background behind text. */
  tint: string;
}

export interface Palette {
  screenBackground: string;
  cardBackground: string;
  controlBackground: string;
  divider: string;
  outline: string;
  foreground: string;
  foregroundInverse: string;
  foregroundMuted: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    screenBackground: '#F5F3EE',
    cardBackground: '#FFFFFF',
    controlBackground: '#F1EEE8',
    divider: '#E6E2DA',
    outline: '#8E8A81',
    foreground: '#16191B',
    foregroundInverse: '#FBFAF7',
    foregroundMuted: '#63625D',
    scrim: '#16191B73',
    tones: {
      red: { solid: '#D9483B', text: '#B02E23', tint: '#FCE9E6' },
      amber: { solid: '#BF7807', text: '#8A5500', tint: '#FCF0D8' },
      green: { solid: '#33995A', text: '#1F7040', tint: '#E2F4E7' },
      aqua: { solid: '#0B93AD', text: '#086C80', tint: '#DCF3F8' },
      neutral: { solid: '#63625D', text: '#16191B', tint: '#F1EEE8' },
    },
  },
  dark: {
    screenBackground: '#111213',
    cardBackground: '#1C1D1F',
    controlBackground: '#28292C',
    divider: '#2D2E31',
    outline: '#73747A',
    foreground: '#F3F1EC',
    foregroundInverse: '#16191B',
    foregroundMuted: '#A9A8A3',
    scrim: '#000000A6',
    tones: {
      red: { solid: '#F2705F', text: '#FF9B8D', tint: '#3B201D' },
      amber: { solid: '#EBAA3A', text: '#F3C268', tint: '#372B14' },
      green: { solid: '#55BD7D', text: '#7FD6A0', tint: '#19301F' },
      aqua: { solid: '#3CC3DE', text: '#74D8EC', tint: '#12303A' },
      neutral: { solid: '#A9A8A3', text: '#F3F1EC', tint: '#28292C' },
    },
  },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { field: 12, button: 14, card: 18, sheet: 24, round: 999 };

export const MIN_TOUCH_SIZE = 48;

/** The readable width of forms, sheets and lists on a tablet. */
export const MAX_CONTENT_WIDTH = 620;

export const MOTION_DURATION_MS = 220;

export const MAX_FONT_SCALE = 2;

/** Android does not select a weight within a custom family, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

export const TYPOGRAPHY = {
  amount: { fontFamily: FONT_FAMILIES.bold, fontSize: 52, lineHeight: 62 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  controlRegular: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  badge: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
};
