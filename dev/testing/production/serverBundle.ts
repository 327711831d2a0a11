import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

/**
 * Runs `npm run build:server` into a temporary directory, where the bundle
 * cannot resolve the checkout's node_modules. Returns the bundle's path.
 */
export async function buildServerBundle(): Promise<string> {
  const outputDirectory = await mkdtemp(
    path.join(os.tmpdir(), 'potli-server-'),
  );
  const bundlePath = path.join(outputDirectory, 'main.js');
  // esbuild uses the last --outfile.
  await promisify(execFile)('npm', [
    'run',
    'build:server',
    '--',
    `--outfile=${bundlePath}`,
  ]);
  return bundlePath;
}

/** Removes the temporary directory of a `buildServerBundle` result. */
export function removeServerBundle(bundlePath: string): Promise<void> {
  return rm(path.dirname(bundlePath), {recursive: true});
}
