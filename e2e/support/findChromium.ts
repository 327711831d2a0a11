import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`. Exits if that file does not exist. */
export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    console.error(
      CHROMIUM_PATH
        ? `Chromium not found: CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist.`
        : `Chromium not found: set CHROMIUM_PATH, or put one of ${EXECUTABLE_NAMES.join(', ')} on PATH.`,
    );
    process.exit(1);
  }
  return executablePath;
}
