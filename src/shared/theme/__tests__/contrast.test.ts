import { PALETTES } from '../tokens';

// The relative luminance and contrast ratio as WCAG 2 defines them.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
  const { screenBackground, cardBackground, controlBackground } = palette;
  const tones = Object.values(palette.tones);

  it('has a contrast of 4.5 for all text', () => {
    const textColors = [
      palette.foreground,
      palette.foregroundMuted,
      ...tones.map((tone) => tone.text),
    ];
    const pairs = [
      ...listPairs(textColors, [screenBackground, cardBackground, controlBackground]),
      ...listPairs([palette.foregroundInverse], [palette.foreground, palette.tones.red.text]),
      ...tones.map((tone) => [tone.text, tone.tint]),
    ];

    expect(pairs.filter((pair) => calculateContrast(...pair) < 4.5)).toEqual([]);
  });

  it('has a contrast of 3 for zone fills on a card and in the selected chart column', () => {
    const pairs = listPairs(
      tones.map((tone) => tone.solid),
      [cardBackground, screenBackground, controlBackground],
    );

    expect(pairs.filter((pair) => calculateContrast(...pair) < 3)).toEqual([]);
  });

  it('has a contrast of 3 for field outlines', () => {
    const pairs = listPairs([palette.outline], [screenBackground, cardBackground]);

    expect(pairs.filter((pair) => calculateContrast(...pair) < 3)).toEqual([]);
  });
});
