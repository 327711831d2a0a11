const reactNativeConfig = require('@react-native/eslint-config/flat');

const i18nextPlugin = require('eslint-plugin-i18next');

const TEST_FILES = [
  '**/*.test.ts',
  '**/*.test.tsx',
  'server/tests/**',
  'e2e/**',
  'dev/testing/app/**',
];
const APP_FILES = ['App.tsx', 'src/**'];

// NativeWind ignores these classes on a phone, misapplies them, or crashes a
// debug build when one is added to a mounted view. A browser hides all three.
const UNSUPPORTED_CLASS_PATTERN = [
  '(^|[\\s:])-?(space-[xy]-|divide-|grid-|order-|whitespace-|bg-opacity-|bg-gradient-|blur-|outline-|shadow-|scale-|ring-|transition-|animate-)',
  '(^|[\\s:])(grid|block|fixed|sticky|truncate|blur|outline|shadow|ring|transition|overflow-auto|w-fit|w-auto|h-auto|break-words|tabular-nums)(\\s|$)',
  '(^|\\s)(first|last|odd|even):',
  'calc\\(',
].join('|');
const CLASS_NAME_SELECTOR =
  ':matches(JSXAttribute[name.name=/[cC]lassName$/], VariableDeclarator[id.name=/CLASS(ES)?$|[cC]lassName$/])';

const TEXT_ATTRIBUTES = [
  '.*([lL]abel|[tT]itle|[mM]essage|[hH]int)',
  'caption',
  'placeholder',
  'text',
];

const IMPORT_RESTRICTIONS = {
  dev: {
    group: ['**/dev/**'],
    message: 'Only tests, benchmarks and dev/ import from dev/.',
  },
  server: {
    group: ['**/server/**', 'node:*'],
    message: 'The app shares only common with the server.',
  },
  app: {
    group: ['../**/src/**', 'react', 'react-native'],
    message: 'The server shares only common with the app.',
  },
  recoil: {group: ['recoil'], message: 'Only src/state imports recoil.'},
  device: {
    group: ['**/device/*'],
    message: 'Only index.js imports device services; call useServices().',
  },
  routes: {group: ['**/routes'], message: 'Only createServer imports routes.'},
};

function restrictImports(files, restrictionNames) {
  const patterns = restrictionNames.map(name => IMPORT_RESTRICTIONS[name]);
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = [
  {ignores: ['android', 'ios', 'build', 'server/dist', 'test-results']},
  ...reactNativeConfig,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, '*.config.ts'],
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.node.json',
          'tsconfig.json',
          'dev/preview/browser/tsconfig.json',
        ],
      },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  restrictImports(['common/src/**'], ['dev', 'server', 'app']),
  restrictImports(['server/src/**'], ['dev', 'app']),
  restrictImports(['server/src/*/**'], ['dev', 'app', 'routes']),
  restrictImports(APP_FILES, ['dev', 'server', 'recoil', 'device']),
  restrictImports(['src/state/**'], ['dev', 'server', 'device']),
  {
    files: APP_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `${CLASS_NAME_SELECTOR} :matches(Literal[value=/${UNSUPPORTED_CLASS_PATTERN}/], TemplateElement[value.raw=/${UNSUPPORTED_CLASS_PATTERN}/])`,
          message: 'This class does not work on a phone.',
        },
        {
          // `no-raw-text` skips whitespace, which a phone also rejects.
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXText[value=/^ +$/], JSXExpressionContainer[expression.value=/^ +$/])',
          message: 'A space outside <Text> is an error on a phone.',
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    plugins: {i18next: i18nextPlugin},
    rules: {
      'react-native/no-raw-text': ['error', {skip: ['AppText', 'HintText']}],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          'jsx-attributes': {include: TEXT_ATTRIBUTES},
          words: {exclude: ['[^A-Za-z]*']},
          callees: {exclude: ['t', 'i18n.t', 'format\\w+', 'describe\\w+']},
        },
      ],
    },
  },
  {
    files: [...APP_FILES, 'common/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'Buffer',
        'crypto',
        'structuredClone',
        'Intl',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatToParts'].map(property => ({
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
];
