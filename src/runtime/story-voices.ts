import type { Story } from '@/models/story';
import { useSettingsStore } from '@/stores/settings-store';
import { isEnglish } from '@/utils/language';
import { isNeuralVoice } from '@/voices/neural/voice-catalog';
import type { VoiceOption } from '@/voices/voice';

import { neuralVoice } from './neural-voice';

export const neuralOption: VoiceOption = {
    name: 'neural',
    voice: neuralVoice,
    maxLeadSeconds: 90,
    usesProcessor: true,
};

/** The voices that the player tries for a story, in order. The system voice comes after them. */
export function renderedVoicesFor(story: Story): VoiceOption[] {
    const voiceId = story.voiceId ?? useSettingsStore.getState().defaultVoiceId;
    return isNeuralVoice(voiceId) && isEnglish(story.language) ? [neuralOption] : [];
}
