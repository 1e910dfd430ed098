import type { ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import { usePalette } from '@/shared/theme/usePalette';

const SIZE = { width: 20, height: 26 };
const RIM_Y = 1;
const BASE_Y = 25;
const FULL_LEVEL_Y = 5;
/** How far each wall leans inward per unit of height. */
const WALL_SLOPE = 0.1;

/** Returns the points of the glass from topY down to its base. */
function getGlassPoints(topY: number): string {
  const topInset = 1 + (topY - RIM_Y) * WALL_SLOPE;
  const baseInset = 1 + (BASE_Y - RIM_Y) * WALL_SLOPE;
  return `${topInset},${topY} ${SIZE.width - topInset},${topY} ${SIZE.width - baseInset},${BASE_Y} ${baseInset},${BASE_Y}`;
}

interface PortionGlassProps {
  fraction: number;
  isInverse: boolean;
}

export function PortionGlass({ fraction, isInverse }: PortionGlassProps): ReactElement {
  const palette = usePalette();
  const levelY = BASE_Y - (BASE_Y - FULL_LEVEL_Y) * fraction;
  return (
    <Svg {...SIZE}>
      <Polygon points={getGlassPoints(levelY)} fill={palette.tones.aqua.solid} />
      <Polygon
        points={getGlassPoints(RIM_Y)}
        fill="none"
        stroke={isInverse ? palette.foregroundInverse : palette.foreground}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
