const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TOOLING = ['@/dev/*', '@/test/*', '@/scripts/*'];
const NATIVE = ['@/modules/*', '@/lib/device/*'];
const VIEWS = ['@/app/*', '@/components/*'];
const REACT = ['react', 'react-native', 'react-native-*'];
const OUTSIDE_LIB = [...TOOLING, ...NATIVE, ...VIEWS, ...REACT];
const ABOVE_DETECTION = ['history', 'overlay', 'presentation', 'scan', 'settings'].map(
  (directory) => `@/lib/${directory}/*`,
);

function restrictImports(files, group) {
  const message =
    'Imports point one way: app → components → lib → lib/detection, and lib/device → modules.';
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  expoConfig,
  { ignores: ['android', 'dist', 'output', '**/.expo', 'dev/dist', 'dev/public'] },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  restrictImports(['index.ts'], TOOLING),
  restrictImports(['app/**'], [...TOOLING, ...NATIVE]),
  restrictImports(['components/**'], [...TOOLING, ...NATIVE, '@/app/*']),
  restrictImports(['lib/**'], OUTSIDE_LIB),
  restrictImports(['lib/detection/**'], [...OUTSIDE_LIB, ...ABOVE_DETECTION]),
  restrictImports(['lib/device/**', 'modules/**'], [...TOOLING, ...VIEWS]),
  {
    // JS timers and animation frames stop while another app is in the foreground.
    files: ['lib/{detection,scan,overlay}/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'requestAnimationFrame'],
    },
  },
]);
