import { useState } from 'react';
import { Text } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { sync } from '@/runtime/sync';
import { useSettingsStore } from '@/stores/settings-store';
import type { SyncStatus } from '@/sync/sync-status';

import { ServerSheet } from './ServerSheet';
import { SignInForm } from './SignInForm';

export function SignedOut({ email, problem }: SyncStatus) {
    const address = useSettingsStore((settings) => settings.backendUrl) ?? sync.builtInAddress;
    const [isChoosingServer, setIsChoosingServer] = useState(false);
    return (
        <>
            <Text className="text-label text-secondary">
                An account keeps your stories, places, shelves and dictionary the same on all your devices. Everything
                also works without one.
            </Text>
            {problem && <Banner title={problem} />}
            {address ? (
                <SignInForm key={email} address={address} lastEmail={email} />
            ) : (
                <Banner title="Choose a sync server" message="This app has none built in. Add its address below." />
            )}
            <Section title="Server" footer="Your API keys are never sent to it.">
                <Row
                    icon="server-outline"
                    label="Sync server"
                    detail={address ?? 'Not set'}
                    onPress={() => setIsChoosingServer(true)}
                />
            </Section>
            {isChoosingServer && <ServerSheet onClose={() => setIsChoosingServer(false)} />}
        </>
    );
}
