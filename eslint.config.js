const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only the layers after it.
const LAYERS = ['startup', 'app', 'pages', 'widgets', 'features', 'store', 'entities', 'shared'];

function listSlices(layer) {
  return readdirSync(path.join(__dirname, 'src', layer), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

function isolateSlices(layer, allowedImports = {}) {
  return listSlices(layer).map((slice) => ({
    target: `./src/${layer}/${slice}`,
    from: `./src/${layer}`,
    except: [slice, ...(allowedImports[slice] ?? [])].map((name) => `./${name}`),
    message: `A slice of ${layer} does not import its siblings.`,
  }));
}

const layerZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `Imports point down the list ${LAYERS.join(' → ')}.`,
  })),
  ...isolateSlices('features'),
  ...isolateSlices('entities', { plan: ['cargo', 'vehicle'] }),
  {
    target: LAYERS.map((layer) => `./src/${layer}`),
    from: './src/platform',
    message: 'Only the entry points import src/platform.',
  },
  { target: './modules', from: './src', message: 'A native module does not import the app.' },
  {
    target: ['./src', './modules', './index.ts'],
    from: ['./dev', './test', './e2e'],
    message: 'Shipped code does not import dev/, test/ or e2e/.',
  },
];

const restrictedSyntax = [
  { selector: 'Identifier[name="__DEV__"]', message: 'The dev entry passes stand-ins in.' },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'The dev entry passes stand-ins in.',
  },
  {
    selector: 'CallExpression[callee.property.name=/^(toSorted|groupBy)$/]',
    message: 'Hermes does not implement this method.',
  },
];

module.exports = defineConfig([
  globalIgnores(['build', 'dist', 'ios', 'android', '**/.expo', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The type checker covers these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**', 'modules/*/src/**', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the index adds 1.9 MB.',
            },
            { name: 'react-native', importNames: ['Alert'], message: 'Use useDialog.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...restrictedSyntax,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a theme token.',
        },
      ],
    },
  },
]);
