import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** How Playwright starts the Chromium that is already installed. */
export function chromiumOptions(): LaunchOptions {
  const { CHROMIUM } = process.env;
  const found = (CHROMIUM ? [CHROMIUM] : USUAL_PLACES).map((name) =>
    which.sync(name, { nothrow: true }),
  );
  const executablePath = found.find((path) => path !== null);
  if (!executablePath)
    throw new Error('Chromium was not found. Install it, or set CHROMIUM to its path.');
  return { executablePath };
}
