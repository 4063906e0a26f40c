const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Product directories. A directory may import only those listed after it. */
const LAYERS = ['app', 'components', 'constants', 'context', 'services', 'storage', 'domain'];
const PRODUCT_FILES = ['index.ts', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];

const LAYER_ZONES = LAYERS.map((layer, index) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, index), 'dev', 'test'].map((directory) => `./${directory}`),
}));

const BARREL_IMPORTS = [
  {
    name: '@expo/vector-icons',
    message: 'Import @expo/vector-icons/Feather; the barrel adds 2.9 MB.',
  },
  { name: 'date-fns', message: 'Import one function, such as date-fns/format.' },
];

const DEVICE_LIBRARY_IMPORTS = {
  regex: '^(@react-native-async-storage|expo-(clipboard|crypto|file-system|sharing))',
  message: 'Only services/device.ts imports device libraries. Use DeviceServices.',
};

function restrictImports(...patterns) {
  const networkImport = { name: 'expo/fetch', message: 'The app never uses the network.' };
  return {
    'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, networkImport], patterns }],
  };
}

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '.expo/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...LAYER_ZONES, { target: './index.ts', from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': [
        'error',
        {
          globals: ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator', '__DEV__'],
          checkGlobalObject: true,
        },
      ],
      'no-console': 'error',
      ...restrictImports(DEVICE_LIBRARY_IMPORTS),
    },
  },
  { files: ['services/device.ts'], rules: restrictImports() },
  {
    files: ['storage/**'],
    rules: restrictImports({ regex: '^(?!\\.|@/)', message: 'storage/ imports no package.' }),
  },
  {
    files: ['domain/**'],
    rules: restrictImports({
      regex: '^(?!\\.|date-fns/)',
      message: 'domain/ imports only date-fns.',
    }),
  },
]);
