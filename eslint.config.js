const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/*.{test,spec,screenshots,fixture}.{ts,tsx}'];

const DEV = { regex: '^@dev/|(^|/)dev/', message: 'Only dev/, tests and benchmarks import dev/.' };
const NATIVE_ADAPTERS = {
  regex: 'platform/native',
  message: 'Only app/index.ts imports native adapters.',
};
const REACT = {
  regex: '^(react|expo)($|[-/])',
  message: 'This layer runs without React or a device.',
};
const PACKAGE_ROOTS = ['lucide-react-native', 'date-fns', 'heroui-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import a subpath: Metro bundles everything that the package root exports.',
}));

function forbidLayers(...layerNames) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layerNames.join('|')})/`,
    message:
      'Imports point one way: screens, components, stores, services, storage, platform, domain.',
  };
}

function restrictImports(directory, patterns) {
  return {
    files: [`app/${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: PACKAGE_ROOTS, patterns: [DEV, NATIVE_ADAPTERS, ...patterns] },
      ],
    },
  };
}

const UI_LAYERS = ['navigation', 'screens', 'components', 'theme', 'stores'];
const SCREEN_AREAS = readdirSync(path.join(__dirname, 'app/src/screens'));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.ts',
    '**/uniwind-types.d.ts',
    'app/{ios,android}/',
    'server/',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks that imports resolve.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'localStorage'] },
  },
  restrictImports('{src,content}', []),
  restrictImports('src/domain', [
    REACT,
    forbidLayers(...UI_LAYERS, 'services', 'storage', 'platform'),
  ]),
  restrictImports('src/storage', [REACT, forbidLayers(...UI_LAYERS, 'services')]),
  restrictImports('src/services', [REACT, forbidLayers(...UI_LAYERS)]),
  restrictImports('src/stores', [forbidLayers('navigation', 'screens', 'components')]),
  restrictImports('src/components', [forbidLayers('navigation', 'screens')]),
  ...SCREEN_AREAS.map((area) =>
    restrictImports(`src/screens/${area}`, [
      {
        regex: `^@/screens/|^(\\.\\./)+(${SCREEN_AREAS.filter((name) => name !== area).join('|')})/`,
        message: "One area never imports another's files. Move shared code to components/.",
      },
    ]),
  ),
]);
