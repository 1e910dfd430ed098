import { useId, type ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { VESSELS } from '../theme/carafeArtwork';
import { usePalette } from '../theme/usePalette';

interface CarafeIllustrationProps {
  size: number;
}

export function CarafeIllustration({ size }: CarafeIllustrationProps): ReactElement {
  const { cardBackground, tones } = usePalette();
  const clipIdPrefix = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Circle cx={48} cy={48} r={48} fill={tones.aqua.tint} />
      {Object.entries(VESSELS).map(([name, { transform, outline, waves }]) => (
        <G key={name} transform={transform}>
          <Defs>
            <ClipPath id={clipIdPrefix + name}>
              <Path d={outline} />
            </ClipPath>
          </Defs>
          <Path d={outline} fill={cardBackground} />
          <G clipPath={`url(#${clipIdPrefix}${name})`}>
            {waves.map(({ path, opacity }) => (
              <Path key={path} d={path} fill={tones.aqua.solid} opacity={opacity} />
            ))}
          </G>
          <Path
            d={outline}
            fill="none"
            stroke={tones.aqua.text}
            strokeWidth={1.3}
            strokeLinejoin="round"
          />
        </G>
      ))}
    </Svg>
  );
}
