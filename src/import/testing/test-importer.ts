import { expect, onTestFinished } from 'vitest';

import { getChapter, listChapters } from '@/storage/chapter-storage';
import { createTestDatabase } from '@/storage/testing/test-library';
import { createClock } from '@/utils/clock';

import { createImporter } from '../create-importer';
import { createAxiosTransport } from '../fetch/axios-transport';
import { answer, type FixtureSite, paragraphsOf, range, serveSite } from './fixture-site';

/** A host that no request ever reaches: its pages come from memory. */
export const SITE = 'https://fiction.test';

export const CHALLENGE = {
    status: 403,
    body: '<title>Just a moment...</title><p>Enable JavaScript and cookies to continue</p>',
};

/** An importer whose clock jumps over every sleep. Change `world` to change what it meets. */
export function testImporter(site: FixtureSite, { limit = null, transport = undefined } = {}) {
    const world = {
        site,
        limit,
        time: 1_700_000_000_000,
        isOnline: true,
        areTimersFrozen: false,
        requests: [] as { path: string; at: number }[],
        beforeReply: async (path: string): Promise<unknown> => path,
    };
    const db = createTestDatabase(() => world.time);
    const frozen = createClock(() => 0);
    const clock = {
        now: () => world.time,
        wake() {},
        async sleep(ms, signal) {
            await (world.areTimersFrozen && frozen.sleep(ms * 1000, signal));
            world.time += signal?.aborted ? 0 : ms;
        },
    };
    async function fromMemory({ url, form, headers: sent }) {
        const address = new URL(url);
        world.requests.push({ path: address.pathname + address.search, at: world.time });
        await world.beforeReply(address.pathname);
        const { status, body, headers } = answer(
            world.site,
            address,
            form ? new URLSearchParams(form) : null,
            sent?.Cookie,
        );
        if (headers.location) {
            return fromMemory({ url: new URL(headers.location, url).href, form, headers: sent });
        }
        return {
            url,
            status,
            bytes: Buffer.from(body),
            contentType: headers['content-type'],
            retryAfter: headers['retry-after'] ?? null,
        };
    }
    const launch = () =>
        createImporter({
            db,
            clock,
            transport: transport ?? fromMemory,
            isOnline: async () => world.isOnline,
            chapterLimit: () => world.limit,
            onFailure: (error) => expect.unreachable(String(error)),
        });
    const app = {
        world,
        db,
        importer: launch(),
        /** A new importer on the same library, as after the app was closed. */
        async relaunch() {
            app.importer = launch();
            app.importer.resume();
            await app.importer.whenIdle();
        },
        async importLink(link: string, options?) {
            const before = world.requests.length;
            const preview = await app.importer.previewLink(link.startsWith('/') ? SITE + link : link, options);
            const previewRequests = world.requests.length - before;
            const opened = await preview.confirm();
            await app.importer.whenIdle();
            return { preview, previewRequests, ...opened };
        },
        async check(storyId: string) {
            return app.importer.checkForNewChapters(storyId).finally(app.importer.whenIdle);
        },
        async chapters(storyId: string) {
            return Promise.all((await listChapters(db, storyId)).map(({ id }) => getChapter(db, id)));
        },
        /** Which text each chapter holds, or its fetch state. */
        async marks(storyId: string) {
            const chapters = await app.chapters(storyId);
            expect(chapters.map(({ index }) => index)).toEqual(range(0, chapters.length - 1));
            return chapters.map(({ text, fetchState }) => {
                const mark = /On day (\w+)/.exec(text)?.[1] ?? fetchState;
                return Number(mark) || mark;
            });
        },
        status: (storyId: string) => app.importer.downloads.getState()[storyId],
    };
    return app;
}

/**
 * Imports `path` from a site served on loopback, and expects chapters 1 to `count`, each once with just its text,
 * after a preview of at most four requests. Returns the preview and the mark of the chapter that listening starts at.
 */
export async function expectWholeStory(site: FixtureSite, path: string, count: number, options?) {
    const server = await serveSite(site);
    onTestFinished(server.close);
    const app = testImporter(site, { transport: createAxiosTransport() });
    const preview = await app.importer.previewLink(server.origin + path, options);
    expect(server.requests.length, server.requests.join(' ')).toBeLessThanOrEqual(4);
    const { storyId, chapterId } = await preview.confirm();
    await app.importer.whenIdle();

    const chapters = await app.chapters(storyId);
    expect(chapters.map(({ text }) => text)).toEqual(range(1, count).map((mark) => paragraphsOf(mark).join('\n\n')));
    expect(app.status(storyId)).toMatchObject({ activity: 'idle', isTotalFinal: true, problem: null });
    expect(await app.check(storyId)).toBe(0);
    return {
        ...preview,
        chapters,
        startsAt: chapters.findIndex(({ id }) => id === chapterId) + 1,
        requests: server.requests,
    };
}
