import type { SecretStore } from '@/services/secret-store';
import { errorMessage } from '@/utils/error-message';

import { parseBackendAddress } from './backend-address';
import type { Credentials } from './credentials';
import type { Grant, Session, SessionDependencies } from './session';
import { hasLibrary, joinAccount, leaveAccount, type LibraryChoice, readPending, readSyncState } from './sync-state';
import { SIGNED_OUT } from './sync-status';

const GRANT_SECRET = 'sync.session';

/** Asked before one account's library is given to another. Null cancels the sign-in. */
export type AskAboutLibrary = (held: { email: string; pendingCount: number }) => Promise<LibraryChoice | null>;

export type SyncClient = ReturnType<typeof createSyncClient>;

/** Signing in and out. Axios and zod load only when there is someone to sync for. */
export function createSyncClient(dependencies: SessionDependencies & { secrets: SecretStore }) {
    const { db, secrets, onStatus, http } = dependencies;
    let session: Session | null = null;
    let starting: Promise<void> | undefined;

    async function backendAt(address: string, token?: string) {
        return (await import('./backend')).connectToBackend({ address, token, http });
    }

    /** The token is already forgotten here, so a server that misses this only keeps it until it expires. */
    function revoke({ address, token }: Grant): void {
        void backendAt(address, token)
            .then((backend) => backend.signOut())
            .catch(() => undefined);
    }

    async function showSignedOut(problem: string | null = null): Promise<void> {
        onStatus({ ...SIGNED_OUT, email: (await readSyncState(db)).email, problem });
    }

    function showFailure(error: unknown): void {
        onStatus({ ...SIGNED_OUT, problem: errorMessage(error) });
    }

    async function open(grant: Grant): Promise<void> {
        const { startSession } = await import('./session');
        session = startSession(grant, dependencies, () => {
            close()
                .then(() => showSignedOut('Your session has ended. Sign in again to keep syncing.'))
                .catch(showFailure);
        });
    }

    async function close(): Promise<void> {
        const closing = session;
        session = null;
        await closing?.stop();
        await secrets.remove(GRANT_SECRET);
    }

    async function resume(): Promise<void> {
        const { accountId, clockOffset } = await readSyncState(db);
        db.setClockOffset(clockOffset);
        // An iPhone's keychain outlives the app, so a token counts only beside its own account's library.
        const grant = JSON.parse((accountId && (await secrets.get(GRANT_SECRET))) ?? 'null') as Grant | null;
        return grant?.accountId === accountId ? open(grant) : showSignedOut();
    }

    /** Takes up the saved session, once. It never rejects. */
    function start(): Promise<void> {
        starting ??= resume().catch(showFailure);
        return starting;
    }

    /** Resolves to whether the library now belongs to the account. */
    async function adoptLibrary(grant: Grant, ask: AskAboutLibrary): Promise<boolean> {
        const { accountId, email } = await readSyncState(db);
        if (accountId === grant.accountId) {
            return true;
        }
        const isAnothers = email !== null && (await hasLibrary(db));
        const choice = isAnothers ? await ask({ email, pendingCount: (await readPending(db)).count }) : 'merge';
        if (choice) {
            await joinAccount(db, grant, choice);
        }
        return choice !== null;
    }

    async function signOut(): Promise<void> {
        await start();
        const grant = session?.grant;
        await close();
        await showSignedOut();
        if (grant) {
            revoke(grant);
        }
    }

    async function signIn(typedAddress: string, credentials: Credentials, ask: AskAboutLibrary): Promise<void> {
        const address = parseBackendAddress(typedAddress);
        const grant = { address, ...(await (await backendAt(address)).signIn(credentials)) };
        await signOut();
        if (!(await adoptLibrary(grant, ask))) {
            return revoke(grant);
        }
        await secrets.set(GRANT_SECRET, JSON.stringify(grant));
        await open(grant);
    }

    /** The library on this device stays, and belongs to no account. */
    async function deleteAccount(password: string): Promise<void> {
        if (!session) {
            throw new Error('Sign in to the account that you want to delete.');
        }
        await (await backendAt(session.grant.address, session.grant.token)).deleteAccount(password);
        await close();
        await leaveAccount(db);
        await showSignedOut();
    }

    /** Pushes and pulls now, with no timer involved. It never rejects: a failure shows in the status. */
    async function flush(): Promise<void> {
        await start();
        await session?.flush();
    }

    return { start, flush, signIn, signOut, deleteAccount };
}
