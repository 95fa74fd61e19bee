import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { Story } from '@/models/story';
import { database } from '@/runtime/database';
import { editStory } from '@/storage/story-storage';
import { showFailure } from '@/stores/notice-store';
import { useSettingsStore } from '@/stores/settings-store';
import { isEnglish } from '@/utils/language';
import { isNeuralVoice } from '@/voices/neural/voice-catalog';
import { BEST_SYSTEM_VOICE } from '@/voices/system/system-voices';

import { LanguageRow } from './LanguageRow';
import { useSystemVoices } from './use-system-voices';
import { voiceName } from './voice-options';
import { VoiceSheet } from './VoiceSheet';

export function StoryVoiceSection({ story }: { story: Story }) {
    const defaultVoiceId = useSettingsStore((settings) => settings.defaultVoiceId);
    const installed = useSystemVoices(story.language) ?? [];
    const [isPicking, setIsPicking] = useState(false);

    const wantedId = story.voiceId ?? defaultVoiceId;
    const fallsBack = (voiceId: string) => isNeuralVoice(voiceId) && !isEnglish(story.language);
    const heardName = (voiceId: string) => voiceName(fallsBack(voiceId) ? BEST_SYSTEM_VOICE : voiceId, installed);
    const choose = (voiceId: string | null) => editStory(database, story.id, { voiceId }).catch(showFailure);

    return (
        <Section
            title="Narration"
            footer={
                fallsBack(wantedId)
                    ? 'The neural voices read English only, so the system voice reads this story.'
                    : undefined
            }
        >
            <Row icon="mic-outline" label="Voice" value={heardName(wantedId)} onPress={() => setIsPicking(true)} />
            <LanguageRow story={story} />
            {isPicking && (
                <VoiceSheet
                    title="Voice"
                    language={story.language}
                    ownWords={story.title}
                    chosenId={story.voiceId}
                    fallback={{ name: heardName(defaultVoiceId), onChoose: () => choose(null) }}
                    onChoose={choose}
                    onClose={() => setIsPicking(false)}
                />
            )}
        </Section>
    );
}
