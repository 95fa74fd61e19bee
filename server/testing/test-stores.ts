import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { openStore } from '../store';

const databaseUrl = process.env.TEST_DATABASE_URL;

/** In a schema of its own, since test files run side by side with different clocks. */
async function openPostgres() {
    const schema = `test_${randomUUID().replaceAll('-', '')}`;
    const client = new Client(databaseUrl);
    await client.connect();
    await client.query(`CREATE SCHEMA ${schema}`);
    await client.end();
    const url = new URL(databaseUrl);
    url.searchParams.set('options', `-c search_path=${schema}`);
    return openStore({ databaseUrl: url.href });
}

/** PGlite always, and a real PostgreSQL where one is given. Tests share them by each making its own accounts. */
export const TEST_STORES = [
    { name: 'PGlite', open: () => openStore({}) },
    ...(databaseUrl ? [{ name: 'PostgreSQL', open: openPostgres }] : []),
];
