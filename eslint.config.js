import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const WORKSPACES = ['core', 'scribe', 'server', 'app', 'training', 'dev'];
const MAY_IMPORT = {
  core: [],
  scribe: ['core'],
  server: ['core', 'scribe'],
  app: ['core'],
  training: ['core', 'scribe'],
};
const RUNS_WITHOUT_NODE = ['core', 'app'];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];

function importRule(folder, allowed) {
  const banned = WORKSPACES.filter((name) => !allowed.includes(name));
  const others = [...WORKSPACES, 'test', 'bench'].join('|');
  const message = `${folder} may import: ${allowed.join(', ') || 'nothing'}`;
  const patterns = [
    { regex: `^@chartwren/(${banned.join('|')})(/|$)`, message },
    { regex: `^(\\.\\./)+(${others})/`, message },
  ];
  if (RUNS_WITHOUT_NODE.includes(folder)) {
    patterns.push({ regex: '^node:', message: `${folder} runs on phones` });
  }
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.venv',
    'app/{android,ios}',
    'playwright-report',
    'test-results',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '*.config.ts'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'no-console': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // Jest's mock factories and Expo's configuration load modules this way.
    files: ['app/**/*.test.{ts,tsx}', 'app/test/**', 'app/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/public/*.js'],
    languageOptions: { globals: globals.audioWorklet },
  },
  Object.entries(MAY_IMPORT).map(([folder, allowed]) =>
    importRule(folder, allowed),
  ),
);
