import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ICON_DIRECTORY = path.resolve(__dirname, '../assets/icons');
const SIDE_PX = 1024;
const FULL_CANVAS = '0 0 108 108';
/** The part of an adaptive icon that launchers show. */
const VISIBLE_AREA = '18 18 72 72';

/** Each PNG is a view of icon.svg, with a style sheet that hides or clips a layer. */
const VARIANTS = {
  icon: { viewBox: VISIBLE_AREA, css: '' },
  'adaptive-foreground': { viewBox: FULL_CANVAS, css: '#background { display: none }' },
  'adaptive-monochrome': { viewBox: FULL_CANVAS, css: '#background { display: none }' },
  'adaptive-background': { viewBox: FULL_CANVAS, css: '#eye { display: none }' },
  splash: { viewBox: VISIBLE_AREA, css: '#background { clip-path: url(#circle) }' },
};

async function main(): Promise<void> {
  const source = await readFile(path.join(ICON_DIRECTORY, 'icon.svg'), 'utf8');
  for (const [name, { viewBox, css }] of Object.entries(VARIANTS)) {
    const svg = source.replace(
      `viewBox="${FULL_CANVAS}">`,
      `viewBox="${viewBox}" width="${SIDE_PX}" height="${SIDE_PX}"><style>${css}</style>`,
    );
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9 })
      .toFile(path.join(ICON_DIRECTORY, `${name}.png`));
  }
}

void main();
