import { readFileSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const LAYERS = /LAYERS = \[([^\]]+)\]/.exec(readFileSync('server/features/index.js', 'utf8'))[1].match(/\w+/g);
const feature = (name) => `./server/features/${name}`;
const PRODUCT = ['./App.js', './index.js', './src', './core', './server'];

const IMPORT_ZONES = [
  { target: PRODUCT, from: ['./dev', './test', './bench'], message: 'The product runs with these folders deleted.' },
  { target: './core', from: ['./src', './server'] },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: ['./App.js', './src/!(device)/**'], from: './src/device', message: 'Use useDevice().' },
  { target: './src/screens', from: './src/api', message: 'Use a hook from src/queries.' },
  { target: './server/features', from: './server/gateways', message: 'Use ctx.gateways.' },
  { target: ['./server/platform', './server/gateways'], from: './server/features' },
  ...LAYERS.map((name, index) => ({
    target: feature(name),
    from: [...LAYERS.slice(index + 1), 'today'].map(feature),
    message: 'A feature reaches those above it by recording an event.',
  })),
];

const REACT_RULES = expo.flatMap(({ rules = {} }) => Object.keys(rules)).filter((name) => name.startsWith('react'));

const SWALLOWED_ERRORS = [
  { selector: 'CatchClause[param=null]', message: 'Handle the error, or pass it on.' },
  {
    selector: 'CallExpression[callee.property.name="catch"] > ArrowFunctionExpression[body.body.length=0]',
    message: 'Handle the error, or pass it on.',
  },
];

const STYLE_LITERALS = [
  { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Take colours from the theme.' },
  {
    selector: 'Property[key.name=/^(fontSize|fontWeight|fontFamily|borderRadius)$/] > Literal',
    message: 'Take this from the theme.',
  },
];

const BROWSER_ONLY = [
  'window',
  'document',
  'localStorage',
  'navigator',
  'location',
  'name',
  'event',
  'status',
  'history',
  'open',
  'close',
  'confirm',
  'print',
  'screen',
  'top',
  'parent',
  'length',
  'origin',
  'stop',
];

export default defineConfig([
  globalIgnores(['**/.cache', '**/.expo', 'android', 'ios']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 340],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': ['error', ...SWALLOWED_ERRORS],
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-use-before-define': ['error', { functions: false, variables: false }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // These parse every package that is imported, which takes most of a minute.
      'import/namespace': 'off',
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    ignores: ['dev/index.js', 'dev/browser/**', 'test/browser/**', 'bench/**'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_ONLY] },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.config.*'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  // Nothing imports these, and the rule would walk the whole product again for each.
  { files: ['test/**/*.{test,spec,tour}.js', 'bench/parts/**'], rules: { 'import/no-cycle': 'off' } },
  // React's rules compile each file that they read.
  {
    files: ['core/**', 'server/**', 'bench/**', 'test/!(screens)/**'],
    rules: Object.fromEntries(REACT_RULES.map((name) => [name, 'off'])),
  },
  {
    files: ['App.js', 'src/**'],
    ignores: ['src/constants/theme.js'],
    rules: {
      'no-restricted-syntax': ['error', ...SWALLOWED_ERRORS, ...STYLE_LITERALS],
      // On a phone, a stray 0 or '' outside a Text crashes the screen.
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary', 'coerce'] }],
    },
  },
  { files: ['core/**'], rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }] } },
]);
