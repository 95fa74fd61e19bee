import { router } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native';

import { SpeedStepper } from '@/components/player/SpeedStepper';
import { Row, RowFrame } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { useSystemVoices } from '@/components/voices/use-system-voices';
import { voiceName } from '@/components/voices/voice-options';
import { VoiceSheet } from '@/components/voices/VoiceSheet';
import { changeSettings, useSettingsStore } from '@/stores/settings-store';

const EXPRESSION_LEVELS = [
    { value: 'off', label: 'Off' },
    { value: 'subtle', label: 'Subtle' },
    { value: 'full', label: 'Full' },
] as const;

export function ListeningSection() {
    const { defaultVoiceId, speed, expression } = useSettingsStore();
    const installed = useSystemVoices('en') ?? [];
    const [isPicking, setIsPicking] = useState(false);

    return (
        <Section title="Listening">
            <Row
                icon="mic-outline"
                label="Default voice"
                value={voiceName(defaultVoiceId, installed)}
                onPress={() => setIsPicking(true)}
            />
            <Row icon="speedometer-outline" label="Speed">
                <SpeedStepper speed={speed} />
            </Row>
            <Row
                icon="text-outline"
                label="Dictionary"
                detail="Teach the voices how to say a name"
                onPress={() => router.push('/dictionary')}
            />
            <RowFrame>
                <Text className="text-label text-fg">Expression</Text>
                <Segments
                    label="Expression"
                    options={EXPRESSION_LEVELS}
                    value={expression}
                    onChange={(level) => changeSettings({ expression: level })}
                />
                <Text className="text-detail text-muted">
                    Emphasis and pacing in action scenes and intense dialogue.
                </Text>
            </RowFrame>
            {isPicking && (
                <VoiceSheet
                    title="Default voice"
                    language="en"
                    chosenId={defaultVoiceId}
                    onChoose={(voiceId) => changeSettings({ defaultVoiceId: voiceId })}
                    onClose={() => setIsPicking(false)}
                />
            )}
        </Section>
    );
}
