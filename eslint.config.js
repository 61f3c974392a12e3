import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE = ['{contract,server,mobile,dev,scripts,bench}/**/*.{ts,tsx}'];

// A server module may import only those before it.
const MODULE_ORDER = [
  'identity',
  'notifications',
  'institution',
  'books',
  'stock',
  'barcodes',
  'suppliers',
  'purchases',
  'payables',
  'budget',
  'people',
  'performance',
  'tickets',
  'home',
  'imports',
];

function forbidImports(files, ...patterns) {
  const standIns = {
    regex: '(^|/)(dev|test|bench|scripts)/',
    message: 'Stand-ins are handed in by an entry point.',
  };
  const workspaces = {
    regex: '\\./(contract|server|mobile)/',
    message: 'Import @stewardry/contract alone.',
  };
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [standIns, workspaces, ...patterns] }],
    },
  };
}

export default defineConfig([
  globalIgnores(['dist', '.cache', 'mobile/.expo', 'mobile/expo-env.d.ts']),
  {
    files: ['mobile/**'],
    // Expo's rules, less its own copy of the TypeScript plugin, which is set up below for all code.
    extends: [expo.filter(({ plugins }) => !plugins?.['@typescript-eslint'])],
    // The type check covers these, in a fraction of the time.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: SOURCE,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['test/screens/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbidImports(['{contract,server,mobile}/**']),
  forbidImports(['server/src/platform/**'], {
    regex: 'modules/',
    message: 'The platform knows nothing of the business.',
  }),
  ...MODULE_ORDER.map((name, place) =>
    forbidImports(
      [`server/src/modules/${name}/**`],
      {
        regex: `^#modules/(${MODULE_ORDER.slice(place).join('|')})$`,
        message: 'Modules import downwards only.',
      },
      {
        regex: `^(\\.\\./)+(platform|${MODULE_ORDER.join('|')})/`,
        message: 'Use #platform or #modules/<name>.',
      },
    ),
  ),
]);
