import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', 'e2e/**', 'jest/**'];

/** Each of these packages is imported in one adapter only. */
const ADAPTERS = {
  'expo-asset': 'src/lib/audio/recordings.ts',
  'expo-document-picker': 'src/lib/device/files/index*.ts',
  'expo-file-system': 'src/lib/device/files/index*.ts',
  'expo-print': 'src/lib/device/files/index*.ts',
  'expo-sharing': 'src/lib/device/files/index*.ts',
  'expo-keep-awake': 'src/lib/device/keepAwake.ts',
  'expo-key-event': 'src/lib/device/pedalKeys.ts',
  'expo-navigation-bar': 'src/lib/device/appearance.ts',
  'expo-splash-screen': 'src/lib/device/appearance.ts',
  'expo-sqlite': 'src/lib/storage/database.ts',
  'react-native-audio-api': 'src/lib/audio/guitar.ts',
  'react-native-haptic-feedback': 'src/lib/device/haptics.ts',
  'react-native-modal': 'src/components/layout/Dialog.tsx',
};

const NOT_IN_HERMES = "The phones' Hermes lacks toSorted, groupBy and iterator helpers.";
/** A call that returns an iterator, such as `map.keys()`. `Object.keys()` returns an array. */
const ITERATOR =
  'CallExpression[callee.object.name!="Object"]:matches(' +
  '[callee.property.name=/^(keys|values|entries|matchAll)$/], ' +
  '[callee.property.property.name="iterator"])';

const oneWay = (regex) => ({
  regex,
  message: 'Imports run one way: navigation, screens, components, lib.',
});
const pure = (regex) => ({
  regex,
  message: 'The music module imports nothing from outside itself.',
});

/** Later entries win, so each folder follows the one that holds it. */
const FORBIDDEN = {
  'src/navigation/**': [],
  'src/screens/**': [{ ...oneWay('/navigation/'), allowTypeImports: true }],
  'src/components/**': [oneWay('/(navigation|screens)/')],
  'src/lib/**': [oneWay('/(navigation|screens|components)/')],
  'src/lib/music/*': [pure('^(?!\\./)')],
  'src/lib/music/*/*': [pure('^(?!\\.)|^\\.\\./\\.\\.')],
  'src/lib/music/*/*/*': [pure('^(?!\\.)|^\\.\\./\\.\\./\\.\\.')],
  // XML is not ours to parse.
  'src/lib/music/charts/read/openSong.ts': [pure('^(?!\\./|@rgrove/parse-xml$)')],
};

function importRules(files, patterns) {
  const paths = Object.entries(ADAPTERS)
    .filter(([, file]) => file !== files)
    .map(([name, file]) => ({ name, allowTypeImports: true, message: `Use it through ${file}.` }));
  return {
    files: [files],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['dist', '.expo', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', { name: 'Iterator', message: NOT_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: NOT_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          `MemberExpression[property.name!="next"] > ${ITERATOR}.object`,
          // ESLint cannot follow an iterator through a variable, so none is kept in one.
          `VariableDeclarator[id.type="Identifier"] > ${ITERATOR}.init`,
        ].map((selector) => ({ selector, message: NOT_IN_HERMES })),
        {
          selector:
            'JSXOpeningElement[name.name=/^(Flat|Section)List$/]:not(:has(> JSXAttribute[name.name="keyExtractor"]))',
          message: "Give the list its keys. By default it would take a song's musical key for one.",
        },
      ],
    },
  },
  { files: ['App.tsx', 'src/**'], ...reactHooks.configs.flat.recommended },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  Object.entries(FORBIDDEN).map(([files, patterns]) => importRules(files, patterns)),
  Object.values(ADAPTERS).map((file) =>
    importRules(file, FORBIDDEN[`src/${file.split('/')[1]}/**`]),
  ),
);
