import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const EXTENSIONS = ['.ts', '.tsx'];
const APP_SOURCE = ['app/{App.tsx,index.ts}', 'app/src/**/*.{ts,tsx}'];
const SOURCE = [...APP_SOURCE, '{core,server}/src/**/*.ts'];

/** The app's folders from top to bottom. A folder imports from its own row and those below. */
const LAYERS = [
  ['navigations'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['sagas', 'reducers', 'api'],
  ['helpers'],
  ['i18n', 'theme', 'constants'],
];

const workspace = (name, message) => ({
  regex: `^((\\.\\./)+|@hunting/)${name}(/|$)`,
  message,
});
const CORE_BY_NAME = {
  regex: '^(\\.\\./)+core/',
  message: 'Import it as @hunting/core/<topic>.',
};
const NO_NODE = { regex: '^node:', message: 'This code runs on phones.' };
const APP_IMPORTS = [
  workspace('server', 'The app and the server share code through core.'),
  CORE_BY_NAME,
  NO_NODE,
  {
    regex: '^@expo/vector-icons$',
    message: 'Import one icon set: the index bundles them all.',
  },
];
const SERVER_IMPORTS = [
  workspace('app/src', 'The app and the server share code through core.'),
  CORE_BY_NAME,
];
const notFrom = (folders, message) => ({
  regex: `^(\\.\\./)+(${folders})(/|$)`,
  message,
});

const forbidImports = (files, patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
  },
});

function floorsAbove(folder) {
  const floor = LAYERS.findIndex((row) => row.includes(folder));
  return {
    ...notFrom(
      ['App', ...LAYERS.slice(0, floor).flat()].join('|'),
      `Imports run downwards: ${LAYERS.map((row) => row.join(', ')).join(' > ')}.`,
    ),
    // A hook knows nothing of the components that use it, not even their types.
    allowTypeImports: folder !== 'hooks',
  };
}

const SENTENCE = '/^[A-Z][a-z]*[,:]? [a-z]{2}/';
/** The operator reads these, and so do the readers of /openapi.json. */
const NOT_FOR_USERS = [
  'NewExpression[callee.name=/^(Start|Type|Range)?Error$/]',
  'CallExpression[callee.property.name=/^(info|warn|error)$/]:not([callee.object.name="toast"])',
  'CallExpression[callee.name="reading"]',
  'Property[key.name="summary"]',
].map((parent) => `${parent} *`);
const NO_LITERAL_WORDS = [
  `:matches(Literal[value=${SENTENCE}], TemplateElement[value.raw=${SENTENCE}]):not(${NOT_FOR_USERS.join()})`,
  "TemplateElement[value.raw=/app\\.(fail|notify_\\w+)\\([^)]*'/]",
  'JSXText[value=/[a-z]{2}/i]',
  'JSXAttribute[name.name=/^(title|message|hint|placeholder)$|label$/i] > Literal[value=/./]',
].map((selector) => ({ selector, message: 'Take words from the catalogue.' }));

const API_ORDER = 'Resources use storage, and storage uses transport.';
const layerRules = LAYERS.flat().map((folder) =>
  forbidImports(
    [`app/src/${folder}/**`],
    [...APP_IMPORTS, floorsAbove(folder)],
  ),
);

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/coverage/',
    'app/{android,ios}/',
    '{.demo-data,data,test-results,playwright-report}/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  prettier,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: SOURCE,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/resolver-next': [
        createNodeResolver({ extensions: EXTENSIONS }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: APP_SOURCE,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{core,server}/src/**/*.ts'],
    ignores: [
      '*/src/words/**',
      'server/src/{backup,commands,database,demo,jobs}/**',
      'server/src/{cli,settings,http/openApi,mail/MailFailure}.ts',
      'server/src/features/basemap/mbtiles.ts',
    ],
    rules: { 'no-restricted-syntax': ['error', ...NO_LITERAL_WORDS] },
  },
  {
    files: APP_SOURCE,
    ignores: ['app/src/{i18n,theme}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...NO_LITERAL_WORDS,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  forbidImports(
    ['core/src/**'],
    [workspace('(app|server)', 'Core depends on neither side.'), NO_NODE],
  ),
  forbidImports(['server/src/**'], SERVER_IMPORTS),
  forbidImports(
    ['server/src/{database,errors}/**'],
    [
      ...SERVER_IMPORTS,
      notFrom('http|features', 'The database lies below the routes.'),
    ],
  ),
  forbidImports(APP_SOURCE, APP_IMPORTS),
  layerRules,
  forbidImports(
    ['app/src/api/transport/**'],
    [
      ...APP_IMPORTS,
      floorsAbove('api'),
      notFrom('storage|resources', API_ORDER),
    ],
  ),
  forbidImports(
    ['app/src/api/storage/**'],
    [...APP_IMPORTS, floorsAbove('api'), notFrom('resources', API_ORDER)],
  ),
  {
    files: ['app/src/{screens,components,hooks}/*.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Program',
          message: "Put this file in its feature's folder.",
        },
      ],
    },
  },
  {
    // Metro finds images through require, and Jest and Expo load their files as CommonJS.
    files: ['app/**', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
  },
  {
    files: ['e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
    // Playwright reads a fixture's needs from its first parameter, even when it has none.
    rules: { 'no-empty-pattern': 'off' },
  },
);
