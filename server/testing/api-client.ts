import { randomUUID } from 'node:crypto';

import { STAND_IN_ADDRESS } from './stand-in';

export const PASSWORD = 'correct horse';

export const newEmail = () => `${randomUUID()}@example.com`;

/** Plain HTTP calls to the API, through any `fetch` that takes a Request. */
export function createApiClient(send, address = STAND_IN_ADDRESS, token = '') {
    async function call(path: string, body?: unknown, headers = {}) {
        const response = await send(
            new Request(address + path, {
                method: body === undefined ? 'GET' : 'POST',
                headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}`, ...headers },
                body: typeof body === 'object' ? JSON.stringify(body) : (body as string),
            }),
        );
        return { status: response.status, ...(response.status === 204 ? {} : await response.json()) };
    }

    async function signIn(email = newEmail(), create = true) {
        const reply = await call('/auth/signin', { email, password: PASSWORD, create });
        return createApiClient(send, address, reply.token);
    }

    async function pullAll(since = 0) {
        const pages = [await call(`/sync?since=${since}`)];
        while (pages.at(-1).more) {
            pages.push(await call(`/sync?since=${pages.at(-1).since}`));
        }
        return { pages, since: pages.at(-1).since, records: pages.flatMap((page) => page.records) };
    }

    const push = (records: unknown[], since = 0) => call('/sync', { since, records });

    return { token, call, signIn, push, pullAll };
}

export function shelf(id: string, updatedAt = 1, name = 'Shelf') {
    return { kind: 'shelf', id, name, order: 0, deleted: false, updatedAt };
}

export function story(id: string, updatedAt = 1) {
    return {
        ...{ kind: 'story', id, title: 'Story', author: null, sourceUrl: null, sourceType: 'paste', language: 'en' },
        ...{ voiceId: null, autoImport: false, shelfIds: [], speakerDetection: false, premiumVoice: false },
        ...{ currentChapterId: null, listenedAt: null, createdAt: 1, updatedAt },
    };
}

export function chapterText(id: string, storyId: string, text = 'Words.', updatedAt = 1) {
    const counts = { wordCount: 1, charCount: text.length };
    return { kind: 'chapterText', id, storyId, text, marks: [], supportLinks: [], ...counts, updatedAt };
}

export function tombstone(id: string, updatedAt: number) {
    return { kind: 'storyTombstone', id, updatedAt };
}
