const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/features'],
  ['src/api'],
  ['src/domain'],
  ['src/device'],
  ['src/theme', 'src/i18n'],
];

const layerZones = LAYERS.slice(1).flatMap((target, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .filter((from) => !(from === 'src/domain' && target.includes('src/i18n')))
    .map((from) => ({
      target,
      from,
      // The generated types describe the domain, so every layer may use them.
      except: from === 'src/api' ? ['./generated'] : [],
      message: `Imports run from app/ down to src/theme: pass the value in, or move it out of ${from}.`,
    })),
);

const restrictedImports = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: "The index adds 2 MB. Import from 'lucide-react-native/icons/<name>'.",
  },
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Confirm in a sheet, or report with showToast.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'server', 'src/api/generated'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // TypeScript checks these, and ESLint would parse every dependency to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'app/**/*.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['index.ts', 'app', 'src'],
              from: ['dev', 'tests', 'e2e', 'server'],
              message: 'Production code imports no fake. Get the service from useServices().',
            },
            {
              target: ['app', 'src/components', 'src/features', 'src/api', 'src/domain'],
              from: 'src/device/adapters',
              message: 'Only an entry point imports an adapter. Call useServices().',
            },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand the difference in from dev/index.tsx.' },
        { name: 'fetch', message: 'Call a function of src/api, which adds the token and timeout.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Write for the phone, and give the preview a fake in dev/.',
        },
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: "NativeWind drops a function-valued style. Use an 'active:' class.",
        },
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name=/^(DisplayNames|ListFormat|PluralRules|RelativeTimeFormat|Segmenter)$/]",
          message: 'Hermes lacks this API. Use a formatter from src/domain or a translation key.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', 'expo', 'expo-*'],
              message: 'src/domain is pure TypeScript. Move this code to src/features.',
            },
          ],
        },
      ],
    },
  },
  {
    // The rule protects inlined variables, and this file runs in Node.
    files: ['app.config.ts'],
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    // jest.mock factories are hoisted above the imports, so they must require what they use.
    files: ['**/*.test.{ts,tsx}', 'tests/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
