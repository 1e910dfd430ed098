import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import { usePalette } from '@/shared/theme/usePalette';

export const TARGET_LINE_HEIGHT = 2;

interface TargetLineProps {
  width: number | '100%';
}

export function TargetLine({ width }: TargetLineProps): ReactElement {
  const { foreground } = usePalette();
  const y = TARGET_LINE_HEIGHT / 2;
  return (
    <Svg width={width} height={TARGET_LINE_HEIGHT}>
      <Line
        testID="dashed-line"
        x2="100%"
        y1={y}
        y2={y}
        stroke={foreground}
        strokeWidth={1.25}
        strokeDasharray={[5, 4]}
      />
    </Svg>
  );
}
