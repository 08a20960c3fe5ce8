import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find(existsSync);

/** Uses CHROMIUM, or the Chromium on PATH, or else an installed Chrome. */
const executablePath = process.env.CHROMIUM ?? onPath;

export const LAUNCH = executablePath ? { executablePath } : { channel: 'chrome' };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
};
