const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const forbidImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          regex: '^\\.[./]*/(dev|test|scripts)/',
          message: 'App code must not import dev/, test/ or scripts/.',
        },
        {
          regex: '^date-fns$',
          message: 'Metro does not tree-shake: import date-fns/<function>.',
        },
        ...patterns,
      ],
    },
  ],
});

const matchLayers = (...layers) => ({
  regex: `^\\.[./]*/(src/)?(${layers.join('|')})/`,
  message: 'Imports point one way: screens, store, services, storage, domain.',
});

const REACT_PACKAGES = {
  regex: '^@?react',
  message: 'This layer must run without React and React Native.',
};

const UI_LAYERS = ['screens', 'components', 'hooks', 'navigation', 'theme'];
const LAYERS_ABOVE_SERVICES = [...UI_LAYERS, 'store', 'native'];

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/']},
  js.configs.recommended,
  {
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    languageOptions: {
      // The allowlist leaves out URL (React Native's misreads host names),
      // Buffer and structuredClone, so no-undef rejects them.
      globals: {
        AbortController: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        console: 'readonly',
        require: 'readonly',
        setInterval: 'readonly',
        setTimeout: 'readonly',
      },
    },
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'throwIfAborted'},
          {property: 'toSorted'},
          {object: 'signal', property: 'reason'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          {
            object: 'Intl',
            allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          },
        ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
      ],
      'no-restricted-syntax': [
        'error',
        {selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE},
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes has no iterator helpers: spread into an array.',
        },
      ],
      ...forbidImports(),
    },
  },
  {
    files: ['App.js', `src/{${UI_LAYERS}}/**`],
    rules: forbidImports(
      matchLayers('services', 'storage', 'sources', 'native'),
    ),
  },
  {
    files: ['src/store/**'],
    rules: forbidImports(matchLayers(...UI_LAYERS, 'storage', 'native')),
  },
  {
    files: ['src/services/**'],
    rules: forbidImports(REACT_PACKAGES, matchLayers(...LAYERS_ABOVE_SERVICES)),
  },
  {
    files: ['src/{storage,sources}/**'],
    rules: forbidImports(
      REACT_PACKAGES,
      matchLayers(...LAYERS_ABOVE_SERVICES, 'services'),
    ),
  },
  {
    files: ['src/domain/**'],
    rules: forbidImports(
      REACT_PACKAGES,
      matchLayers(...LAYERS_ABOVE_SERVICES, 'services', 'storage', 'sources'),
    ),
  },
  {
    files: ['dev/**', 'scripts/screenshots/**', 'test/e2e/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['*.config.*', '.prettierrc.js', 'scripts/**', 'test/**'],
    languageOptions: {globals: globals.node},
  },
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
];
