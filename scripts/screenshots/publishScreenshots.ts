import path from 'node:path';

import sharp from 'sharp';

import { colors } from '@/components/ui/theme';

const OVERVIEW_NAMES = ['home', 'scanning', 'result', 'result-scrolled', 'history'];
export const PUBLISHED_NAMES = [
  ...OVERVIEW_NAMES,
  'onboarding',
  'result-provenance-disagrees',
  'result-unscannable',
  'sheet-certainty',
  'sheet-signal',
  'settings',
  'accuracy',
];

const SCREEN_SIZE = { width: 412, height: 915 };
const GAP_PX = 28;
const PNG_OPTIONS = { palette: true, effort: 10 };
const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN_SIZE.width}" height="${SCREEN_SIZE.height}"><rect width="100%" height="100%" rx="32"/></svg>`,
);

/** Writes small copies of the main screenshots, and `overview.png`, to `outputDirectory`. */
export async function publishScreenshots(
  inputDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const openScreenshot = (name: string) =>
    sharp(path.join(inputDirectory, `${name}.png`)).resize(SCREEN_SIZE);

  for (const name of PUBLISHED_NAMES) {
    await openScreenshot(name)
      .png(PNG_OPTIONS)
      .toFile(path.join(outputDirectory, `${name}.png`));
  }

  const layers = await Promise.all(
    OVERVIEW_NAMES.map(async (name, index) => ({
      input: await openScreenshot(name)
        .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP_PX + index * (SCREEN_SIZE.width + GAP_PX),
      top: GAP_PX,
    })),
  );
  const width = GAP_PX + OVERVIEW_NAMES.length * (SCREEN_SIZE.width + GAP_PX);
  const height = SCREEN_SIZE.height + 2 * GAP_PX;
  await sharp({ create: { width, height, channels: 3, background: colors.raised } })
    .composite(layers)
    .png({ compressionLevel: 9 })
    .toFile(path.join(outputDirectory, 'overview.png'));
}
