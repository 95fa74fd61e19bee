import { openDatabaseAsync, type SQLiteExecuteAsyncResult } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { SqlConnection, SqlValue } from '@/storage/sql-connection';

/** Only the async API is used: in browsers the sync one corrupts long results. */
export async function openLibraryFile(): Promise<SqlConnection> {
    const opened = await openDatabaseAsync('library.db');
    if (Platform.OS !== 'web') {
        await opened.execAsync('PRAGMA journal_mode = WAL');
    }

    // Not runAsync or getAllAsync: after a failure they report that finalising failed, and lose the cause.
    async function execute<Row, Result>(
        sql: string,
        params: SqlValue[],
        read: (result: SQLiteExecuteAsyncResult<Row>) => Result | Promise<Result>,
    ): Promise<Result> {
        const statement = await opened.prepareAsync(sql);
        try {
            return await read(await statement.executeAsync<Row>(params));
        } finally {
            const finalizing = statement.finalizeAsync().catch(() => undefined);
            // A browser's worker takes its messages in order, and each wait for an answer costs a turn of a busy thread.
            if (Platform.OS !== 'web') {
                await finalizing;
            }
        }
    }

    return {
        exec: (statements) => opened.execAsync(statements),
        run: (sql, params = []) => execute(sql, params, ({ changes }) => ({ changes })),
        all: <Row>(sql: string, params: SqlValue[] = []) =>
            execute<Row, Row[]>(sql, params, (rows) => rows.getAllAsync()),
    };
}
