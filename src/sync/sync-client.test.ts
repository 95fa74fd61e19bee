import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { getChapter, listChapters } from '@/storage/chapter-storage';
import { deleteStory } from '@/storage/delete-story';
import { listDictionary, saveDictionaryEntry } from '@/storage/dictionary-storage';
import { savePosition } from '@/storage/progress-storage';
import { listShelves, setOnShelf } from '@/storage/shelf-storage';
import { editStory, getStory, listStories } from '@/storage/story-storage';
import { addTestStory } from '@/storage/testing/test-library';

import { openStore } from '../../server/store';
import { createApiClient, newEmail, PASSWORD } from '../../server/testing/api-client';
import { createStandIn } from '../../server/testing/stand-in';
import { readPending } from './sync-state';
import { addShelf, editChapter, fetchChapter, mapSpeakers } from './testing/edits';
import { createTestDevice, snapshot } from './testing/test-device';

const TEXT = 'The lantern swung. '.repeat(50);
const DAY = 86_400_000;

let opened, standIn, email, time, a, b;

const later = (ms = 10_000) => (time += ms);
const newDevice = (skew = () => 0) => createTestDevice(standIn, { deviceTime: () => time + skew() });
const storyIds = async ({ db }) => (await listStories(db)).map(({ id }) => id).sort();
const pushedBy = ({ requests }) => requests.flatMap(({ body }) => (body && JSON.parse(body).records) || []);
const say = ({ db }, phonetic) => saveDictionaryEntry(db, 'e', { term: 'Aelwyn', phonetic, caseSensitive: false });

async function settle(...devices) {
    for (const device of [...devices, ...devices]) {
        await device.sync();
    }
    for (const device of devices.slice(1)) {
        expect(await snapshot(device.db)).toEqual(await snapshot(devices[0].db));
    }
}

beforeAll(async () => void (opened = await openStore({ databaseUrl: process.env.TEST_DATABASE_URL })));
afterAll(() => opened.close());
beforeEach(async () => {
    time = Date.now();
    standIn = createStandIn(opened.store, { now: () => time });
    email = newEmail();
    [a, b] = [newDevice(), newDevice()];
    await addTestStory(a.db, 's', [TEXT, TEXT, null]);
    await a.signIn(email, { create: true });
    await b.signIn(email);
    later();
    a.requests = [];
});

describe('two devices', () => {
    test('share every kind of record, with no timer, and tell the screens', async () => {
        const heard = [];
        ['stories', 'progress', 'shelves', 'dictionary', 'speakers'].forEach((topic) => {
            b.db.subscribe([topic], () => heard.push(topic));
        });
        await savePosition(a.db, 's-0', TEXT.length);
        await addShelf(a.db, 'x', 'Bedtime');
        await setOnShelf(a.db, 's', 'x', true);
        await say(a, 'EL-win');
        await mapSpeakers(a.db, 's-0', 'Mira');
        await settle(a, b);
        expect(await getChapter(b.db, 's-0')).toMatchObject({ text: TEXT, status: 'read', fetchState: 'ready' });
        expect(await getStory(b.db, 's')).toMatchObject({ shelfIds: ['x'], readCount: 1, chapterCount: 3 });
        expect(heard).toEqual(['stories', 'progress', 'shelves', 'dictionary', 'speakers']);
        expect(b.status).toMatchObject({ state: 'synced', email, pendingCount: 0 });
        expect(pushedBy(b)).toEqual([]);
    });

    test('send a position, an index or a check without the text', async () => {
        await savePosition(a.db, 's-0', 40);
        await editChapter(a.db, 's-1', { index: 7 });
        await a.db.write(['stories'], (tx) => tx.run('UPDATE stories SET lastCheckedAt = 5, newChapterCount = 1'));
        await a.sync();
        expect(pushedBy(a).map(({ kind, id }) => `${kind} ${id}`)).toEqual(['chapter s-1', 'chapterProgress s-0']);
    });

    test('keep the text and the place when the same story is imported later, still unfetched', async () => {
        await savePosition(a.db, 's-0', 40);
        await a.sync();
        later();
        const c = newDevice();
        await addTestStory(c.db, 's', [null, 'Fetched again.', null]);
        await c.signIn(email);
        await settle(a, b, c);
        expect(await getChapter(c.db, 's-0')).toMatchObject({ text: TEXT, positionChar: 40, fetchState: 'ready' });
        expect(await getChapter(a.db, 's-1')).toMatchObject({ text: 'Fetched again.', charCount: 14 });
    });

    test('take an edit that was made offline last week, unless there is a later one', async () => {
        await savePosition(a.db, 's-0', 10);
        await savePosition(a.db, 's-1', 10);
        later(7 * DAY);
        await savePosition(b.db, 's-1', 99);
        await settle(b, a);
        expect((await listChapters(b.db, 's')).map(({ positionChar }) => positionChar)).toEqual([10, 99, 0]);
    });

    test('lose no edit that is made while its record is being pushed', async () => {
        await savePosition(a.db, 's-0', 10);
        a.duringPush = () => savePosition(a.db, 's-0', 20);
        await settle(a, b);
        expect(await getChapter(b.db, 's-0')).toMatchObject({ positionChar: 20 });
    });

    test('carry a 20 MB chapter', async () => {
        await fetchChapter(a.db, 's-2', 'w'.repeat(20 * 2 ** 20));
        await a.sync();
        await b.sync();
        const { length } = await b.db.first(
            `SELECT length(text) AS length FROM chapterContents WHERE chapterId = 's-2'`,
        );
        expect(length).toBe(20 * 2 ** 20);
    });

    test('merge shelves of one name, with a story that was shelved offline meanwhile', async () => {
        await addShelf(b.db, 'z', 'fantasy');
        await b.sync();
        await addShelf(a.db, 'y', 'Fantasy');
        await a.sync();
        await setOnShelf(b.db, 's', 'z', true);
        await settle(b, a);
        expect(await listShelves(b.db)).toMatchObject([{ id: 'y', name: 'Fantasy' }]);
        expect(await getStory(a.db, 's')).toMatchObject({ shelfIds: ['y'] });
    });
});

describe('a deleted story', () => {
    test('stays deleted when another device fetches a chapter afterwards', async () => {
        await deleteStory(a.db, 's');
        await a.sync();
        later();
        await fetchChapter(b.db, 's-2', 'New text.');
        await settle(b, a);
        expect(await snapshot(b.db)).toMatchObject({ stories: [], chapters: [], contents: [] });
    });

    test('starts afresh when it is imported again, even before the deletion was pushed', async () => {
        await savePosition(b.db, 's-0', 40);
        await settle(b, a);
        await deleteStory(a.db, 's');
        await addTestStory(a.db, 's', ['Fresh.'], { deleted: false });
        await settle(a, b);
        expect(await listChapters(b.db, 's')).toMatchObject([{ id: 's-0', status: 'unread', charCount: 6 }]);
    });

    test.each(['deletion', 'edit'])('comes back whole for a later edit, with the %s pushed first', async (first) => {
        await deleteStory(a.db, 's');
        later();
        await editStory(b.db, 's', { currentChapterId: 's-1' });
        await (first === 'deletion' ? settle(a, b) : settle(b, a));
        expect(await getStory(a.db, 's')).toMatchObject({ currentChapterId: 's-1', chapterCount: 3 });
        expect(await getChapter(a.db, 's-1')).toMatchObject({ text: TEXT });
    });
});

describe('a wrong clock', () => {
    test.each([365 * DAY, -365 * DAY])('that is off by %i ms neither wins nor loses by it', async (skew) => {
        const c = newDevice(() => skew);
        await say(c, 'first');
        later();
        await say(a, 'second');
        await a.sync();
        await c.signIn(email);
        expect(await listDictionary(c.db)).toMatchObject([{ phonetic: 'second' }]);

        await c.launch();
        expect(c.db.now()).toBe(time);
        await say(a, 'third');
        later();
        await say(c, 'fourth');
        await settle(a, c);
        expect(await listDictionary(a.db)).toMatchObject([{ phonetic: 'fourth' }]);
    });

    test('that was put right again before the push freezes nothing', async () => {
        let skew = 0;
        const c = newDevice(() => skew);
        await c.signIn(email);
        skew = 365 * DAY;
        await say(c, 'from next year');
        skew = 0;
        await settle(c, a);
        expect(await listDictionary(a.db)).toMatchObject([{ phonetic: 'from next year', updatedAt: time }]);
    });
});

describe('a failing backend', () => {
    test.each([
        ['unreachable', 'cannot be reached'],
        ['lostReply', 'cannot be reached'],
        ['captivePortal', 'did not come from a sync server'],
        [429, 'Canned error 429'],
        [500, 'Canned error 500'],
    ])('(%s) leaves the change pending until it works again', async (error, problem) => {
        a.error = error;
        await savePosition(a.db, 's-0', 40);
        await a.sync();
        expect(a.status).toMatchObject({
            state: 'pending',
            pendingCount: 1,
            problem: expect.stringContaining(problem),
        });
        a.error = undefined;
        await settle(a, b);
        expect(a.status).toMatchObject({ state: 'synced', problem: null });
        expect(await getChapter(b.db, 's-0')).toMatchObject({ positionChar: 40 });
    });

    test('that hangs does not hold up signing out', async () => {
        a.error = 'slow';
        const flushing = a.sync();
        await vi.waitFor(() => expect(a.requests).toHaveLength(1));
        await a.client.signOut();
        await flushing;
        expect(a.status).toMatchObject({ state: 'signedOut', problem: null });
    });

    test('that answers 401 signs out of sync only', async () => {
        await savePosition(a.db, 's-0', 40);
        const library = await snapshot(a.db);
        a.error = 401;
        await a.sync();
        await vi.waitFor(() => expect(a.status).toMatchObject({ state: 'signedOut', email }));
        expect(a.status.problem).toContain('Sign in again');
        expect(await a.secrets.get('sync.session')).toBeNull();
        expect(await snapshot(a.db)).toEqual(library);
    });

    test('never sees a record that it would refuse, which holds up no other', async () => {
        await addShelf(a.db, 'bad', '');
        await savePosition(a.db, 's-0', 40);
        await a.sync();
        await b.sync();
        expect(a.status).toMatchObject({ state: 'pending', pendingCount: 1, problem: expect.stringContaining('name') });
        expect(await getChapter(b.db, 's-0')).toMatchObject({ positionChar: 40 });
    });
});

describe('signing in', () => {
    test('is optional: until then nothing is recorded or sent', async () => {
        const c = newDevice();
        await addTestStory(c.db, 't', [TEXT]);
        await c.sync();
        expect([c.requests, (await readPending(c.db)).count, c.status.state]).toEqual([[], 0, 'signedOut']);
    });

    test('merges the libraries, and what was deleted before it deletes nothing', async () => {
        const c = newDevice();
        await addTestStory(c.db, 't', [TEXT]);
        await addTestStory(c.db, 's', [TEXT]);
        await deleteStory(c.db, 's');
        await c.signIn(email);
        await settle(a, c);
        expect(await storyIds(a)).toEqual(['s', 't']);
    });

    test('lasts over a restart, but not into a fresh install that finds the old keychain', async () => {
        await a.launch();
        await a.sync();
        expect(a.status.state).toBe('synced');
        const c = newDevice();
        c.secrets = a.secrets;
        await c.launch();
        expect([c.status.state, c.requests]).toEqual(['signedOut', []]);
    });

    test('again sends what was done while signed out, with a new token', async () => {
        const { token } = JSON.parse(await a.secrets.get('sync.session'));
        await a.client.signOut();
        const oldSession = createApiClient(standIn.fetch, undefined, token);
        await vi.waitFor(async () => expect(await oldSession.call('/sync')).toMatchObject({ status: 401 }));
        await deleteStory(a.db, 's');
        await a.signIn(email);
        await b.sync();
        expect(await storyIds(b)).toEqual([]);
    });

    test('sends a token only to the server that issued it', async () => {
        await a.client.signIn('http://127.0.0.1', { email, password: PASSWORD, create: false }, vi.fn());
        await a.sync();
        const { token } = JSON.parse(await a.secrets.get('sync.session'));
        const sentThere = a.requests.filter(({ url }) => url.startsWith('http://127.0.0.1/'));
        expect(new Set(sentThere.map(({ authorization }) => authorization))).toEqual(
            new Set([null, `Bearer ${token}`]),
        );
    });

    test.each([
        ['merge', ['s', 'theirs'], ['s', 'theirs']],
        ['replace', ['theirs'], ['theirs']],
        [null, ['s'], ['theirs']],
    ])('to another account asks first, and follows the answer %s', async (choice, here, there) => {
        const [other, otherEmail] = [newDevice(), newEmail()];
        await addTestStory(other.db, 'theirs', [TEXT]);
        await other.signIn(otherEmail, { create: true });
        await a.client.signOut();
        await savePosition(a.db, 's-0', 40);
        const ask = vi.fn(async () => choice);
        await a.signIn(otherEmail, { ask });
        await Promise.all([other.sync(), b.sync()]);
        expect(ask.mock.calls).toEqual([[{ email, pendingCount: 1 }]]);
        expect([await storyIds(a), await storyIds(other), await storyIds(b)]).toEqual([here, there, ['s']]);
        expect(a.status.state).toBe(choice ? 'synced' : 'signedOut');
    });

    test('after deleting the account finds the library still here, and asks nothing', async () => {
        await expect(a.client.deleteAccount('wrong horse')).rejects.toThrow('The password is wrong.');
        await a.client.deleteAccount(PASSWORD);
        expect(a.status).toMatchObject({ state: 'signedOut', email: null });
        await a.signIn(email, { create: true });
        const c = newDevice();
        await c.signIn(email);
        expect(await getChapter(c.db, 's-0')).toMatchObject({ text: TEXT });
    });
});
