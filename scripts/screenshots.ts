import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SCENARIOS } from '@/dev/scenarios/scenarios';
import { buildPreview, PROJECT_DIRECTORY } from '@/test/browser/support/buildPreview';
import { launchChromium } from '@/test/browser/support/launchChromium';
import { servePreview } from '@/test/browser/support/servePreview';

import { captureScenario, type Display } from './screenshots/captureScenario';
import { PUBLISHED_NAMES, publishScreenshots } from './screenshots/publishScreenshots';

const USAGE = `Usage: npm run screenshots -- [FILTER... | --docs]

Renders each scenario whose DISPLAY/NAME contains a FILTER to output/screenshots/DISPLAY/NAME.png.
  --docs  renders only the main screens, and updates docs/screenshots`;

const DISPLAYS: Display[] = [
  { name: 'regular', width: 412, height: 915, fontScale: 1 },
  { name: 'small', width: 320, height: 568, fontScale: 1 },
  { name: 'large-text', width: 412, height: 915, fontScale: 2 },
  { name: 'small-large-text', width: 320, height: 568, fontScale: 2 },
];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output', 'screenshots');
const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output', 'scenario-build');

async function main(): Promise<void> {
  const { values, positionals: filters } = parseArgs({
    options: { docs: { type: 'boolean' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);

  const isSelected = (label: string): boolean =>
    values.docs
      ? PUBLISHED_NAMES.some((name) => label === `${DISPLAYS[0].name}/${name}`)
      : filters.length === 0 || filters.some((filter) => label.includes(filter));
  const jobs = Object.keys(SCENARIOS)
    .map((name) => ({
      name,
      displays: DISPLAYS.filter((display) => isSelected(`${display.name}/${name}`)),
    }))
    .filter(({ displays }) => displays.length > 0);
  if (jobs.length === 0) throw new Error(`no scenario matches ${filters.join(', ')}\n\n${USAGE}`);

  console.log('Building the preview');
  const server = await servePreview(await buildPreview(BUILD_DIRECTORY));
  const browser = await launchChromium();
  try {
    for (const [index, { name, displays }] of jobs.entries()) {
      console.log(`${index + 1}/${jobs.length} ${name}`);
      for await (const { display, png } of captureScenario(browser, server.url, name, displays)) {
        const directory = path.join(OUTPUT_DIRECTORY, display.name);
        await mkdir(directory, { recursive: true });
        await writeFile(path.join(directory, `${name}.png`), png);
      }
    }
  } finally {
    await browser.close();
    await server.close();
  }

  if (values.docs) {
    await publishScreenshots(
      path.join(OUTPUT_DIRECTORY, DISPLAYS[0].name),
      path.join(PROJECT_DIRECTORY, 'docs', 'screenshots'),
    );
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
