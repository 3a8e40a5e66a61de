import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { program } from 'commander';

import { getBounds, type Rectangle } from '@/lib/detection/image';
import { findContentRegion } from '@/lib/detection/region/findContentRegion';
import { findScreenshotPicture } from '@/lib/detection/region/findScreenshotPicture';
import {
  getArea,
  getIntersection,
  getIntersectionOverUnion,
} from '@/lib/detection/region/rectangles';
import { limitPerSource, readLabels } from '@/scripts/evaluation/labels';
import {
  exitWithError,
  parsePositiveInteger,
  resolveArgumentPath,
} from '@/scripts/node/commandLine';
import { openPixels, sharpDecoder, SharpImage } from '@/scripts/node/sharpImage';

import {
  findLayoutRegion,
  generateLayout,
  getBestIou,
  MIN_CORRECT_IOU,
  type GeneratedLayout,
} from './generateLayout';
import { RateTable } from './RateTable';

const SCREENSHOT_KINDS = ['feed', 'chat', 'grid', 'watchPage'];
const SCREENSHOT_JPEG_QUALITY = 85;

interface Options {
  layouts: number;
  firstSeed: number;
  perSource: number;
  failures?: string;
}

async function saveFailure(
  filePath: string,
  { frames: [pixels], expectedRegions }: GeneratedLayout,
  region: Rectangle | null,
): Promise<void> {
  const drawOutline = ({ x, y, width, height }: Rectangle, color: string): string =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none" stroke="${color}" stroke-width="12"/>`;
  const outlines =
    drawOutline(expectedRegions[0], 'lime') + (region ? drawOutline(region, 'red') : '');
  const svg = `<svg width="${pixels.width}" height="${pixels.height}">${outlines}</svg>`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await openPixels(pixels)
    .composite([{ input: Buffer.from(svg) }])
    .toFile(filePath);
}

/** Resolves to the region that was found. */
async function measureLayout(layout: GeneratedLayout, rates: RateTable): Promise<Rectangle | null> {
  const region = await findLayoutRegion(layout);
  const isCorrect = getBestIou(layout, region) >= MIN_CORRECT_IOU;
  rates.addTrial(`layout IoU >= ${MIN_CORRECT_IOU}: all`, isCorrect);
  rates.addTrial(`layout IoU >= ${MIN_CORRECT_IOU}: ${layout.kind}`, isCorrect);
  if (region && isCorrect) {
    const isInside = layout.expectedRegions.some(
      (expected) =>
        getArea(getIntersection(expected, region) ?? { width: 0, height: 0 }) === getArea(region),
    );
    rates.addTrial('correct region lies wholly inside the picture', isInside);
  }

  const isPlainStatic = layout.frames.length === 1 && layout.maskedRegions.length === 0;
  if (isPlainStatic && SCREENSHOT_KINDS.includes(layout.kind)) {
    const jpeg = openPixels(layout.frames[0]).jpeg({ quality: SCREENSHOT_JPEG_QUALITY });
    const screenshots = {
      PNG: new SharpImage(layout.frames[0]),
      JPEG: await sharpDecoder.decode(await jpeg.toBuffer()),
    };
    for (const [format, image] of Object.entries(screenshots)) {
      const iou = getBestIou(layout, await findScreenshotPicture(image));
      rates.addTrial(
        `shared ${format} screenshot IoU >= ${MIN_CORRECT_IOU}`,
        iou >= MIN_CORRECT_IOU,
      );
    }
  }
  return region;
}

async function measureImage(filePath: string, rates: RateTable): Promise<void> {
  const image = await sharpDecoder.decode(await readFile(filePath));
  const isScreenshot = (await findScreenshotPicture(image)) !== null;
  rates.addTrial('plain image taken for a screenshot', isScreenshot);
  if (isScreenshot) console.error(`taken for a screenshot: ${filePath}`);

  const content = await findContentRegion({ image, maskedRegions: [] });
  const iou =
    content.kind === 'picture' ? getIntersectionOverUnion(content.region, getBounds(image)) : 0;
  rates.addTrial('plain image as the screen: whole frame found', iou >= MIN_CORRECT_IOU);
  rates.addTrial('plain image as the screen: blank', content.kind === 'blank');
  rates.addTrial('plain image as the screen: no picture', content.kind === 'none');
  if (iou < MIN_CORRECT_IOU) console.error(`${content.kind}, IoU ${iou.toFixed(2)}: ${filePath}`);
}

async function evaluateRegions(
  csvPath: string,
  { layouts: layoutCount, firstSeed, perSource, failures }: Options,
): Promise<void> {
  const files = readLabels(resolveArgumentPath(csvPath));
  const rates = new RateTable();

  for (let seed = firstSeed; seed < firstSeed + layoutCount; seed++) {
    const layout = await generateLayout(seed, (random) => readFile(random.drawItem(files).path));
    const region = await measureLayout(layout, rates);
    if (failures && getBestIou(layout, region) < MIN_CORRECT_IOU) {
      await saveFailure(path.join(resolveArgumentPath(failures), `${seed}.jpg`), layout, region);
    }
  }
  for (const file of limitPerSource(files, perSource)) await measureImage(file.path, rates);
  console.log(rates.formatRows());
}

program
  .name('npm run -s evaluate:regions --')
  .description(
    'Measures region finding on generated screens of the images, and on the images alone.',
  )
  .argument('<labels.csv>', 'labels of the images')
  .option('--layouts <count>', 'number of generated screens', parsePositiveInteger, 240)
  .option('--first-seed <seed>', 'seed of the first screen', parsePositiveInteger, 10_000)
  .option('--per-source <count>', 'plain-image limit of each source', parsePositiveInteger, 30)
  .option('--failures <directory>', 'save each wrong screen here, with both regions outlined')
  .showHelpAfterError()
  .action(evaluateRegions)
  .parseAsync()
  .catch(exitWithError);
