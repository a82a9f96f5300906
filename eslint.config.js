const fs = require('node:fs');

const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const noBareWords = require('./scripts/noBareWords');

// What each folder of src may import besides itself and domain.
const MAY_IMPORT = {
  navigation: ['screens', 'components', 'theme'],
  screens: ['components', 'hooks', 'theme', 'reports', 'language'],
  components: ['theme', 'language'],
  hooks: ['context', 'services', 'reports', 'language'],
  context: ['services'],
  services: ['db', 'probe', 'platform', 'reports', 'language'],
  reports: ['language'],
  language: [],
  probe: [],
  db: [],
  platform: ['language'],
  domain: [],
  theme: [],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, 'domain', ...allowed])].map((folder) => `./${folder}`),
  })),
  // A route's folder imports no other route's. What routes have in common is in `shared`.
  ...fs.readdirSync(`src/screens`).map((route) => ({
    target: `./src/screens/${route}`,
    from: './src/screens',
    except: [...new Set([`./${route}`, './shared'])],
  })),
  { target: './server', from: './src', except: ['./domain'] },
  { target: './src', from: './server' },
  // The release must work with these folders deleted.
  { target: ['./index.ts', './App.tsx', './src', './server'], from: ['./dev', './test', './bench'] },
];

const forbid = (pattern) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns: [pattern] }],
});

// Types and tests run on Node, so only lint can tell that a phone's engine lacks these.
const LACKING = 'Hermes lacks this.';
const hermesRules = (...more) => ({
  'no-restricted-globals': [
    'error',
    ...['FinalizationRegistry', 'WebAssembly'].map((name) => ({ name, message: LACKING })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: 'Hermes lacks this. Sort a copy.' },
    ...['toReversed', 'with'].map((property) => ({
      property,
      message: 'Hermes lacks this on typed arrays. Change a copy.',
    })),
    {
      object: 'Intl',
      allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
      message: LACKING,
    },
    ...more,
  ],
});

const TESTS = ['**/*.test.{ts,tsx}'];

module.exports = [
  ...expo,
  { ignores: ['dist/**', '.expo/**', 'android/**', 'ios/**'] },
  // The import rules would parse the libraries too, and forget what they had resolved every 30 seconds.
  { settings: { 'import/ignore': ['node_modules'], 'import/cache': { lifetime: 600 } } },
  { files: ['*.js', '{scripts,plugins}/**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['index.ts', 'App.tsx', '{src,server,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker covers it.
      'import/namespace': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: hermesRules({ object: 'Date', property: 'parse', message: 'Hermes reads only ISO dates.' }),
  },
  {
    files: [
      'App.tsx',
      'src/{navigation,screens,components,hooks,services,reports}/**/*.{ts,tsx}',
      'src/language/*.ts',
    ],
    // Crash reports are for programmers.
    ignores: [...TESTS, 'src/services/diagnostics.ts'],
    plugins: { app: { rules: { 'no-bare-words': noBareWords } } },
    rules: { 'app/no-bare-words': 'error' },
  },
  // Their schemas let only ISO dates through.
  { files: ['src/domain/backup/wire*.ts'], ignores: TESTS, rules: hermesRules() },
  {
    files: ['src/services/**/*.ts'],
    ignores: TESTS,
    rules: forbid({
      group: ['**/platform/*', 'react', 'react-native', 'expo', 'expo-*', '@expo/*'],
      allowTypeImports: true,
      message: 'Services are handed their devices.',
    }),
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TESTS,
    rules: forbid({
      group: ['react*', 'expo', 'expo-*', '@expo/*', 'node:*'],
      message: 'The rules are pure: no React, no I/O.',
    }),
  },
  {
    files: ['{src,server}/db/migrations/[0-9]*.ts', 'src/domain/journal/frozen.ts'],
    ignores: TESTS,
    rules: forbid({
      // Anything of ours but a numbered migration and frozen.ts.
      regex: '^\\.(?!/\\d|.*/frozen$)',
      allowTypeImports: true,
      message: 'A migration must do the same for ever, so it may not call code that can change.',
    }),
  },
];
