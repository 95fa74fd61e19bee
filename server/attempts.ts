import { eq, lte, sql } from 'drizzle-orm';

import { hashText } from '@/utils/hash';

import { refusal } from './refusal';
import { attempts } from './schema';
import type { Store } from './store';

const WINDOW_MS = 15 * 60_000;
const LIMITS = { email: 10, address: 100 };

type Scope = keyof typeof LIMITS;

/** Counted in the database and before the password is checked, so neither more instances nor parallel guesses help. */
export async function countAttempt(store: Store, scope: Scope, who: string, now: number): Promise<void> {
    await store.delete(attempts).where(lte(attempts.expiresAt, now));
    const [counted] = await store
        .insert(attempts)
        .values({ key: hashText(scope, who), count: 1, expiresAt: now + WINDOW_MS })
        .onConflictDoUpdate({ target: attempts.key, set: { count: sql`${attempts.count} + 1` } })
        .returning();
    if (counted && counted.count > LIMITS[scope]) {
        const seconds = Math.ceil((counted.expiresAt - now) / 1000);
        throw refusal(429, `Too many attempts. Try again in ${Math.ceil(seconds / 60)} min.`, {
            'Retry-After': String(seconds),
        });
    }
}

export async function forgetAttempts(store: Store, scope: Scope, who: string): Promise<void> {
    await store.delete(attempts).where(eq(attempts.key, hashText(scope, who)));
}
