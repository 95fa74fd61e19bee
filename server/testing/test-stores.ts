import { openStore } from '../store';

const databaseUrl = process.env.TEST_DATABASE_URL;

/** PGlite always, and a real PostgreSQL where one is given. Tests share them by each making its own accounts. */
export const TEST_STORES = [
    { name: 'PGlite', open: () => openStore({}) },
    ...(databaseUrl ? [{ name: 'PostgreSQL', open: () => openStore({ databaseUrl }) }] : []),
];
