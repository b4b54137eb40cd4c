import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';

import { launchBrowser } from './launch-browser';
import { exportPreview, servePreview } from './preview-server';
import { SHOTS } from './shots';
import { takeShot } from './take-shot';

const CONCURRENT_PAGES = 3;

const { values: flags } = parseArgs({
  options: {
    width: { type: 'string', default: '390' },
    'text-scale': { type: 'string', default: '1' },
    only: { type: 'string', default: '' },
    output: { type: 'string', default: 'build/screenshots' },
    'skip-export': { type: 'boolean', default: false },
  },
});

async function takeScreenshots(): Promise<void> {
  const shots = SHOTS.filter((shot) => new RegExp(flags.only).test(shot.name));
  if (!flags['skip-export']) exportPreview();
  mkdirSync(flags.output, { recursive: true });

  const [server, browser] = await Promise.all([servePreview(), launchBrowser()]);
  const options = {
    baseUrl: server.url,
    outputDirectory: flags.output,
    width: Number(flags.width),
    textScale: Number(flags['text-scale']),
  };
  const results = await pLimit(CONCURRENT_PAGES).map(shots, async (shot) => {
    const problems = await takeShot(browser, shot, options);
    for (const problem of problems) console.error(`${shot.name}: ${problem}`);
    return problems.length === 0;
  });
  await browser.close();
  server.close();

  const passedCount = results.filter(Boolean).length;
  console.log(`screenshots: ${passedCount} passed, ${shots.length - passedCount} failed`);
  process.exitCode = passedCount === shots.length && shots.length > 0 ? 0 : 1;
}

void takeScreenshots();
