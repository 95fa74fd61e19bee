import { createHash, randomBytes } from 'node:crypto';

import { and, eq, lt, sql } from 'drizzle-orm';

import type { Credentials } from '@/sync/credentials';
import type { SignInReply } from '@/sync/protocol';

import { countAttempt, forgetAttempts } from './attempts';
import { hashPassword, matchesPassword, type ScryptCost } from './passwords';
import { refusal, sessionEnded } from './refusal';
import { accounts, sessions } from './schema';
import type { Store } from './store';

const DAY_MS = 24 * 60 * 60_000;
const SESSION_IDLE_MS = 180 * DAY_MS;

type Account = typeof accounts.$inferSelect;
export type Session = { tokenHash: string; accountId: string; head: number };

function hashToken(token: string): string {
    return createHash('sha256').update(token).digest('hex');
}

export function createAccounts(store: Store, now: () => number, cost: ScryptCost) {
    // Every poll runs this, so it is built once.
    const findSession = store
        .select({ accountId: accounts.id, head: accounts.head, usedAt: sessions.usedAt })
        .from(sessions)
        .innerJoin(accounts, eq(accounts.id, sessions.accountId))
        .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
        .prepare('');

    async function register({ email, password }: Credentials): Promise<Account | undefined> {
        const passwordHash = await hashPassword(password, cost);
        const added = await store.insert(accounts).values({ email, passwordHash }).onConflictDoNothing().returning();
        return added[0];
    }

    async function verify({ email, password, create }: Credentials): Promise<Account> {
        await countAttempt(store, 'email', email, now());
        const [account] = await store.select().from(accounts).where(eq(accounts.email, email));
        if (!account) {
            // Takes as long as a wrong password does.
            await hashPassword(password, cost);
        }
        if (!account || !(await matchesPassword(password, account.passwordHash))) {
            throw create
                ? refusal(409, 'This email already has an account, with another password.')
                : refusal(401, 'The email or password is wrong.');
        }
        await forgetAttempts(store, 'email', email);
        return account;
    }

    async function signIn(credentials: Credentials, address: string): Promise<SignInReply> {
        await countAttempt(store, 'address', address, now());
        // Creating an account that is there signs in to it, so that a lost reply can be retried.
        const created = credentials.create ? await register(credentials) : undefined;
        const { id: accountId, email } = created ?? (await verify(credentials));
        const token = randomBytes(32).toString('base64url');
        await store
            .delete(sessions)
            .where(and(eq(sessions.accountId, accountId), lt(sessions.usedAt, now() - SESSION_IDLE_MS)));
        await store.insert(sessions).values({ tokenHash: hashToken(token), accountId, usedAt: now() });
        return { token, accountId, email };
    }

    async function authenticate(token: string): Promise<Session> {
        const tokenHash = hashToken(token);
        const [session] = await findSession.execute({ tokenHash });
        if (!session || now() - session.usedAt > SESSION_IDLE_MS) {
            throw sessionEnded();
        }
        if (now() - session.usedAt > DAY_MS) {
            await store.update(sessions).set({ usedAt: now() }).where(eq(sessions.tokenHash, tokenHash));
        }
        return { tokenHash, accountId: session.accountId, head: session.head };
    }

    async function signOut({ tokenHash }: Session): Promise<void> {
        await store.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    }

    /** Its sessions and records go with it. */
    async function remove({ accountId }: Session, password: string): Promise<void> {
        const [account] = await store.select().from(accounts).where(eq(accounts.id, accountId));
        if (!account) {
            throw sessionEnded();
        }
        await countAttempt(store, 'email', account.email, now());
        if (!(await matchesPassword(password, account.passwordHash))) {
            throw refusal(403, 'The password is wrong.');
        }
        await store.delete(accounts).where(eq(accounts.id, accountId));
    }

    return { signIn, authenticate, signOut, remove };
}
