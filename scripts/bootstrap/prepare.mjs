import { spawnSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { hashFiles, listFiles, makeIfChanged } from './stamps.mjs';

const PACKAGE_LISTS = ['package-lock.json', 'patches'];
const SOURCES = ['package.json', 'cli', 'sample-site', 'scripts', 'server', 'src'];

/**
 * @param {string} root
 * @param {string} command
 */
function run(root, command) {
    // Standard output belongs to the verb that was asked for, and `npm install -g` must not make this install global.
    const env = { ...process.env, npm_config_global: 'false' };
    const { status } = spawnSync(command, {
        cwd: root,
        env,
        shell: true,
        stdio: ['ignore', process.stderr, 'inherit'],
    });
    if (status !== 0) {
        throw new Error(`"${command}" failed. Fix the cause above and try again.`);
    }
}

/**
 * Whether the user has run npm's install themselves since the lock file or a patch last changed.
 * @param {string} root
 */
function isFreshlyInstalled(root) {
    const timeOf = (/** @type {string} */ path) => statSync(join(root, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;
    const installedAt = timeOf('node_modules/.package-lock.json');
    const hasBuildTools = timeOf('node_modules/patch-package') > 0;
    return hasBuildTools && listFiles(root, PACKAGE_LISTS).every((file) => timeOf(file) <= installedAt);
}

/** @param {string} root */
function install(root) {
    if (!isFreshlyInstalled(root)) {
        console.error('Installing packages. This happens once, and takes a minute or two.');
        // npm leaves the lock file out of a package.
        const verb = existsSync(join(root, 'package-lock.json')) ? 'ci' : 'install --no-package-lock';
        run(root, `npm ${verb} --include=dev --ignore-scripts`);
    }
    run(root, 'npm exec --no -- patch-package --error-on-fail');
}

/**
 * Installs and builds whatever is missing or out of date, and returns the built command line.
 * @param {string} root
 */
export async function prepare(root) {
    const packages = hashFiles(root, PACKAGE_LISTS);
    await makeIfChanged(join(root, 'node_modules', '.installed-from'), packages, () => install(root));
    await makeIfChanged(join(root, 'generated', '.cli-built-from'), packages + hashFiles(root, SOURCES), () =>
        run(root, 'npm exec --no -- tsx scripts/build-cli.ts'),
    );
    return join(root, 'generated', 'cli.cjs');
}
