import { deleteStory } from '@/storage/delete-story';
import { deleteDictionaryEntry, saveDictionaryEntry } from '@/storage/dictionary-storage';
import { savePosition } from '@/storage/progress-storage';
import { editRow } from '@/storage/rows';
import { editStory } from '@/storage/story-storage';
import { addTestStory, createTestDatabase } from '@/storage/testing/test-library';

import { createApiClient } from '../../../server/testing/api-client';
import { createStandIn, STAND_IN_ADDRESS } from '../../../server/testing/stand-in';
import { BackendError, connectToBackend } from '../backend';
import { createExchange } from '../exchange';
import { joinAccount } from '../sync-state';
import { addShelf, editChapter, fetchChapter, mapSpeakers } from './edits';
import { httpThrough } from './test-device';

const HOUR = 3_600_000;
const SKEWS = [0, 0, 3 * HOUR, -3 * HOUR, 9000 * HOUR, -9000 * HOUR];
const STEPS = 90;
/** Never deleted, so what happens to its chapters can be predicted exactly. */
export const LASTING_STORY = 'lasting';

/**
 * Three devices edit one account at random, through the real client and server, and then settle. `numbers` is the
 * only source of chance. With `clocksJump`, clocks also change between syncs, so the true order of edits is unknowable.
 */
export async function simulate(store, numbers: Iterator<number>, clocksJump: boolean) {
    const below = (limit: number) => numbers.next().value % limit;
    const pick = (choices) => choices[below(choices.length)];
    let time = Date.UTC(2030, 0);
    let serial = 0;
    let isStormy = true;
    const standIn = createStandIn(store, { now: () => time });
    const user = await createApiClient(standIn.fetch).signIn();
    /** Each record that the server answered 200 to, in order. */
    const acknowledged = [];
    /** The last edit of each thing, in true time. */
    const truth = { isLive: new Map(), positions: new Map(), phonetics: new Map() };

    async function anyRow({ db }, table: string, condition = 'NOT deleted') {
        const rows = await db.all(`SELECT * FROM ${table} WHERE ${condition} ORDER BY id`);
        return rows.length > 0 ? pick(rows) : null;
    }

    const withRow = (table: string, edit, condition?: string) => async (device) => {
        const row = await anyRow(device, table, condition);
        return row && edit(device.db, row, device);
    };

    async function importStory({ db }) {
        const id = pick([LASTING_STORY, 'one', 'two']);
        if (!(await db.first('SELECT 1 FROM stories WHERE id = ? AND NOT deleted', [id]))) {
            // Chapters can arrive ahead of their story, and an import leaves those as they are.
            const hasChapters = await db.first('SELECT 1 FROM chapters WHERE storyId = ?', [id]);
            const texts = hasChapters ? [] : [`${id} ${serial} `.repeat(300), null, null].slice(0, 2 + below(2));
            await addTestStory(db, id, texts, { deleted: false });
            truth.isLive.set(id, true);
        }
    }

    const EDITS = [
        importStory,
        importStory,
        withRow(
            'stories',
            (db, { id }) => deleteStory(db, id).then(() => truth.isLive.set(id, false)),
            `NOT deleted AND id != '${LASTING_STORY}'`,
        ),
        withRow('stories', async (db, { id }, device) => {
            const shelf = await anyRow(device, 'shelves');
            await editStory(db, id, { title: `Title ${serial}`, shelfIds: shelf ? [shelf.id] : [] });
            truth.isLive.set(id, true);
        }),
        withRow(
            'chapters',
            (db, { id }) => savePosition(db, id, serial).then(() => truth.positions.set(id, serial)),
            'NOT deleted AND charCount > 0',
        ),
        withRow('chapters', (db, { id }) => fetchChapter(db, id, `Text ${serial} `.repeat(300))),
        withRow('chapters', (db, { id }) => editChapter(db, id, { index: below(9), deleted: below(8) === 0 })),
        withRow('chapters', (db, { id }) => mapSpeakers(db, id, `Speaker ${serial}`)),
        ({ db }) => addShelf(db, `shelf-${below(1000)}-${serial}`, pick(['Fantasy', 'fantasy', 'Later'])),
        withRow('shelves', (db, { id }) => {
            const fields = pick([{ deleted: true }, { name: pick(['Fantasy', 'Later', 'Done']) }, { order: serial }]);
            return db.write(['shelves'], (tx) => editRow(tx, 'shelves', id, fields));
        }),
        async ({ db }) => {
            const id = pick(['a', 'b', 'c']);
            await saveDictionaryEntry(db, id, { term: id, phonetic: `say ${serial}`, caseSensitive: false });
            truth.phonetics.set(id, `say ${serial}`);
        },
        withRow('dictionaryEntries', (db, { id }) =>
            deleteDictionaryEntry(db, id).then(() => truth.phonetics.delete(id)),
        ),
    ];

    async function edit(device) {
        serial++;
        // Now and then two edits share an instant, where no exact outcome is predicted anyway.
        time += clocksJump && below(4) === 0 ? 0 : 5000 + below(30_000);
        await pick(EDITS)(device);
    }

    /** While a request is on its way, listeners go on editing and other devices sync. */
    async function meanwhile() {
        if (isStormy && below(4) === 0) {
            await pick([edit, sync])(pick(devices));
        }
    }

    async function send(device, request: Request) {
        const body = await request.clone().text();
        // A slow answer leaves the first reading of the clock vague, which only the looser checks allow.
        const delay = clocksJump || device.hasSynced ? meanwhile : () => undefined;
        await delay();
        const mishap = isStormy ? pick(['lostReply', 'lostReply', 503, ...Array(12)]) : undefined;
        const response = await standIn.fetch(request, device.isOffline ? 'unreachable' : mishap);
        if (response.ok && body) {
            acknowledged.push(...JSON.parse(body).records);
        }
        await delay();
        return response;
    }

    function launch(device) {
        const http = httpThrough((request) => send(device, request));
        const backend = connectToBackend({ address: STAND_IN_ADDRESS, token: user.token, http });
        device.exchange = createExchange(device.db, backend, () => undefined);
    }

    async function sync(device) {
        if (device.isSyncing) {
            return;
        }
        device.isSyncing = true;
        try {
            await device.exchange();
            device.hasSynced = true;
        } catch (error) {
            if (!isStormy || !(error instanceof BackendError)) {
                throw error;
            }
        } finally {
            device.isSyncing = false;
        }
    }

    const devices = [0, 1, 2].map(() => {
        const device = {
            skew: pick(SKEWS),
            isOffline: below(2) === 0,
            db: createTestDatabase(() => time + device.skew),
        };
        launch(device);
        return device;
    });
    for (const { db } of devices) {
        await joinAccount(db, { accountId: 'simulated', email: 'simulated@example.com' }, 'merge');
    }

    const EVENTS = [
        ...Array(9).fill(edit),
        ...Array(5).fill(sync),
        (device) => (device.isOffline = !device.isOffline),
        (device) => pick([launch, standIn.restart])(device),
        ...(clocksJump ? [(device) => (device.skew = pick(SKEWS))] : []),
    ];
    for (let step = 0; step < STEPS; step++) {
        await pick(EVENTS)(pick(devices));
    }

    isStormy = false;
    devices.forEach((device) => (device.isOffline = false));
    for (let round = 0; round < 4; round++) {
        for (const device of devices) {
            await sync(device);
        }
    }
    return { libraries: devices.map(({ db }) => db), held: (await user.pullAll()).records, acknowledged, truth };
}
