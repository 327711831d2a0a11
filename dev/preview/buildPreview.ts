import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {transformFileAsync} from '@babel/core';
import {build, type Plugin} from 'esbuild';
import postcss from 'postcss';
import tailwindcss from 'tailwindcss';

const SOURCE_DIRECTORY = 'dev/preview/browser';
const ICON_FONT_PATH =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

/** React Native's asset registry is published with Flow types, which esbuild cannot parse. */
const flowPlugin: Plugin = {
  name: 'flow',
  setup(builder) {
    builder.onLoad({filter: /assets-registry.*\.js$/}, async file => {
      const result = await transformFileAsync(file.path, {
        configFile: false,
        presets: ['module:@react-native/babel-preset'],
      });
      return {contents: result?.code ?? ''};
    });
  },
};

/** Reanimated finds a hook's inputs through this Babel plugin, which the phone's build also runs. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  setup(builder) {
    builder.onLoad({filter: /\.tsx$/}, async file => {
      if (!(await readFile(file.path, 'utf8')).includes('useAnimatedStyle')) {
        return undefined;
      }
      const result = await transformFileAsync(file.path, {
        configFile: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {contents: result?.code ?? '', loader: 'tsx'};
    });
  },
};

async function buildScripts(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [
      ...['index.html', 'controls.tsx', 'phone.html', 'phone.tsx'].map(
        name => `${SOURCE_DIRECTORY}/${name}`,
      ),
      ICON_FONT_PATH,
    ],
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    sourcemap: true,
    // The one mapping: it selects the renderer.
    alias: {'react-native': 'react-native-web'},
    // Libraries publish their browser renderers as `.web.js` files. The app has none.
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
    loader: {'.js': 'jsx', '.png': 'dataurl', '.html': 'copy', '.ttf': 'copy'},
    jsx: 'automatic',
    jsxImportSource: 'nativewind',
    tsconfigRaw: {},
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env': '{}',
      'process.env.NODE_ENV': '"production"',
    },
    plugins: [flowPlugin, workletsPlugin],
    logLevel: 'error',
  });
}

async function buildStyles(outputDirectory: string): Promise<void> {
  const {css} = await postcss([tailwindcss()]).process(
    await readFile('global.css', 'utf8'),
    {from: 'global.css'},
  );
  await writeFile(path.join(outputDirectory, 'tailwind.css'), css);
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  await buildScripts(outputDirectory);
  await buildStyles(outputDirectory);
}
