import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, expect, test } from 'vitest';

import { lockFolder } from './folder-lock';
import { chapterText, createApiClient, shelf } from './testing/api-client';
import { startServerProcess } from './testing/server-process';

const databaseUrl = process.env.TEST_DATABASE_URL;
const folder = mkdtempSync(join(tmpdir(), 'sync-server-'));
const running = [];

async function start(settings) {
    const server = await startServerProcess({ READER_DATA_DIR: folder, ...settings });
    running.push(server);
    return server;
}

afterEach(() => Promise.all(running.splice(0).map((server) => server.stop())));
afterAll(() => rmSync(folder, { recursive: true }));

test('names a bad setting', async () => {
    await expect(start({ DATABASE_URL: 'mysql://localhost/x' })).rejects.toThrow('DATABASE_URL: Expected postgres://');
});

test('refuses a PGlite folder that another process has open', async () => {
    const shared = join(folder, 'shared');
    const unlock = await lockFolder(join(shared, 'standalone-server'));
    await expect(start({ READER_DATA_DIR: shared })).rejects.toThrow(`Process ${process.pid} is using`);
    await unlock();
});

test.each([['PGlite', {}], ...(databaseUrl ? [['PostgreSQL', { DATABASE_URL: databaseUrl }]] : [])])(
    'on %s, being killed in mid-push loses nothing acknowledged and leaves no half push',
    async (_, settings) => {
        const doomed = await start(settings);
        const user = await createApiClient(fetch, doomed.address).signIn();
        const acknowledged = [];

        async function pushUntilKilled(writer) {
            for (let turn = 0; turn < 100; turn++) {
                const storyId = `${writer}-${turn}`;
                const texts = Array.from({ length: 20 }, (_, index) => chapterText(`${storyId}-${index}`, storyId));
                if ((await user.push(texts)).status === 200 && acknowledged.push(storyId) === 12) {
                    await doomed.stop('SIGKILL');
                }
            }
        }
        const writers = await Promise.allSettled(['a', 'b', 'c', 'd'].map(pushUntilKilled));
        expect(writers.map(({ status }) => status)).toEqual(Array(4).fill('rejected'));

        const { records } = await createApiClient(fetch, (await start(settings)).address, user.token).pullAll();
        const kept = [...new Set(records.map(({ storyId }) => storyId))];
        expect(acknowledged.length).toBeGreaterThanOrEqual(12);
        expect(kept).toEqual(expect.arrayContaining(acknowledged));
        expect(records).toHaveLength(kept.length * 20);
    },
);

test.runIf(databaseUrl)('with two instances and concurrent writers, no pull misses a record', async () => {
    const servers = await Promise.all([0, 1].map(() => start({ DATABASE_URL: databaseUrl })));
    const { token } = await createApiClient(fetch, servers[0].address).signIn();
    const users = servers.map(({ address }) => createApiClient(fetch, address, token));
    const written = [];
    let isWriting = true;

    async function write(writer) {
        for (let turn = 0; turn < 30; turn++) {
            // Uneven sizes, so that a push that starts later would often be the first to finish.
            const count = (turn + writer) % 5 === 0 ? 60 : 1;
            const shelves = Array.from({ length: count }, (_, index) => shelf(`${writer}-${turn}-${index}`));
            expect(await users[writer % 2].push(shelves)).toMatchObject({ status: 200 });
            written.push(...shelves.map(({ id }) => id));
        }
    }

    async function read(reader) {
        const seen = [];
        for (let turn = reader, since = 0, isLast = false; !isLast; turn++) {
            isLast = !isWriting;
            const pulled = await users[turn % 2].pullAll(since);
            since = pulled.since;
            seen.push(...pulled.records.map(({ id }) => id));
        }
        return seen.sort();
    }

    const writing = Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(write)).finally(() => (isWriting = false));
    const [, ...readers] = await Promise.all([writing, read(0), read(1), read(2)]);
    readers.forEach((seen) => expect(seen).toEqual(written.sort()));
});
