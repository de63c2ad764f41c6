import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript, parser, plugin } from 'typescript-eslint';

const testFiles = ['tests/**', 'bench/**', '**/*.test.{ts,tsx}'];

/** Imports run one way: tests to dev, dev to mobile and server, and those two to domain. */
function forbidImports(files, folders) {
  const packages = folders.map((folder) => (folder === 'dev' ? 'dev-[a-z]+' : folder));
  const regex = `^(@warraq/(${packages.join('|')})|(\\.\\./)+(${folders.join('|')}))(/|$)`;
  const patterns = [
    { regex, message: 'Imports run from tests to dev to mobile and server to domain.' },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

/** Within the app, a folder imports none of those before it. */
const appLayers = ['app', 'components', 'hooks', 'services', 'stores'].map(
  (name) => `mobile/${name}`,
);
const appLayerZones = appLayers.slice(1).map((target, index) => ({
  target,
  from: appLayers.slice(0, index + 1),
  message: 'Imports run from app to components to hooks to services to stores.',
}));

const strictRules = Object.assign(
  {},
  ...typescript.strictTypeChecked.map((config) => config.rules),
);

const reactRules = expo
  .flatMap((config) => Object.keys(config.rules ?? {}))
  .filter((name) => name.startsWith('react'));

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.data',
    '**/android',
    '**/ios',
    'screenshots',
    '**/test-results',
  ]),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // These parse every imported package again to find what TypeScript already finds.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // React's rules are slow, and only these files hold components or hooks.
    ignores: ['mobile/**', 'dev/app/**', '**/*.tsx'],
    rules: Object.fromEntries(reactRules.map((name) => [name, 'off'])),
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: testFiles,
    plugins: { '@typescript-eslint': plugin },
    languageOptions: { parser, parserOptions: { projectService: true } },
    rules: {
      ...strictRules,
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  forbidImports(['domain/**'], ['mobile', 'server', 'dev', 'tests', 'bench']),
  forbidImports(['server/**'], ['mobile', 'dev', 'tests', 'bench']),
  forbidImports(['mobile/**'], ['server', 'dev', 'tests', 'bench']),
  forbidImports(['dev/**'], ['tests', 'bench']),
  {
    files: ['mobile/**/*.{ts,tsx}', 'domain/**/*.ts'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: appLayerZones },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
          (property) => ({
            property,
            message: 'Hermes does not have it.',
          }),
        ),
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand it in from dev/ instead.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
          name,
          message: 'Import by path: the index adds hundreds of kilobytes to the bundle.',
        })),
        {
          name: 'react-native',
          importNames: ['I18nManager'],
          message: 'Direction follows the language.',
        },
      ],
    },
  },
]);
