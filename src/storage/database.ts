import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { inTransaction, type SqlConnection, type SqlValue } from './sql-connection';

/** What a write touched, so that whatever mirrors it can reload. */
export type Topic = 'stories' | 'chapters' | 'progress' | 'shelves' | 'dictionary' | 'speakers' | 'imports' | 'cache';

export type Reader = {
    all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
    first<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
    /** The time to stamp edits with: this device's, corrected by the sync server's. */
    now(): number;
};

export type Transaction = Reader & Pick<SqlConnection, 'run'>;

export type Database = Reader & {
    /** Resolves once the file is open and migrated. Queries wait for that by themselves. */
    ready(): Promise<void>;
    /** Runs `work` whole or not at all, after every earlier write. Calling `write` from inside `work` never returns. */
    write<Result>(topics: Topic[], work: (tx: Transaction) => Promise<Result>): Promise<Result>;
    /** Calls `listener` after each committed write to one of `topics`. Returns the way to stop. */
    subscribe(topics: Topic[], listener: () => void): () => void;
    setClockOffset(ms: number): void;
};

export function createDatabase(open: () => Promise<SqlConnection>, deviceTime = () => Date.now()): Database {
    const subscriptions = new Set<{ topics: Topic[]; listener(): void }>();
    let opening: Promise<SqlConnection> | undefined;
    let lastWrite: Promise<unknown> = Promise.resolve();
    let clockOffset = 0;

    function connection(): Promise<SqlConnection> {
        opening ??= open().then(async (opened) => {
            await migrate(opened, MIGRATIONS);
            return opened;
        });
        return opening;
    }

    const reader: Reader = {
        all: async <Row>(sql: string, params: SqlValue[] = []) => (await connection()).all<Row>(sql, params),
        first: async <Row>(sql: string, params?: SqlValue[]) => (await reader.all<Row>(sql, params))[0] ?? null,
        now: () => Math.round(deviceTime() + clockOffset),
    };

    async function write<Result>(topics: Topic[], work: (tx: Transaction) => Promise<Result>): Promise<Result> {
        // One queue, because SQLite in the browser has no exclusive transactions.
        const writing = lastWrite.then(connection).then((opened) => {
            return inTransaction(opened, () => work({ ...reader, run: opened.run }));
        });
        lastWrite = writing.catch(() => undefined);
        const result = await writing;
        for (const subscription of [...subscriptions]) {
            if (subscription.topics.some((topic) => topics.includes(topic))) {
                subscription.listener();
            }
        }
        return result;
    }

    return {
        ...reader,
        write,
        async ready() {
            await connection();
        },
        subscribe(topics, listener) {
            const subscription = { topics, listener };
            subscriptions.add(subscription);
            return () => void subscriptions.delete(subscription);
        },
        setClockOffset(ms) {
            clockOffset = ms;
        },
    };
}
