import sharp from 'sharp';

import { VESSELS } from '@/shared/theme/carafeArtwork';
import { PALETTES, type Palette } from '@/shared/theme/tokens';

interface VesselColors {
  glass: string;
  water: string;
  outline: string;
}

const SILHOUETTE_COLORS = { glass: 'none', water: '#FFFFFF', outline: '#FFFFFF' };

function renderVessels(colors: VesselColors, strokeWidth: number): string {
  const groups = Object.entries(VESSELS).map(([name, { transform, outline, waves }]) => {
    const water = waves.map(({ path, opacity }) => `<path d="${path}" opacity="${opacity}"/>`);
    return `<g transform="${transform}">
      <clipPath id="${name}"><path d="${outline}"/></clipPath>
      <path d="${outline}" fill="${colors.glass}"/>
      <g clip-path="url(#${name})" fill="${colors.water}">${water.join('')}</g>
      <path d="${outline}" fill="none" stroke="${colors.outline}" stroke-width="${strokeWidth}" stroke-linejoin="round"/>
    </g>`;
  });
  return groups.join('');
}

function renderColoredVessels({ cardBackground, tones }: Palette): string {
  return renderVessels(
    { glass: cardBackground, water: tones.aqua.solid, outline: tones.aqua.text },
    1.3,
  );
}

function renderSplash(palette: Palette): string {
  return `<circle cx="48" cy="48" r="48" fill="${palette.tones.aqua.tint}"/>${renderColoredVessels(palette)}`;
}

const iconBackground = `<rect width="96" height="96" fill="${PALETTES.light.tones.aqua.tint}"/>`;

// margin is in view box units. Android masks an adaptive icon to its central 61%.
const IMAGES = [
  {
    path: 'assets/icon.png',
    size: 1024,
    margin: -6,
    content: iconBackground + renderColoredVessels(PALETTES.light),
  },
  {
    path: 'assets/adaptive-icon.png',
    size: 1024,
    margin: 18,
    content: renderColoredVessels(PALETTES.light),
  },
  {
    path: 'assets/monochrome-icon.png',
    size: 1024,
    margin: 18,
    content: renderVessels(SILHOUETTE_COLORS, 2.4),
  },
  {
    path: 'assets/notification-icon.png',
    size: 96,
    margin: -14,
    content: renderVessels(SILHOUETTE_COLORS, 3.4),
  },
  { path: 'assets/splash-light.png', size: 1024, margin: 0, content: renderSplash(PALETTES.light) },
  { path: 'assets/splash-dark.png', size: 1024, margin: 0, content: renderSplash(PALETTES.dark) },
  { path: 'dev/favicon.png', size: 48, margin: 0, content: renderSplash(PALETTES.light) },
];

for (const { path, size, margin, content } of IMAGES) {
  const viewBox = [-margin, -margin, 96 + 2 * margin, 96 + 2 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`;
  void sharp(Buffer.from(svg)).png().toFile(path);
}
