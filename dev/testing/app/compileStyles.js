const {execFileSync} = require('node:child_process');
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const {cssToReactNativeRuntime} = require('react-native-css-interop/css-to-rn');

/** Jest's global set-up. Compiles the Tailwind classes to native styles, as Metro does for a phone. */
module.exports = function compileStyles(_globalConfig, {rootDir}) {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {cwd: rootDir, env: {...process.env, NATIVEWIND_OS: 'ios'}, stdio: 'pipe'},
  );
  // Workers inherit the environment.
  process.env.POTLI_TEST_STYLES = JSON.stringify(
    cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    }),
  );
};
