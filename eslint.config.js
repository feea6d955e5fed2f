const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

const NON_TEXT_ELEMENT = 'JSXElement:not([openingElement.name.name=/Text$/])';
const RAW_TEXT_CHILDREN = [
  // JSX drops whitespace only if it contains a line break.
  'JSXText[value=/\\S|^ +$/]',
  'JSXExpressionContainer[expression.type=/Literal$/]',
];

const PRODUCT_SYNTAX_RULES = [
  {
    selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
    message: 'Product code is the same in every build; dev/ hands stand-ins in.',
  },
  {
    selector: `${NON_TEXT_ELEMENT} > :matches(${RAW_TEXT_CHILDREN.join(', ')})`,
    message: 'React Native rejects a string outside <Text>, although a browser renders it.',
  },
];

// `no-unused-vars` then requires the handler to use the parameter.
const IGNORES_ERROR = ':not(:function[params.0.type="Identifier"][params.0.name=/^[^_]/])';
const DISCARDED_ERROR_MESSAGE = 'Rethrow the error, or record it with logError(source, error).';
const ERROR_REPORTING_RULES = [
  { selector: 'CatchClause:not([param])', message: DISCARDED_ERROR_MESSAGE },
  {
    selector: `CallExpression[callee.property.name="catch"] > .arguments${IGNORES_ERROR}`,
    message: DISCARDED_ERROR_MESSAGE,
  },
  {
    selector: `CallExpression[callee.property.name="then"] > .arguments:nth-child(2)${IGNORES_ERROR}`,
    message: DISCARDED_ERROR_MESSAGE,
  },
  {
    selector: 'CallExpression[callee.name="logError"][arguments.0.type!="Literal"]',
    message: '`source` must be a string literal, so that no user data reaches the error log.',
  },
  {
    selector: 'MemberExpression[object.name="console"]',
    message: "Use logError: console output reaches the system log and can quote the user's data.",
  },
];

const RESTRICTED_APP_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the whole set is 1.9 MB.',
  },
  { name: 'react-native', importNames: ['Alert'], message: "Use the app's own dialog." },
  {
    name: 'react-native',
    importNames: ['TextInput'],
    allowTypeImports: true,
    message: 'Use components/TextInput: in a Sheet, this one resets typed text.',
  },
  {
    name: 'react-native',
    importNames: ['KeyboardAvoidingView'],
    message: 'Use Screen, Sheet or react-native-keyboard-controller.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/build', '**/.expo', 'test-results'] },
  expo,
  {
    rules: {
      // The type checker covers these, and far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@mesura/**', group: 'external' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', 300],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false, fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['app/**', 'phone/**', 'dev/app/**'],
    rules: {
      'no-restricted-imports': ['error', ...RESTRICTED_APP_IMPORTS],
    },
  },
  {
    files: ['app/src/pages/**', 'app/src/features/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...RESTRICTED_APP_IMPORTS,
        {
          name: 'zustand',
          importNames: ['useStore'],
          message: 'Use useScreenStore, which pauses on a hidden tab.',
        },
        {
          name: '@tanstack/react-query',
          importNames: ['useQuery'],
          message: 'Use useScreenQuery, which pauses on a hidden tab.',
        },
      ],
    },
  },
  {
    // Node, Chromium and the type checker all accept these, so only a phone would reveal them.
    files: ['app/**', 'phone/**', 'core/**', 'dev/app/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_FROM_HERMES.map((api) => ({ ...api, message: 'Hermes lacks this API.' })),
      ],
    },
  },
  {
    files: ['app/**', 'phone/**', 'core/**', 'backend/**'],
    rules: {
      'no-restricted-syntax': ['error', ...PRODUCT_SYNTAX_RULES],
    },
  },
  {
    files: ['app/**', 'phone/**'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-syntax': ['error', ...PRODUCT_SYNTAX_RULES, ...ERROR_REPORTING_RULES] },
  },
  {
    // These rules guard Metro's inlining of settings, which code run by Node never meets.
    ignores: ['app/**', 'phone/**', 'dev/app/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
