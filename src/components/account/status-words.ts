import type { SyncStatus } from '@/sync/sync-status';
import { countOf } from '@/utils/count-of';

export const STATE_WORDS = {
    signedOut: { label: 'Signed out', icon: 'person-circle-outline' },
    pending: { label: 'Pending', icon: 'sync-outline' },
    synced: { label: 'Synced', icon: 'cloud-done-outline' },
} as const;

export function describeProgress({ state, pendingCount, problem }: SyncStatus): string {
    if (state === 'synced') {
        return 'Your library is up to date.';
    }
    const waiting = pendingCount > 0 ? `${countOf(pendingCount, 'change')} to send.` : null;
    if (problem) {
        return [problem, waiting, 'Everything is safe on this device.'].filter(Boolean).join(' ');
    }
    return waiting ?? 'Getting the latest from your other devices.';
}
