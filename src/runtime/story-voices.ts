import type { Story } from '@/models/story';
import type { VoiceOption } from '@/voices/voice';

export const neuralOption: VoiceOption | null = null;

/** The voices that the player tries for a story, in order. The system voice comes after them. */
export function renderedVoicesFor(_story: Story): VoiceOption[] {
    return [];
}
