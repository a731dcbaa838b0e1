import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import tseslint from 'typescript-eslint';

const foundationLayers = ['utils', 'constants', 'assets', 'domain'];
const screenLayers = [
  'contexts',
  'storage',
  'services',
  'components',
  'report',
  'types',
  ...foundationLayers,
];

/** The directories of `src` that each directory of `src` may import. */
const allowedImportsByLayer = {
  navigation: ['screens', ...screenLayers],
  screens: screenLayers,
  contexts: ['storage', 'services', 'domain'],
  storage: ['services', 'domain'],
  native: ['services', 'domain'],
  services: ['domain'],
  components: foundationLayers,
  report: foundationLayers,
  utils: foundationLayers,
  constants: foundationLayers,
  types: ['domain'],
  domain: [],
};

const servicePackages = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-share',
  'uuid',
];

function buildImportRule(layer, allowedLayers) {
  const forbiddenDirectories = [
    ...Object.keys(allowedImportsByLayer),
    'dev',
    'test',
  ].filter(name => name !== layer && !allowedLayers.includes(name));
  const patterns = [
    {
      regex: `^(\\.\\.?/)+(src/)?(${forbiddenDirectories.join('|')})/`,
      message: `${layer} may import only: ${allowedLayers.join(', ')}.`,
    },
  ];
  if (layer !== 'native') {
    patterns.push({
      group: servicePackages,
      message: 'Only src/native imports a service package.',
    });
  }
  if (layer === 'domain') {
    patterns.push({regex: '^@?react', message: 'domain is pure TypeScript.'});
  }
  return {'no-restricted-imports': ['error', {patterns}]};
}

const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const restrictedGlobals = [
  ...networkGlobals.map(name => ({
    name,
    message: 'The app makes no network request.',
  })),
  ...['global', 'globalThis'].map(name => ({
    name,
    message: 'Name a global directly, so that these rules can check it.',
  })),
  ...['TextDecoder', 'structuredClone', 'crypto', 'Buffer'].map(name => ({
    name,
    message: 'Hermes does not provide this global.',
  })),
  ...['window', 'document', 'localStorage', 'navigator', '__DEV__'].map(
    name => ({name, message: 'src has no browser or development branch.'}),
  ),
];

const colorPattern = String.raw`/#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})\b|\b(rgb|hsl)a?\(/i`;
const restrictedSyntax = [
  {
    selector: `Literal[value=${colorPattern}], TemplateElement[value.raw=${colorPattern}], Property[key.name=/[cC]olor$/] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]`,
    message: 'Colour literals belong in src/constants/tokens.ts.',
  },
  {
    selector: 'Property[key.name="fontWeight"][value.value!="normal"]',
    message: 'Android ignores fontWeight on a custom font; set fontFamily.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(formatToParts|toSorted|groupBy|Segmenter|RelativeTimeFormat|ListFormat|PluralRules)$/]',
    message: 'Hermes does not provide this member on both platforms.',
  },
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'vendor']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['*.config.js', '.prettierrc.js'],
    languageOptions: {sourceType: 'commonjs', globals: {__dirname: false}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...restrictedGlobals],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {files: ['src/constants/tokens.ts'], rules: {'no-restricted-syntax': 'off'}},
  {
    // React Native reads file: and content: URIs through fetch.
    files: ['src/native/readLocalFile.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...restrictedGlobals.filter(({name}) => name !== 'fetch'),
      ],
    },
  },
  {
    files: ['App.tsx'],
    rules: buildImportRule('App', ['navigation', ...screenLayers]),
  },
  Object.entries(allowedImportsByLayer).map(([layer, allowedLayers]) => ({
    files: [`src/${layer}/**`],
    rules: buildImportRule(layer, allowedLayers),
  })),
);
