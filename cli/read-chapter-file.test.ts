import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { html, STORY, tags } from '@/import/page/testing/pages';

import { readChapterFile } from './read-chapter-file';

const folder = mkdtempSync(join(tmpdir(), 'chapter-file-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, content) {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
}

test.each([
    ['windows.TXT', Buffer.from(`\ufeff${STORY.join('\r\n')}`, 'utf16le')],
    ['body.html', tags(STORY)],
    ['page.html', html(`<div>${tags(STORY)}</div>`)],
])('reads the same chapter from %s', async (name, content) => {
    expect(await readChapterFile(saved(name, content))).toMatchObject({ text: STORY.join('\n\n'), language: 'en' });
});

test.each([
    ['book.pdf', '%PDF', 'Expected a .txt or .html file'],
    ['blank.txt', '\n', 'holds no story text'],
    ['wall.html', '<html><title>Just a moment...</title><p>Wait.</p>', 'browser check'],
])('refuses %s with its cause', async (name, content, message) => {
    await expect(readChapterFile(saved(name, content))).rejects.toThrow(message);
});
