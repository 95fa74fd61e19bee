export type SqlValue = string | number | null | Uint8Array;

/** The little that the app asks of SQLite: expo-sqlite on phones and in browsers, node-sqlite3-wasm in Node. */
export type SqlConnection = {
    exec: (statements: string) => Promise<void>;
    run: (sql: string, params?: SqlValue[]) => Promise<{ changes: number }>;
    all: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
};

export async function inTransaction<Result>(connection: SqlConnection, work: () => Promise<Result>): Promise<Result> {
    await connection.exec('BEGIN');
    try {
        const result = await work();
        await connection.exec('COMMIT');
        return result;
    } catch (error) {
        // On a full disk SQLite has already rolled back, and that second error would hide the cause.
        await connection.exec('ROLLBACK').catch(() => undefined);
        throw error;
    }
}
