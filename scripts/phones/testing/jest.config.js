// Jest, because React Native ships its stand-ins for the native views for Jest alone.
const { resolve } = require('node:path');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const here = (file) => resolve(__dirname, file);

function project({ watchPlugins: _watchPlugins, ...preset }) {
    const platform = preset.haste.defaultPlatform;
    const caller = { name: 'metro', bundler: 'metro', platform };
    return {
        ...preset,
        rootDir: here('../../..'),
        roots: [here('.')],
        testMatch: ['**/*.screens.tsx'],
        resolver: here('resolver.js'),
        setupFilesAfterEnv: [here('native-modules.ts')],
        moduleFileExtensions: [...preset.moduleFileExtensions, 'cjs', 'mjs'],
        moduleNameMapper: {
            '/global\\.css$': here('load-styles.ts'),
            '^@/(assets|generated)/(.*)': '<rootDir>/$1/$2',
            '^@/(.*)': '<rootDir>/src/$1',
        },
        transform: {
            '\\.[cm]?[jt]sx?$': ['babel-jest', { caller, plugins: [here('import-to-require.js')] }],
            '\\.(png|ttf|xml|onnx)$': 'jest-expo/src/preset/assetFileTransformer.js',
        },
        // Many dependencies are ES modules only. These are not, and are large.
        transformIgnorePatterns: [
            '/node_modules/(@babel|@testing-library|react|react-test-renderer|node-sqlite3-wasm)/',
        ],
    };
}

module.exports = {
    globalSetup: here('compile-styles.js'),
    projects: [project(getIOSPreset()), project(getAndroidPreset())],
    maxWorkers: 2,
    testTimeout: 300_000,
    // The app's background work never ends.
    forceExit: true,
};
