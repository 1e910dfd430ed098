// Combines the screenshots into contact sheets, and into the pictures that the docs show.
import { mkdirSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import sharp from 'sharp';

const SCREENSHOT_DIRECTORY = 'dist/screenshots';
const OUTPUT_DIRECTORY = 'dist/contact-sheets';
const TILE_WIDTH = 390;
const TILE_GAP = 16;
const COLUMN_COUNT = 6;
const TILES_PER_SHEET = 12;
const BACKGROUND = '#D8D5CD';

const DOCUMENTATION_PICTURES = {
  overview: ['phone-light/patients-ward', 'phone-light/quick-add-half', 'phone-dark/detail'],
  shift: ['phone-light/today-swiped', 'phone-light/handover', 'phone-dark/settings'],
};

async function resizeAndRoundCorners(path: string): Promise<Buffer> {
  const { data, info } = await sharp(path).resize(TILE_WIDTH).toBuffer({ resolveWithObject: true });
  // A wide stroke outside the image covers only its corners.
  const frame = `<svg width="${info.width}" height="${info.height}"><rect x="-10" y="-10" width="${info.width + 20}" height="${info.height + 20}" rx="30" fill="none" stroke="${BACKGROUND}" stroke-width="20"/></svg>`;
  return sharp(data)
    .composite([{ input: Buffer.from(frame) }])
    .toBuffer();
}

async function renderTile(path: string, hasCaption: boolean): Promise<Buffer> {
  const tile = sharp(await resizeAndRoundCorners(path)).extend({
    top: TILE_GAP * 2,
    bottom: hasCaption ? 0 : TILE_GAP * 2,
    left: TILE_GAP,
    right: TILE_GAP,
    background: BACKGROUND,
  });
  if (!hasCaption) return tile.toBuffer();

  const caption = `<svg width="${TILE_WIDTH}" height="30"><text y="23" font-family="sans-serif" font-size="20">${basename(path, '.png')}</text></svg>`;
  return tile.composite([{ input: Buffer.from(caption), top: 0, left: TILE_GAP }]).toBuffer();
}

async function writeSheet(
  paths: string[],
  outputPath: string,
  { hasCaptions }: { hasCaptions: boolean },
): Promise<void> {
  const tiles = await Promise.all(paths.map((path) => renderTile(path, hasCaptions)));
  const across = Math.min(COLUMN_COUNT, tiles.length);
  // sharp joins two or more images only.
  const sheet =
    tiles.length === 1
      ? sharp(tiles[0])
      : sharp(tiles, { join: { across, background: BACKGROUND } });
  await sheet.png().toFile(outputPath);
}

async function buildContactSheets(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const variant of readdirSync(SCREENSHOT_DIRECTORY)) {
    const directory = join(SCREENSHOT_DIRECTORY, variant);
    const paths = readdirSync(directory).map((fileName) => join(directory, fileName));
    for (let index = 0; index < paths.length; index += TILES_PER_SHEET) {
      const outputPath = join(OUTPUT_DIRECTORY, `${variant}-${index / TILES_PER_SHEET + 1}.png`);
      await writeSheet(paths.slice(index, index + TILES_PER_SHEET), outputPath, {
        hasCaptions: true,
      });
    }
  }
  for (const [pictureName, screenshotNames] of Object.entries(DOCUMENTATION_PICTURES)) {
    const paths = screenshotNames.map((name) => join(SCREENSHOT_DIRECTORY, `${name}.png`));
    await writeSheet(paths, `docs/images/${pictureName}.png`, { hasCaptions: false });
  }
}

void buildContactSheets();
