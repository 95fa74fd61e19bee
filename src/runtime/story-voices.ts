import type { Story } from '@/models/story';
import { useSettingsStore } from '@/stores/settings-store';
import { isEnglish } from '@/utils/language';
import { isNeuralVoice } from '@/voices/neural/voice-catalog';
import type { RenderedVoice, VoiceOption } from '@/voices/voice';

import { premiumOptionFor, withCharacters } from './character-voices';
import { neuralVoice } from './neural-voice';

const cachedOrLive: RenderedVoice = {
    async *render(request, signal) {
        const voice = useSettingsStore.getState().isPro ? (await import('./audio-cache')).cachedVoice : neuralVoice;
        yield* voice.render(request, signal);
    },
};

export const neuralOption: VoiceOption = {
    name: 'neural',
    voice: cachedOrLive,
    maxLeadSeconds: 90,
    usesProcessor: true,
};

/** Null where a system voice reads the story. */
export function neuralVoiceIdOf(story: Story): string | null {
    const voiceId = story.voiceId ?? useSettingsStore.getState().defaultVoiceId;
    return isNeuralVoice(voiceId) && isEnglish(story.language) ? voiceId : null;
}

/** The voices that the player tries for a story, in order. The system voice comes after them. */
export function renderedVoicesFor(story: Story): VoiceOption[] {
    const neural = neuralVoiceIdOf(story) ? { ...neuralOption, voice: withCharacters(story, cachedOrLive) } : null;
    return [premiumOptionFor(story), neural].filter((option) => option !== null);
}
