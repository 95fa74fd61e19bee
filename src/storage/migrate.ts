import { inTransaction, type SqlConnection } from './sql-connection';

/** Brings a file up to date. `migrations[n]` takes it from version n to n + 1, whole or not at all. */
export async function migrate(connection: SqlConnection, migrations: readonly string[]): Promise<void> {
    const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version');
    if (!row) {
        throw new Error('The library file did not report its version.');
    }
    if (row.user_version > migrations.length) {
        throw new Error('This library was saved by a newer version of the app. Update the app to open it.');
    }
    for (let version = row.user_version; version < migrations.length; version++) {
        await inTransaction(connection, () => {
            return connection.exec(`${migrations[version]};\nPRAGMA user_version = ${version + 1}`);
        });
    }
}
