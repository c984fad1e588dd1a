import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_FILES = ['App.tsx', 'src/**/*.{ts,tsx}'];

const developmentCode = {
  regex: '^[./]+/(dev|test|e2e|server)/',
  message: 'The app must build without dev/, test/, e2e/ and server/.',
};

const nativeAdapters = {
  regex: '^\\..*/native(/|$)',
  message: 'Only index.js imports src/platform/native. Call usePlatform() instead.',
};

const deviceLibraries = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-community/*',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera*',
    'react-native-worklets',
  ],
  message: 'Only src/platform/native imports device libraries. Call usePlatform() instead.',
};

const pressables = {
  regex: '^react-native(-gesture-handler)?$',
  importNamePattern: '^(Pressable|Touchable.*|.*Button)$',
  message: 'Use PressableSurface, which shows the shared pressed colour.',
};

function banDirectories(...directories) {
  return {
    regex: `^[./]+/(${directories.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Imports go from screen to hook to store or service to platform interface.',
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const platformRestrictions = [developmentCode, nativeAdapters, deviceLibraries];
const appRestrictions = [...platformRestrictions, pressables];
const viewDirectories = ['screens', 'components', 'navigation'];
const abovePlatform = banDirectories(...viewDirectories, 'hooks', 'store', 'services');

export default defineConfig(
  globalIgnores(['android', 'ios', 'artifacts', 'server', 'vendor', '**/*.generated.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: [...APP_FILES, '{dev,test}/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  // RTK Query marks an endpoint with no argument or no result by a `void` type argument.
  { files: ['src/store/api/**'], rules: { '@typescript-eslint/no-invalid-void-type': 'off' } },
  {
    files: ['{test,e2e}/**'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      // A jest.mock factory is hoisted above the imports, so it has to call require.
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright requires a destructuring pattern, even in a fixture with no dependencies.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },

  // For each file, the last matching entry replaces the earlier ones.
  restrictImports(APP_FILES, appRestrictions),
  restrictImports(['src/{components,hooks}/**'], [...appRestrictions, banDirectories('screens')]),
  restrictImports(
    ['src/store/**'],
    [...appRestrictions, banDirectories(...viewDirectories, 'hooks')],
  ),
  restrictImports(
    ['src/{services,utils,config}/**'],
    [...appRestrictions, banDirectories(...viewDirectories, 'hooks', 'store')],
  ),
  restrictImports(['src/platform/**'], [...appRestrictions, abovePlatform]),
  restrictImports(['src/platform/native/**'], [developmentCode, pressables, abovePlatform]),
  restrictImports(['src/components/PressableSurface.tsx'], platformRestrictions),
);
