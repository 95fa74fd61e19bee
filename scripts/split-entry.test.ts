import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { expect, onTestFinished, test } from 'vitest';

import { splitEntry } from './split-entry';

const ENTRY = `entry-${'0'.repeat(32)}.js`;

function exportedApp(page: string, bundle: string): string {
    const folder = mkdtempSync(join(tmpdir(), 'reader-split-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, 'index.html'), page);
    writeFileSync(join(folder, ENTRY), bundle);
    return folder;
}

test('the parts, run in the page’s order, define every module once and then start the app', () => {
    const ids = Array.from({ length: 60 }, (_, id) => id);
    const modules = ids.map((id) => `__d(function(){\n/* A notice\n   of two lines. */\nreturn ${id}});\n`);
    const bundle = `var all=[];function __d(m){all.push(m)}\n${modules.join('')}report(all.map((m)=>m()));`;
    const folder = exportedApp(`<script src="/${ENTRY}" defer></script>`, bundle);
    splitEntry(folder);

    const page = readFileSync(join(folder, 'index.html'), 'utf8');
    const scripts = [...page.matchAll(/src="\/([^"]+)"/g)].map(([, name]) => name);
    const reports = [];
    const browser = createContext({ report: (values) => reports.push([...values]) });
    scripts.forEach((name) => runInContext(readFileSync(join(folder, name), 'utf8'), browser));
    expect(scripts).toHaveLength(6);
    expect(reports).toEqual([ids]);
    expect(readdirSync(folder).sort()).toEqual([...scripts, 'index.html']);
});

test('a page without the expected script fails the build', () => {
    expect(() => splitEntry(exportedApp('<body></body>', ''))).toThrow(/no entry script/);
});
