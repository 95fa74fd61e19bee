import { router } from 'expo-router';

import { Row } from '@/components/ui/Row';
import { useSyncStore } from '@/runtime/sync';

import { STATE_WORDS } from './status-words';

export function AccountRow() {
    const { state, email, problem } = useSyncStore();
    const { label, icon } = STATE_WORDS[state];
    const isSignedOut = state === 'signedOut';
    return (
        <Row
            icon={icon}
            label={isSignedOut ? 'Sign in to sync' : 'Sync'}
            detail={(isSignedOut ? problem : email) ?? undefined}
            value={label}
            onPress={() => router.push('/account')}
        />
    );
}
