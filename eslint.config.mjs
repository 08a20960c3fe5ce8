import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.*', '**/testing/**', 'e2e/**'];

const forbid = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const backend = { regex: '^@chapter/backend|/backend/', message: 'Share code through domain.' };
const mobile = { regex: '^@chapter/mobile|/mobile/', message: 'Share code through domain.' };
const io = { regex: '^(node:|react|expo|fastify|kysely)', message: 'domain does no I/O.' };
const features = { regex: '/features(/|$)', message: 'Shared layers know no feature.' };
const platform = {
  regex: '^react-native$',
  importNames: ['Platform', 'Alert', 'Share'],
  message: 'Put what differs between phone and web in device/.',
};

const missingInHermes = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
].map((entry) => ({ ...entry, message: 'Hermes lacks it.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/', 'e2e/test-results/']),
  { files: ['mobile/**'], extends: [expo] },
  {
    // Expo's config registers the TypeScript plugin itself, and ESLint allows one copy per file.
    ignores: ['mobile/**'],
    plugins: { '@typescript-eslint': typescript.plugin },
    languageOptions: { parser: typescript.parser },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      // The compiler checks these, and far faster.
      ...Object.fromEntries(
        ['namespace', 'no-unresolved', 'named', 'export', 'no-named-as-default']
          .concat('default', 'no-named-as-default-member')
          .map((rule) => [`import/${rule}`, 'off']),
      ),
    },
  },
  {
    files: ['domain/src/**', 'mobile/src/**'],
    ignores: [...tests, '**/*.web.*'],
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-globals': ['error', 'crypto', 'Intl', 'WebAssembly'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'TaggedTemplateExpression TemplateElement[value.raw=/[^ -~\\n]/]',
          message:
            'Use a \\u escape: one such character makes a browser hold the bundle at twice the size.',
        },
      ],
    },
  },
  forbid(['domain/**'], backend, mobile, io),
  forbid(['backend/**'], mobile),
  forbid(['mobile/**'], backend),
  forbid(['mobile/src/{ui,data,device}/**'], backend, features),
  forbid(['mobile/src/features/**'], backend, platform),
);
