import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { MAX_PUSH_BYTES } from '@/sync/protocol';

import { SCRYPT_COST } from './passwords';
import { accounts, records, sessions } from './schema';
import { chapterText, createApiClient, newEmail, PASSWORD, shelf, story, tombstone } from './testing/api-client';
import { createStandIn } from './testing/stand-in';
import { TEST_STORES } from './testing/test-stores';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

describe.each(TEST_STORES)('on $name', ({ open }) => {
    let opened, api, email, time;
    const connect = (options = {}) =>
        createApiClient(createStandIn(opened.store, { now: () => time, ...options }).fetch);
    const signIn = (fields = {}) => api.call('/auth/signin', { email, password: PASSWORD, ...fields });
    const namesIn = async (user) => (await user.pullAll()).records.map(({ kind, id }) => `${kind} ${id}`);

    beforeAll(async () => void (opened = await open()));
    afterAll(() => opened.close());
    beforeEach(() => {
        time = Date.now();
        api = connect();
        email = newEmail();
    });

    test('reports its health', async () => {
        expect(await api.call('/health')).toEqual({ status: 200, ok: true });
    });

    describe('accounts', () => {
        test('are made only on request, and once', async () => {
            expect(await signIn()).toEqual({ status: 401, error: 'The email or password is wrong.' });
            const { accountId } = await signIn({ create: true });
            expect(await signIn({ create: true })).toMatchObject({ status: 200, accountId });
            expect(await signIn({ password: 'wrong horse', create: true })).toMatchObject({ status: 409 });
            expect(await signIn({ email: ` ${email.toUpperCase()} ` })).toMatchObject({
                status: 200,
                accountId,
                email,
            });
            expect(await signIn({ password: 'wrong horse' })).toMatchObject({ status: 401 });
        });

        test('take a password however its accents were composed', async () => {
            await signIn({ password: 'mot de passé'.normalize('NFC'), create: true });
            expect(await signIn({ password: 'mot de passé'.normalize('NFD') })).toMatchObject({ status: 200 });
        });

        test('keep neither the password nor the token', async () => {
            api = connect({ scryptCost: SCRYPT_COST });
            const { token, accountId } = await signIn({ create: true });
            const [account] = await opened.store.select().from(accounts).where(eq(accounts.id, accountId));
            const held = await opened.store.select().from(sessions).where(eq(sessions.accountId, accountId));
            expect(account.passwordHash).toMatch(/^scrypt\$32768\$8\$3\$/);
            expect(held).toHaveLength(1);
            expect(JSON.stringify([account, held])).not.toMatch(new RegExp(`${token}|${PASSWORD}`));
        });

        test('allow ten guesses in 15 minutes, also in parallel and across instances', async () => {
            await signIn({ create: true });
            const guess = () => connect().call('/auth/signin', { email, password: 'wrong horse' });
            const guesses = await Promise.all(Array.from({ length: 14 }, guess));
            expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
            expect(await signIn()).toEqual({ status: 429, error: 'Too many attempts. Try again in 15 min.' });
            time += 15 * MINUTE;
            expect(await signIn()).toMatchObject({ status: 200 });
        });

        test('allow a hundred attempts from one address', async () => {
            for (let attempt = 0; attempt < 100; attempt++) {
                expect(await signIn({ email: newEmail() })).toMatchObject({ status: 401 });
            }
            expect(await signIn({ create: true })).toMatchObject({ status: 429 });
        });

        test('sign out one device at a time', async () => {
            const [phone, tablet] = [await api.signIn(email), await api.signIn(email, false)];
            expect(await phone.call('/auth/signout', {})).toEqual({ status: 204 });
            expect(await phone.call('/sync')).toMatchObject({ status: 401 });
            expect(await tablet.call('/sync')).toMatchObject({ status: 200 });
        });

        test('end a session that has been idle for 180 days', async () => {
            const [used, idle] = [await api.signIn(email), await api.signIn(email, false)];
            time += 100 * DAY;
            await used.call('/sync');
            time += 100 * DAY;
            expect([(await used.call('/sync')).status, (await idle.call('/sync')).status]).toEqual([200, 401]);
        });

        test('are deleted with their records and sessions, given the password', async () => {
            const [phone, tablet] = [await api.signIn(email), await api.signIn(email, false)];
            await phone.push([shelf(email)]);
            expect(await phone.call('/auth/delete', { password: 'wrong horse' })).toMatchObject({ status: 403 });
            expect(await phone.call('/auth/delete', { password: PASSWORD })).toEqual({ status: 204 });
            expect(await tablet.call('/sync')).toMatchObject({ status: 401 });
            expect(await opened.store.$count(records, eq(records.id, email))).toBe(0);
            expect(await signIn()).toMatchObject({ status: 401 });
        });

        test('never see or change one another, even under the same ids', async () => {
            const [first, second] = [await api.signIn(), await api.signIn()];
            const own = [story('s', 5), chapterText('c', 's'), shelf('x', 1, 'Mine')];
            await first.push(own);
            const { since } = await first.pullAll();
            await second.push([story('s', 5), chapterText('c', 's'), shelf('x', 9, 'Theirs')]);
            await second.push([tombstone('s', 2), shelf('x', 3)]);
            await second.push([tombstone('s', 9)]);
            expect(await first.pullAll()).toMatchObject({ records: own, since });
            expect(await namesIn(second)).toEqual(['shelf x', 'storyTombstone s']);
            expect([(await api.call('/sync')).status, (await api.push([])).status]).toEqual([401, 401]);
        });
    });

    describe('records', () => {
        let user;
        beforeEach(async () => void (user = await api.signIn()));

        test('go to the latest updatedAt, and a loser is sent the winner again', async () => {
            const { since } = await user.push([shelf('x', 5, 'New')]);
            expect(await user.push([shelf('x', 4, 'Old')], since)).toMatchObject({ since, more: true });
            expect((await user.pullAll(since)).records).toEqual([shelf('x', 5, 'New')]);
        });

        test('settle a tie the same way in any order', async () => {
            const [a, b] = [shelf('x', 5, 'A'), shelf('x', 5, 'B')];
            for (const pushes of [[[a], [b]], [[b], [a]], [[a, b]], [[b, a]]]) {
                const another = await api.signIn();
                for (const pushed of pushes) {
                    await another.push(pushed);
                }
                expect((await another.pullAll()).records).toEqual([b]);
            }
        });

        test('reach other devices however old the edit, even if the server clock went back', async () => {
            const { since } = await user.push([shelf('recent', time)]);
            time -= DAY;
            await user.push([shelf('old', time - 7 * DAY)]);
            expect((await user.pullAll(since)).records).toMatchObject([{ id: 'old' }]);
        });

        test('are not sent back to a sender that was up to date', async () => {
            const first = await user.push([shelf('a')]);
            const repeat = await user.push([shelf('a')], first.since);
            expect(repeat).toMatchObject({ since: first.since, more: false });
            expect((await user.pullAll(first.since)).records).toEqual([]);
            expect(await user.push([shelf('b')], 0)).toMatchObject({ since: 0, more: true });
        });

        test('of a deleted story are dropped, and stay dropped', async () => {
            await user.push([story('s', 5), chapterText('c', 's'), story('t'), chapterText('d', 't')]);
            await user.push([tombstone('s', 5)]);
            await user.push([story('s', 5), chapterText('c', 's', 'Fetched later.', 9)]);
            expect(await namesIn(user)).toEqual(['story t', 'chapterText d', 'storyTombstone s']);
        });

        test('of a story that is imported again follow its tombstone', async () => {
            await user.push([story('s'), chapterText('old', 's')]);
            await user.push([chapterText('new', 's'), story('s', 6), tombstone('s', 5)]);
            expect(await namesIn(user)).toEqual(['storyTombstone s', 'chapterText new', 'story s']);
        });

        test('are sent again when a deletion loses to a later edit', async () => {
            const { since } = await user.push([story('s', 9), chapterText('c', 's')]);
            await user.push([tombstone('s', 5)], since);
            expect((await user.pullAll(since)).records).toEqual([story('s', 9), chapterText('c', 's')]);
        });

        test('come in pages, by count and by size', async () => {
            await user.push(Array.from({ length: 500 }, (_, index) => shelf(`x${index}`)));
            await user.push(['a', 'b', 'c'].map((id) => chapterText(id, 's', 'w'.repeat(600_000))));
            expect((await user.pullAll()).pages.map((page) => page.records.length)).toEqual([500, 2, 1]);
        });

        test('keep any text as it was, and no field that the protocol lacks', async () => {
            const odd = chapterText(`"{a,b}'\\`, 'NULL', `'); DROP TABLE records; -- \0 \ud800 𠮷 \r\n`);
            await user.push([{ ...odd, apiKey: 'secret' }]);
            await user.push([{ ...odd, text: 'Older.', updatedAt: 0 }]);
            expect((await user.pullAll()).records).toEqual([odd]);
        });

        test('stop at the quota, and deleting a story makes room', async () => {
            const limited = await connect({ quotaBytes: 2 ** 20 }).signIn();
            const long = (storyId, updatedAt = 1) => chapterText(storyId, storyId, 'w'.repeat(700_000), updatedAt);
            await limited.push([long('s')]);
            expect(await limited.push([long('s', 2)])).toMatchObject({ status: 200 });
            expect(await limited.push([shelf('x'), long('t')])).toEqual({
                status: 413,
                error: expect.stringContaining('full (1 MB)'),
            });
            expect(await namesIn(limited)).toEqual(['chapterText s']);
            expect(await limited.push([tombstone('s', 3), long('t')])).toMatchObject({ status: 200 });
        });

        test.each([
            ['/sync?since=yesterday', undefined, 400, 'since'],
            ['/sync?since=-1', undefined, 400, 'since'],
            ['/sync', '{"records":', 400, 'not valid JSON'],
            ['/sync', { records: [shelf('ok'), shelf('x', 1, '')] }, 400, 'records.1.name'],
            ['/sync', { records: [{ kind: 'apiKey', id: 'x', updatedAt: 1 }] }, 400, 'records.0.kind'],
            ['/sync', { records: [shelf('a\0b')] }, 400, 'control characters'],
            ['/sync', { records: [shelf('x', Date.now() + DAY)] }, 400, "ahead of the server's clock"],
            ['/sync', { records: Array(501).fill(shelf('x')) }, 400, 'at most 500 records'],
            ['/auth/signin', { email: 'nobody', password: PASSWORD }, 400, 'email'],
            ['/auth/signin', { email: 'a@example.com', password: 'short', create: true }, 400, 'at least 8'],
            ['/auth/signin', { password: 'w'.repeat(20_000) }, 413, 'at most 16,384 bytes'],
            ['/elsewhere', undefined, 404, 'nothing at this address'],
        ])('refuse bad input to %s (%#), and keep none of it', async (path, body, status, cause) => {
            expect(await user.call(path, body)).toEqual({ status, error: expect.stringContaining(cause) });
            expect(await namesIn(user)).toEqual([]);
        });

        test('refuse a body by its headers', async () => {
            const tooLong = { 'Content-Length': String(MAX_PUSH_BYTES + 1) };
            expect(await user.call('/sync', {}, tooLong)).toMatchObject({ status: 413 });
            expect(await user.call('/sync', {}, { 'Content-Type': 'text/plain' })).toMatchObject({ status: 415 });
        });
    });
});
