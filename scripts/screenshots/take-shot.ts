import path from 'node:path';

import type { Browser } from 'playwright-core';

import type { Shot } from './shot';

const VIEWPORT_HEIGHT = 844;
const CLOCK_START = new Date('2027-01-11T09:41:00Z');
const ANIMATION_MS = 600;
const STEP_TIMEOUT_MS = 30_000;

export interface ShotOptions {
  baseUrl: string;
  outputDirectory: string;
  width: number;
  textScale: number;
}

/** Saves the viewport, and the whole screen when it scrolls. Returns the problems it found. */
export async function takeShot(
  browser: Browser,
  shot: Shot,
  options: ShotOptions,
): Promise<string[]> {
  const { baseUrl, outputDirectory, width, textScale } = options;
  const page = await browser.newPage({
    viewport: { width, height: VIEWPORT_HEIGHT },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  const problems: string[] = [];
  page.on(
    'console',
    (message) => message.type() === 'error' && problems.push(`console error: ${message.text()}`),
  );
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const savePicture = (suffix: string): Promise<Buffer> =>
    page.screenshot({ path: path.join(outputDirectory, `${shot.name}${suffix}.png`) });

  try {
    await page.clock.install({ time: CLOCK_START });
    // react-native-web reports a constant font scale, which layouts read to make room for text.
    await page.route('**/*.js', async (route) => {
      const source = await (await route.fetch()).text();
      await route.fulfill({
        contentType: 'text/javascript',
        body: source.replaceAll('fontScale:1,', `fontScale:${textScale},`),
      });
    });
    await page.addInitScript({ path: path.join(__dirname, 'page-scripts.js') });
    await page.goto(
      `${baseUrl}${shot.path ?? '/'}?scenario=${shot.scenario}${shot.showsPanel ? '' : '&panel=hidden'}`,
    );
    for (const step of shot.steps ?? []) await step(page);
    await page.getByText(shot.expectedText).filter({ visible: true }).first().waitFor();
    await page.waitForTimeout(ANIMATION_MS);

    if (textScale !== 1) await page.evaluate(`tidemarkScreenshots.scaleText(${textScale})`);
    problems.push(...(await page.evaluate<string[]>('tidemarkScreenshots.findLayoutProblems()')));
    await savePicture('');
    const overflow = await page.evaluate<number>('tidemarkScreenshots.measureOverflow()');
    if (overflow > 0) {
      await page.setViewportSize({ width, height: VIEWPORT_HEIGHT + overflow });
      await page.waitForTimeout(ANIMATION_MS / 3);
      await savePicture('.full');
    }
  } catch (error) {
    problems.push(String(error));
    await savePicture('.failed');
  }
  await page.close();
  return [...new Set(problems)];
}
