import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { createDatabase, type Database } from '@/storage/database';

import { openNodeSqlite } from '../../cli/node-sqlite';

// expo-sqlite keeps each database in one of a pool of browser files, after a header that holds its name.
const POOL_HEADER_BYTES = 4096;

/** Replaces the page's library with the one that `fill` writes. The app is left closed: `page.goto` opens it. */
export async function seedLibrary(page: Page, fill: (db: Database) => Promise<unknown>): Promise<void> {
    const folder = mkdtempSync(join(tmpdir(), 'reader-seed-'));
    const file = join(folder, 'library.db');
    const connection = openNodeSqlite(file);
    await connection.exec('PRAGMA synchronous = OFF');
    await fill(createDatabase(async () => connection));
    connection.close();

    await page.goto('/');
    await page.getByText('No stories yet').waitFor();
    await page.route('/seed', (route) => route.fulfill({ contentType: 'text/html', body: '<input type="file">' }));
    await page.goto('/seed');
    await page.locator('input').setInputFiles(file);
    await page.waitForFunction(
        async (headerBytes) => {
            const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
            for await (const handle of (
                pool as unknown as { values(): AsyncIterable<FileSystemFileHandle> }
            ).values()) {
                const header = await (await handle.getFile()).slice(0, headerBytes).arrayBuffer();
                if (new TextDecoder().decode(header).includes('library.db\0')) {
                    const writer = await handle.createWritable();
                    await writer.write(new Blob([header, document.querySelector('input')?.files?.[0] ?? '']));
                    await writer.close();
                    return true;
                }
            }
            throw new Error('The app made no library file to replace.');
        },
        POOL_HEADER_BYTES,
        { timeout: 120_000 },
    );
    rmSync(folder, { recursive: true });
}
