import type { Tone } from '@/domain/progress';

import type { Palette } from './tokens';

/** The colours that text and icons can have. */
export type ColorName = 'default' | 'muted' | 'inverse' | Tone;

export function resolveColor(palette: Palette, colorName: ColorName): string {
  if (colorName === 'default') return palette.foreground;
  if (colorName === 'muted') return palette.foregroundMuted;
  if (colorName === 'inverse') return palette.foregroundInverse;
  return palette.tones[colorName].text;
}
