import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { SqlConnection, SqlValue } from '@/storage/sql-connection';

/** Only the async API is used: in browsers the sync one corrupts long results. */
export async function openLibraryFile(): Promise<SqlConnection> {
    const opened = await openDatabaseAsync('library.db');
    if (Platform.OS !== 'web') {
        await opened.execAsync('PRAGMA journal_mode = WAL');
    }
    return {
        exec: (statements) => opened.execAsync(statements),
        run: (sql, params = []) => opened.runAsync(sql, params),
        all: <Row>(sql: string, params: SqlValue[] = []) => opened.getAllAsync<Row>(sql, params),
    };
}
