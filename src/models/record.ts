import { z } from 'zod';

export const idSchema = z.string().min(1).max(200);

/** Milliseconds since 1970. */
export const timestampSchema = z.int().nonnegative();

/** What every synced record carries: the latest `updatedAt` wins, and a delete is a tombstone. */
export const syncedFields = { updatedAt: timestampSchema, deleted: z.boolean() };
