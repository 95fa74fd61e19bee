import { bigint, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Kind } from '@/sync/protocol';

const wholeNumber = () => bigint({ mode: 'number' }).notNull();

export const accounts = pgTable('accounts', {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    passwordHash: text().notNull(),
    /** The latest `serverTime` given to one of its records. */
    head: wholeNumber().default(0),
    storedBytes: wholeNumber().default(0),
});

export const sessions = pgTable('sessions', {
    tokenHash: text().primaryKey(),
    accountId: uuid().notNull(),
    usedAt: wholeNumber(),
});

export const attempts = pgTable('attempts', {
    key: text().primaryKey(),
    count: integer().notNull(),
    expiresAt: wholeNumber(),
});

export const records = pgTable('records', {
    accountId: uuid().notNull(),
    kind: text().$type<Kind>().notNull(),
    id: text().notNull(),
    /** The story whose tombstone covers this record. */
    storyId: text(),
    updatedAt: wholeNumber(),
    serverTime: wholeNumber(),
    bytes: integer().notNull(),
    /** JSON, kept as text so that a pull sends it on without parsing it. */
    body: text().notNull(),
});

/** In order, each a list of statements. A released migration never changes: add the next instead. */
export const MIGRATIONS = [
    [
        `CREATE TABLE accounts (
            id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
            email text NOT NULL UNIQUE,
            password_hash text NOT NULL,
            head bigint NOT NULL DEFAULT 0,
            stored_bytes bigint NOT NULL DEFAULT 0
        )`,
        `CREATE TABLE sessions (
            token_hash text PRIMARY KEY,
            account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
            used_at bigint NOT NULL
        )`,
        'CREATE INDEX sessions_by_account ON sessions (account_id)',
        'CREATE TABLE attempts (key text PRIMARY KEY, count integer NOT NULL, expires_at bigint NOT NULL)',
        'CREATE INDEX attempts_by_expiry ON attempts (expires_at)',
        `CREATE TABLE records (
            account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
            kind text NOT NULL,
            id text NOT NULL,
            story_id text,
            updated_at bigint NOT NULL,
            server_time bigint NOT NULL,
            bytes integer NOT NULL,
            body text NOT NULL,
            PRIMARY KEY (id, kind, account_id)
        )`,
        'CREATE INDEX records_in_order ON records (account_id, server_time)',
        'CREATE INDEX records_by_story ON records (story_id, account_id)',
    ],
];
