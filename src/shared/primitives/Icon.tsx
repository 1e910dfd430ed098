import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { isFluidType, type FluidType } from '@/domain/schemas';

import { resolveColor, type ColorName } from '../theme/resolveColor';
import { usePalette } from '../theme/usePalette';

const FLUID_GLYPHS: Record<FluidType, keyof typeof MaterialIcons.glyphMap> = {
  water: 'water-drop',
  tea: 'emoji-food-beverage',
  juice: 'local-drink',
  soup: 'soup-kitchen',
  other: 'more-horiz',
};

export type Glyph = FluidType | keyof typeof Ionicons.glyphMap;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ glyph, size = 20, color = 'default' }: IconProps): ReactElement {
  const resolvedColor = resolveColor(usePalette(), color);
  if (isFluidType(glyph)) {
    return (
      <MaterialIcons aria-hidden name={FLUID_GLYPHS[glyph]} size={size} color={resolvedColor} />
    );
  }
  return <Ionicons aria-hidden name={glyph} size={size} color={resolvedColor} />;
}
