import { NEURAL_VOICES } from '@/voices/neural/voice-catalog';
import { BEST_SYSTEM_VOICE } from '@/voices/system/system-voices';

export type VoiceChoice = { id: string; name: string; description: string };

export const BEST_SYSTEM_CHOICE: VoiceChoice = {
    id: BEST_SYSTEM_VOICE,
    name: 'System voice',
    description: 'The best one on this device',
};

/** A system voice that this device lacks is read by its best one, and is named so. */
export function voiceName(voiceId: string, installed: VoiceChoice[]): string {
    return ([...NEURAL_VOICES, ...installed].find(({ id }) => id === voiceId) ?? BEST_SYSTEM_CHOICE).name;
}
