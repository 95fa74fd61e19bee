import sqlite from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/storage/sql-connection';

/** A real SQLite for Node, in memory unless given a file: the command line, the benchmarks and the tests use it. */
export function openNodeSqlite(file?: string): SqlConnection & { close(): void } {
    const opened = new sqlite.Database(file);
    return {
        exec: async (statements) => opened.exec(statements),
        run: async (sql, params) => opened.run(sql, params),
        all: async <Row>(sql: string, params?: Parameters<SqlConnection['all']>[1]) => opened.all(sql, params) as Row[],
        close: () => opened.close(),
    };
}
