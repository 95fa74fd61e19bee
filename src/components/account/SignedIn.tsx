import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useChoices } from '@/hooks/use-choices';
import { useTask } from '@/hooks/use-task';
import { sync } from '@/runtime/sync';
import type { SyncStatus } from '@/sync/sync-status';
import { countOf } from '@/utils/count-of';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { describeProgress, STATE_WORDS } from './status-words';

export function SignedIn(status: SyncStatus) {
    const { state, email, address, pendingCount } = status;
    const [isDeleting, setIsDeleting] = useState(false);
    const syncing = useTask();
    const ask = useChoices();

    function confirmSignOut() {
        const unsent = pendingCount > 0 ? ` ${countOf(pendingCount, 'change')} will sync when you sign in again.` : '';
        ask({
            title: 'Sign out?',
            message: `Your library stays on this device.${unsent}`,
            choices: [{ label: 'Sign out of sync', run: sync.signOut }],
        });
    }

    return (
        <>
            <Section title="Sync">
                <Row {...STATE_WORDS[state]} detail={describeProgress(status)} />
                <Row
                    icon="refresh-outline"
                    label="Sync now"
                    chevron={false}
                    busy={syncing.isBusy}
                    onPress={() => syncing.run(sync.flush)}
                />
            </Section>
            <Section title="Signed in" footer="Sign out to use another server.">
                <Row icon="person-circle-outline" label="Email" detail={email ?? ''} />
                <Row icon="server-outline" label="Sync server" detail={address ?? ''} />
                <Row icon="log-out-outline" label="Sign out" chevron={false} onPress={confirmSignOut} />
            </Section>
            <Section>
                <Row icon="trash-outline" label="Delete account" destructive onPress={() => setIsDeleting(true)} />
            </Section>
            {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
        </>
    );
}
