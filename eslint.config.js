const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const testFiles = ['**/*.test.{js,ts,tsx}', '**/{__mocks__,__tests__}/**'];

const deviceLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@invertase/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-clipboard/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    '@reactvision/*',
    'react-native-app-auth',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-map-clustering',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera*',
  ],
  message: 'Only src/native imports device libraries. Use `Services`.',
};

function forbidDirectories(directories, message, allowTypeImports = false) {
  const regex = `^(\\.\\.?/)+(${directories.join('|')})(/|$)`;
  return { regex, message, allowTypeImports, caseSensitive: true };
}

const devCode = forbidDirectories(
  ['dev', 'e2e'],
  'The release builds without dev/ and e2e/. Only tests import them.',
);
const nativeCode = forbidDirectories(
  ['native'],
  'Only entry points import src/native. Use `Services`.',
);
const dependencyDirection =
  'Dependencies point down: screens, then components, api, stores and services, then libs.';
const screenLayer = forbidDirectories(
  ['App', 'background', 'screens'],
  dependencyDirection,
);
const middleLayer = forbidDirectories(
  ['navigation', 'components', 'forms', 'api', 'stores', 'services'],
  dependencyDirection,
  true,
);

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

const appRestrictions = [devCode, nativeCode, deviceLibraries];
const missingOnPhone =
  'Hermes and React Native lack this or implement it partially.';

const phoneSyntaxRestrictions = [
  {
    selector:
      'CallExpression > MemberExpression.callee[property.name=/^(toSorted|toReversed|toSpliced|formatRange|throwIfAborted)$/]',
    message: missingOnPhone,
  },
  {
    selector:
      'CallExpression[callee.object.name="StyleSheet"] Property Property[key.name=/^(whiteSpace|textOverflow|wordBreak|overflow[XY]|overflowWrap|backdropFilter|background|backgroundImage|border|float|grid.*|visibility|textShadow|transition)$/]',
    message: 'This style property works only in the browser preview.',
  },
  {
    selector:
      'Property[key.name="position"] > Literal[value=/^(fixed|sticky)$/]',
    message: 'This position works only in the browser preview.',
  },
  {
    selector:
      'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > :matches(Literal[value=/./], TemplateLiteral, CallExpression[callee.name=/^(t|format[A-Z].*)$/])',
    message: 'A string outside <Text> crashes on a phone.',
  },
  {
    selector:
      'JSXElement > JSXExpressionContainer > LogicalExpression[operator="&&"] > :matches([name=/^count$|Count$/], [property.name=/^(length|count)$|Count$/]).left',
    message: 'A count of 0 renders outside <Text>. Compare it with 0.',
  },
  {
    selector: 'JSXOpeningElement > JSXIdentifier.name[name=/^[a-z]/]',
    message: 'DOM elements work only in the browser preview.',
  },
];

module.exports = [
  { ignores: ['android', 'ios', 'server', 'build', '.cache', '**/*.gen.ts'] },
  ...reactNativeConfig,
  {
    rules: { 'no-console': 'error', 'no-void': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    files: ['jest.setup.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['scripts/**', 'dev/scripts/**'],
    rules: { 'no-console': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
    },
    rules: {
      'import/no-extraneous-dependencies': [
        'error',
        { devDependencies: false },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': [
        'error',
        ...[
          'URL',
          'URLSearchParams',
          'crypto',
          'structuredClone',
          'TextDecoder',
          'ReadableStream',
          'globalThis',
          'document',
          'window',
          'localStorage',
        ].map(name => ({ name, message: missingOnPhone })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          ['AbortSignal', 'any'],
          ['AbortSignal', 'timeout'],
          ['Intl', 'DisplayNames'],
          ['Intl', 'DurationFormat'],
          ['Intl', 'ListFormat'],
          ['Intl', 'Locale'],
          ['Intl', 'RelativeTimeFormat'],
          ['Intl', 'Segmenter'],
          ['Intl', 'supportedValuesOf'],
        ].map(([object, property]) => ({
          object,
          property,
          message: missingOnPhone,
        })),
      ],
      'no-restricted-syntax': ['error', ...phoneSyntaxRestrictions],
      // A string outside <Text> crashes on a phone, and all text is translated.
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/screens/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...phoneSyntaxRestrictions,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Screens take their colors from the theme.',
        },
      ],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], appRestrictions),
  restrictImports(
    ['src/{components,forms,api,stores,services}/**/*.{ts,tsx}'],
    [...appRestrictions, screenLayer],
  ),
  restrictImports(
    ['src/libs/**/*.{ts,tsx}'],
    [...appRestrictions, screenLayer, middleLayer],
  ),
  restrictImports(['src/native/**/*.{ts,tsx}'], [devCode, screenLayer]),
  {
    files: ['index.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['./dev/*'] }] },
  },
];
