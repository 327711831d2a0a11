import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {listBundleErrors, type BundleSummary} from './bundleChecks';

// These bundles are checked and never installed, so the address is a reserved one.
const EXAMPLE_API_URL = 'https://api.example.com';
const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';
const HERMES_COMPILER_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Runs Metro and Hermes with the flags of a Gradle or Xcode release build. */
function buildBundle(platform: string): BundleSummary {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, {recursive: true});

  execFileSync(
    process.execPath,
    [
      REACT_NATIVE_CLI_PATH,
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    {stdio: 'inherit', env: {...process.env, POTLI_API_URL: EXAMPLE_API_URL}},
  );
  execFileSync(
    HERMES_COMPILER_PATH,
    [
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );

  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    bytecodeSizeBytes: statSync(bytecodePath).size,
    sourcePaths: sourceMap.sources.map(source => path.relative('.', source)),
  };
}

// One platform at a time: loading metro.config.js empties NativeWind's generated styles.
for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);
  console.log(
    `${platform}: ${bundle.bytecodeSizeBytes} bytes of bytecode, ${bundle.sourcePaths.length} modules`,
  );
  for (const error of listBundleErrors(bundle)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
