const javascript = require('@eslint/js');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Restricts a directory of src/ to imports from itself and from `allowedLayers`. */
const restrictLayer = (layer, allowedLayers) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map(name => `./${name}`),
  message:
    'Imports run one way: screens → store → storage and services → domain → contract.',
});

const IMPORT_ZONES = [
  restrictLayer('domain', []),
  restrictLayer('services', ['domain']),
  restrictLayer('storage', ['services', 'domain']),
  restrictLayer('device', ['services', 'domain']),
  restrictLayer('store', ['storage', 'services', 'domain']),
  {
    target: [
      './src/components',
      './src/hooks',
      './src/interactions',
      './src/theme',
      './src/format',
    ],
    from: './src/screens',
    message: 'Shared UI must not depend on a screen.',
  },
  {
    target: './src/{screens,components,hooks,interactions,navigation}/**',
    from: './src/storage',
    message: 'The UI reaches storage through the store.',
  },
  {
    target: ['./src/*.tsx', './src/!(device)/**', './dev/**'],
    from: './src/device',
    message: 'Only index.ts imports src/device.',
  },
  {
    target: ['./index.ts', './src', './modules', './contract', './relay'],
    from: ['./dev', './test', './bench'],
    message: 'Release code must not import development tooling.',
  },
  { target: ['./contract', './relay'], from: './src' },
  { target: ['./contract', './src'], from: './relay' },
];

module.exports = defineConfig(
  globalIgnores([
    'ios',
    'android',
    'build',
    '**/.expo',
    'test-results',
    'playwright-report',
  ]),
  javascript.configs.recommended,
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict, importX.flatConfigs.typescript],
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: [
            'builtin',
            ['external', 'internal'],
            'parent',
            ['sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', '{src,contract,relay}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: ['./tsconfig.json', './tsconfig.node.json'] },
    },
    rules: {
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use ConfirmDialog: Alert does nothing in a browser.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import lucide-react-native/icons/<name>: the index adds 2.3 MB.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Platform',
          message: 'Read a capability of a service, not the platform.',
        },
      ],
    },
  },
);
