const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const PORTABLE_FOLDERS = 'src/{models,import,narration,voices,playback,reading,sync,storage,services,utils}/**';
const TESTS = ['**/*.test.*', '**/testing/**'];

module.exports = defineConfig([
    { ignores: ['dist', 'generated', 'public/generated', 'android', 'ios', '.expo', 'test-results'] },
    expoConfig,
    // Expo's rules for TypeScript leave out this extension.
    {
        files: ['**/*.mts'],
        languageOptions: {
            parser: expoConfig.find(({ languageOptions }) => languageOptions?.parser).languageOptions.parser,
        },
    },
    {
        rules: {
            curly: ['error', 'all'],
            'no-else-return': ['error', { allowElseIf: false }],
            'max-depth': ['error', 4],
            // tsc and the bundlers resolve every import, and these rules parse each dependency again to do it.
            'import/no-unresolved': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        ignores: TESTS,
        rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
        files: ['*.js', 'scripts/**', 'cli/**'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: [PORTABLE_FOLDERS],
        ignores: TESTS,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^(react($|[-/])|expo($|[-/])|@expo|@react-|node:|@/(platform|runtime|stores|components|hooks)/)',
                            message:
                                'This code runs on phones, in browsers and in Node. Take what it needs as an argument.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ['src/{import,voices,playback,sync,services}/**'],
        ignores: TESTS,
        rules: {
            'no-restricted-globals': [
                'error',
                ...['setTimeout', 'setInterval'].map((name) => ({
                    name,
                    message:
                        'Android stops timers when the screen locks. Use Clock.sleep, which audio events also wake.',
                })),
            ],
        },
    },
]);
