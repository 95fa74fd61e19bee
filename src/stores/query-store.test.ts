import { expect, it, vi } from 'vitest';

import { createTestDatabase } from '@/storage/testing/test-library';

import { createQueryStore } from './query-store';

const write = (db, topic) => db.write([topic], async () => undefined);

it('reads again after a write to its topics, until the last watcher leaves', async () => {
    const db = createTestDatabase();
    let reads = 0;
    const store = createQueryStore(db, ['shelves'], async () => ++reads);
    const [stopFirst, stopSecond] = [store.watch(), store.watch()];
    await write(db, 'stories');
    expect(store.getState().data).toBe(1);

    stopFirst();
    await write(db, 'shelves');
    await vi.waitFor(() => expect(store.getState().data).toBe(2));

    stopSecond();
    await write(db, 'shelves');
    expect(reads).toBe(2);
});

it('answers a burst of writes during a slow read with one more read', async () => {
    const db = createTestDatabase();
    const answers = [];
    const store = createQueryStore(db, ['shelves'], () => new Promise((resolve) => answers.push(resolve)));
    store.watch();
    await Promise.all([write(db, 'shelves'), write(db, 'shelves'), write(db, 'shelves')]);

    answers[0]('old');
    await vi.waitFor(() => expect(answers).toHaveLength(2));
    answers[1]('new');
    await vi.waitFor(() => expect(store.getState().data).toBe('new'));
    expect(answers).toHaveLength(2);
});

it('reports a failed read as an error, not as no data, and recovers', async () => {
    const read = vi.fn().mockRejectedValueOnce(new Error('disk I/O error')).mockResolvedValue(['Horror']);
    const store = createQueryStore(createTestDatabase(), ['shelves'], read);
    store.watch();
    await vi.waitFor(() => expect(store.getState()).toMatchObject({ data: undefined, error: 'disk I/O error' }));

    await store.getState().reload();
    expect(store.getState()).toMatchObject({ data: ['Horror'], error: null });
});
