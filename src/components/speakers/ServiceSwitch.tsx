import { router } from 'expo-router';

import { useSavedKeys } from '@/components/keys/use-saved-keys';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useChoices } from '@/hooks/use-choices';
import type { Story } from '@/models/story';
import { database } from '@/runtime/database';
import { PROVIDER_NAMES } from '@/services/providers/provider-names';
import { editStory } from '@/storage/story-storage';
import { showFailure } from '@/stores/notice-store';
import { changeSettings, useSettingsStore } from '@/stores/settings-store';

const SERVICES = {
    speakerDetection: {
        label: 'Speaker detection',
        detail: 'Gives each character a voice',
        icon: 'people-outline',
        keyUse: 'languageModel',
        keyName: 'a language-model key',
        consent: 'speakerDetectionConsent',
        note: (provider?: string) =>
            `Each chapter you listen to, and the one after it, is sent to your language-model provider${provider ? ` (${provider})` : ''} with your key.`,
    },
    premiumVoice: {
        label: 'Premium voice',
        detail: 'Streams from ElevenLabs',
        icon: 'cloud-outline',
        keyUse: 'premiumVoice',
        keyName: 'an ElevenLabs key',
        consent: 'premiumVoiceConsent',
        note: () => 'Each sentence is sent to ElevenLabs with your key, just before you hear it.',
    },
} as const;

type Props = {
    story: Story;
    service: keyof typeof SERVICES;
    /** It is on, allowed here, and has its key. */
    onReady?(): Promise<void>;
};

/** The switch belongs to the story and syncs. Consent and the key belong to this device, so it shows what is lacking. */
export function ServiceSwitch({ story, service, onReady }: Props) {
    const { label, detail, icon, keyUse, keyName, consent, note } = SERVICES[service];
    const ask = useChoices();
    const saved = useSavedKeys()[keyUse];
    const hasConsent = useSettingsStore((settings) => settings[consent]);
    const isOn = story[service];

    async function turn(on: boolean) {
        await editStory(database, story.id, { [service]: on });
        if (on && saved) {
            await onReady?.();
        }
    }

    function allow() {
        changeSettings({ [consent]: true });
        return turn(true);
    }

    const askConsent = () =>
        ask({
            title: 'Text leaves the device',
            message: `${note(saved ? PROVIDER_NAMES[saved.provider] : undefined)} They bill you for it, and their privacy terms apply. This covers every story that has ${label.toLowerCase()} on.`,
            choices: [{ label: 'Allow', run: allow }],
        });

    return (
        <>
            <SwitchRow
                icon={icon}
                label={label}
                detail={detail}
                value={isOn}
                onChange={(on) => (on && !hasConsent ? askConsent() : turn(on).catch(showFailure))}
            />
            {isOn && !hasConsent && (
                <Row
                    icon="alert-circle-outline"
                    label="Allow on this device"
                    detail={`${label} sends nothing from here until you do`}
                    onPress={askConsent}
                />
            )}
            {isOn && saved === null && (
                <Row
                    icon="key-outline"
                    label={`Add ${keyName}`}
                    detail="This device has none saved"
                    onPress={() => router.push('/api-keys')}
                />
            )}
        </>
    );
}
