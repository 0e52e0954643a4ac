const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const tsx = require('tsx/cjs/api');

const { GOAL_DIRECTIONS } = tsx.require('./src/lib/records/goals.ts', __filename);
const { CAPTURE_STYLES, KINDS } = tsx.require('./src/lib/records/trackers.ts', __filename);

// Imports run one way, down this list.
const LAYERS = [
  ['app'],
  ['components'],
  ['commands'],
  ['hooks'],
  ['runtime'],
  ['operations'],
  ['queries'],
  ['context'],
  ['sync', 'transfer'],
  ['actions'],
  ['db'],
  ['lib'],
];
const WITHOUT_REACT = ['sync', 'transfer', 'actions', 'db', 'lib'];

const everywhere = [
  { regex: '(^|/)(dev|test|bench)/', message: 'The release holds nothing from dev/, test/ or bench/.' },
  { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias, so that the layer rules can see the import.' },
  { regex: '^@expo/vector-icons$', message: 'The package root ships every icon font: import Ionicons alone.' },
];

const withoutPlatform = [
  { regex: '^(react|expo|@expo|@react-native|zustand)', message: 'This layer runs without React or Expo.' },
  { regex: '^(@|\\.\\.)/platform/(?!.*types$)', message: 'This layer knows a platform only by its types.ts.' },
];

// Node and Chromium have these, so only a phone would show the crash.
const missingInHermes = [
  ...['toSorted', 'formatToParts', 'toBase64', 'fromBase64', 'throwIfAborted'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'] },
].map((member) => ({ ...member, message: 'Hermes lacks it.' }));

const iteratorHelper = {
  selector:
    'MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  message: 'Hermes has no iterator helpers: spread it into an array first.',
};

const recordWrite = {
  selector:
    'CallExpression[callee.object.name="tx"][callee.property.name=/^(create|update|remove|restore|erase|put$)/]',
  message: 'Records are written by a function in actions/.',
};

// These also name other things, so they are refused only beside the field that holds a kind or a style.
const EVERYDAY_WORDS = ['number', 'note', 'color', 'time', 'text', 'toggle', 'timer', 'clock', 'target', 'between'];

const anyOf = (words) => `/^(${words.join('|')})$/`;
const comparedWith = (names) => `BinaryExpression:matches([left.value=${names}], [right.value=${names}])`;

const nameTests = [
  ['kind', KINDS, 'lib/kinds'],
  ['style', CAPTURE_STYLES, 'lib/kinds/styles.ts'],
  ['direction', GOAL_DIRECTIONS, 'lib/goals'],
].map(([field, names, home]) => {
  const ofField = `:has(Identifier[name=/${field}$/i])`;
  return {
    selector: [
      comparedWith(anyOf(names.filter((name) => !EVERYDAY_WORDS.includes(name)))),
      comparedWith(anyOf(names)) + ofField,
      `SwitchStatement:matches([discriminant.name=/${field}$/i], [discriminant.property.name=/${field}$/i]) > [test.value=${anyOf(names)}]`,
      `CallExpression[callee.property.name="includes"][callee.object.elements.0.value=${anyOf(names)}]${ofField}`,
    ].join(', '),
    message: `Ask ${home} for a trait instead of testing the name of a ${field}.`,
  };
});

const importsOf = (folders) => `^(@|\\.\\.)/(${folders.join('|')})(/|$)`;
const above = (folders) => ({ regex: importsOf(folders), message: 'That is a layer above this one.' });

const restrictImports = (folder, patterns) => ({
  files: [`src/${folder}/**`],
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [...everywhere, ...patterns] }] },
});

const aboveLib = LAYERS.slice(0, -1).flat();

const layerRules = [
  ...LAYERS.slice(1).flatMap((folders, index) =>
    folders.map((folder) =>
      restrictImports(folder, [
        above(LAYERS.slice(0, index + 1).flat()),
        ...(WITHOUT_REACT.includes(folder) ? withoutPlatform : []),
      ]),
    ),
  ),
  restrictImports('platform', [{ ...above(aboveLib), allowTypeImports: true }]),
  restrictImports('{constants,locales}', [above([...aboveLib, 'platform'])]),
  restrictImports('components/ui', [
    above(['app']),
    { regex: '^(@/components/(?!ui/)|\\.\\./)', message: 'The kit imports no feature.' },
  ]),
];

module.exports = defineConfig([
  { ignores: ['**/dist/', 'build/', 'ios/', 'android/', '**/.expo/', '**/expo-env.d.ts', 'test-results/'] },
  expo,
  {
    // tsc checks these, and each parses every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'index*.ts', 'register.tsx'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: everywhere }] },
  },
  { files: ['src/**/*.web.*'], rules: { 'no-restricted-syntax': ['error', ...nameTests] } },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*', '**/*.web.*'],
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': ['error', ...nameTests, iteratorHelper],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*', '**/*.web.*', 'src/{actions,db}/**'],
    rules: { 'no-restricted-syntax': ['error', ...nameTests, iteratorHelper, recordWrite] },
  },
  ...layerRules,
]);
