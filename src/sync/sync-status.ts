export type SyncStatus = {
    state: 'signedOut' | 'pending' | 'synced';
    /** Signed out, it is the account that this library last synced with. */
    email: string | null;
    /** The server that it is signed in to. */
    address: string | null;
    /** Changes that the server has yet to acknowledge. */
    pendingCount: number;
    /** Why it is pending or signed out, in words for the listener. */
    problem: string | null;
};

export const SIGNED_OUT: SyncStatus = {
    state: 'signedOut',
    email: null,
    address: null,
    pendingCount: 0,
    problem: null,
};
