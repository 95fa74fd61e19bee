import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const require = createRequire(import.meta.url);

/** hermes-engine-cli ships x64 programs only. macOS and Windows on Arm translate them. */
const BINARY = {
    linux: process.arch === 'x64' && 'linux64-bin/hermes',
    darwin: 'osx-bin/hermes',
    win32: 'win64-bin/hermes.exe',
}[process.platform];

export const NO_HERMES = BINARY ? null : `hermes-engine-cli has no binary for ${process.platform} on ${process.arch}`;

/** Lowers each file with React Native's own preset, as a phone's bundle is. Tables hold no syntax to lower. */
const lowerSyntax = {
    name: 'lower-syntax',
    setup({ onLoad }) {
        onLoad({ filter: /\.(?:ts|[cm]?js)$/ }, async ({ path }) => {
            const source = await readFile(path, 'utf8');
            if (/[\\/]ngrams[\\/]/.test(path)) {
                return { contents: source.replace(/\bconst /, 'var ') };
            }
            const { code } = await transformAsync(source, {
                filename: path,
                configFile: false,
                babelrc: false,
                presets: [
                    [
                        require.resolve('@react-native/babel-preset'),
                        { disableImportExportTransform: true, enableBabelRuntime: false, dev: false },
                    ],
                ],
            });
            return { contents: code };
        });
    },
};

/** Calls `name`, an export of `module`, on a real Hermes VM. `input` and the result travel as JSON. */
export async function runOnHermes(module, name, input) {
    const contents = `
        import './phone-globals';
        import { ${name} } from '${module}';
        ${name}(JSON.parse(${JSON.stringify(JSON.stringify(input))})).then(
            function (result) { print(JSON.stringify({ result: result })); },
            function (error) { print(JSON.stringify({ error: String(error.stack) })); }
        );`;
    const { outputFiles } = await build({
        stdin: { contents, resolveDir: dirname(fileURLToPath(import.meta.url)) },
        bundle: true,
        write: false,
        format: 'iife',
        platform: 'neutral',
        conditions: ['react-native'],
        mainFields: ['react-native', 'module', 'main'],
        supported: { 'const-and-let': false, arrow: false, 'dynamic-import': false },
        plugins: [lowerSyntax],
        logLevel: 'error',
    });
    const folder = await mkdtemp(join(tmpdir(), 'hermes-'));
    try {
        const script = join(folder, 'bundle.js');
        await writeFile(script, outputFiles[0].contents);
        const hermes = join(dirname(require.resolve('hermes-engine-cli/package.json')), BINARY);
        // The optimiser takes minutes over a bundle this size.
        const { stdout } = await promisify(execFile)(hermes, ['-w', '-O0', script], {
            maxBuffer: 2 ** 28,
            timeout: 120_000,
        });
        const { result, error } = JSON.parse(stdout);
        if (error) {
            throw new Error(`On Hermes: ${error}`);
        }
        return result;
    } finally {
        await rm(folder, { recursive: true });
    }
}
