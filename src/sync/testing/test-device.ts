import { createMemorySecretStore } from '@/services/secret-store';
import { createTestDatabase } from '@/storage/testing/test-library';
import { createClock } from '@/utils/clock';

import { PASSWORD } from '../../../server/testing/api-client';
import { type CannedError, STAND_IN_ADDRESS, type StandIn } from '../../../server/testing/stand-in';
import { createSyncClient } from '../sync-client';
import { SIGNED_OUT } from '../sync-status';

/** Axios options that hand each request to `send`. */
export function httpThrough(send: (request: Request) => Promise<Response>) {
    return { adapter: 'fetch', env: { fetch: send } };
}

/** As on a locked phone: no timer ever fires. */
const frozenClock = {
    ...createClock(),
    sleep: (_ms, signal) => new Promise<void>((resolve) => signal.addEventListener('abort', () => resolve())),
};

/** A library and its sync client, on the stand-in. */
export function createTestDevice(standIn: StandIn, { deviceTime = () => Date.now() } = {}) {
    const device = {
        db: createTestDatabase(deviceTime),
        secrets: createMemorySecretStore(),
        status: SIGNED_OUT,
        error: undefined as CannedError | undefined,
        requests: [] as { method: string; url: string; authorization: string | null; body: string }[],
        /** Runs once, while the next push is on its way. */
        duringPush: undefined as (() => Promise<unknown>) | undefined,
        client: undefined as ReturnType<typeof createSyncClient>,
        launch,
        signIn,
        sync: () => device.client.flush(),
    };

    async function send(request: Request) {
        const { method, url, headers } = request;
        const body = await request.clone().text();
        device.requests.push({ method, url, authorization: headers.get('Authorization'), body });
        if (method === 'POST' && device.duringPush) {
            const work = device.duringPush;
            device.duringPush = undefined;
            await work();
        }
        return standIn.fetch(request, device.error);
    }

    function launch() {
        device.db.setClockOffset(0);
        device.client = createSyncClient({
            db: device.db,
            secrets: device.secrets,
            clock: frozenClock,
            isInForeground: () => false,
            onStatus: (status) => (device.status = status),
            http: httpThrough(send),
        });
        return device.client.start();
    }

    async function signIn(email: string, { create = false, ask = () => Promise.reject(new Error('Asked.')) } = {}) {
        await device.client.signIn(STAND_IN_ADDRESS, { email, password: PASSWORD, create }, ask);
        await device.sync();
    }

    void launch();
    return device;
}

/** All that a listener could see of the synced library, read without the sync code's own queries. */
export async function snapshot(db) {
    const stories = await db.all('SELECT * FROM stories WHERE NOT deleted ORDER BY id');
    return {
        stories: stories.map(({ lastCheckedAt, newChapterCount, failedCheckCount, ...synced }) => synced),
        chapters: await db.all(
            `SELECT id, storyId, "index", title, fetchState = 'ready' AS isReady, wordCount, charCount, status,
                positionChar, updatedAt, deleted FROM chapters ORDER BY id`,
        ),
        contents: await db.all('SELECT * FROM chapterContents ORDER BY chapterId'),
        speakerMaps: await db.all('SELECT * FROM speakerMaps ORDER BY chapterId'),
        shelves: await db.all('SELECT * FROM shelves ORDER BY id'),
        dictionary: await db.all('SELECT * FROM dictionaryEntries ORDER BY id'),
    };
}
