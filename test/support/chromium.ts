import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MAC_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromiumPath(): string {
  const searchPaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH ??
    [...searchPaths, ...MAC_EXECUTABLE_PATHS].find(path => existsSync(path));
  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
