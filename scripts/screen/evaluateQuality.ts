import { readFile } from 'node:fs/promises';

import { program } from 'commander';
import sharp from 'sharp';

import { getBounds, getShortSide, type ImageSource } from '@/lib/detection/image';
import { measureQuality } from '@/lib/detection/quality/measureQuality';
import { MIN_SHORT_SIDE_PX } from '@/lib/detection/quality/upscaling';
import { limitPerSource, readLabels } from '@/scripts/evaluation/labels';
import {
  exitWithError,
  parsePositiveInteger,
  resolveArgumentPath,
} from '@/scripts/node/commandLine';
import { sharpDecoder } from '@/scripts/node/sharpImage';

import { RateTable } from './RateTable';
import { PHONE_SCREEN } from './ScreenCanvas';

/** Each copy's largest short side in pixels, and its JPEG quality. */
const COPIES = [
  [512, 75],
  [512, 45],
  [512, 20],
  [200, 85],
  [128, 85],
];

/** Measures `image` as a shared file and as shown across the width of a phone's screen. */
async function measureImage(name: string, image: ImageSource, rates: RateTable): Promise<void> {
  const { width } = PHONE_SCREEN;
  const height = Math.ceil((width * image.height) / image.width);
  const shownImage = await image.extractRegion(getBounds(image), { width, height });
  for (const [view, source] of Object.entries({ file: image, screen: shownImage })) {
    const flag = await measureQuality(source, getBounds(source));
    rates.addTrial(`${view}, ${name}: lowRes`, flag === 'lowRes');
    rates.addTrial(`${view}, ${name}: compressed`, flag === 'compressed');
  }
}

async function evaluateQuality(csvPath: string, options: { perSource: number }): Promise<void> {
  const files = limitPerSource(readLabels(resolveArgumentPath(csvPath)), options.perSource);
  const rates = new RateTable();
  for (const { path } of files) {
    const bytes = await readFile(path);
    const original = await sharpDecoder.decode(bytes);
    if (getShortSide(original) < MIN_SHORT_SIDE_PX) continue;
    await measureImage('original', original, rates);
    for (const [shortSide, quality] of COPIES) {
      const copy = await sharp(bytes, { autoOrient: true })
        .resize(shortSide, shortSide, { fit: 'outside', withoutEnlargement: true })
        .jpeg({ quality, optimiseCoding: false })
        .toBuffer();
      await measureImage(`${shortSide} px JPEG ${quality}`, await sharpDecoder.decode(copy), rates);
    }
  }
  console.log(rates.formatRows());
}

program
  .name('npm run -s evaluate:quality --')
  .description('Prints how often each quality flag is raised, as stored and after degradations.')
  .argument('<labels.csv>', 'labels of the images')
  .option('--per-source <count>', 'image limit of each source', parsePositiveInteger, 10)
  .showHelpAfterError()
  .action(evaluateQuality)
  .parseAsync()
  .catch(exitWithError);
