import type { PremiumAccount } from '@/services/api-keys';
import type { Character } from '@/speakers/cast';

import { CHARACTER_VOICES } from '../neural/voice-catalog';

/**
 * The voice that the listener chose, if this account has it. Else each on-device voice stands for one premium voice
 * of its gender, so characters who differ there differ here, in every chapter.
 */
export function premiumVoiceOf(
    { voiceId, premiumVoiceId }: Omit<Character, 'name'>,
    { voices, narratorId }: Pick<PremiumAccount, 'voices' | 'narratorId'>,
): string {
    if (premiumVoiceId && voices.some(({ id }) => id === premiumVoiceId)) {
        return premiumVoiceId;
    }
    const onDevice = CHARACTER_VOICES.find(({ id }) => id === voiceId);
    const others = voices.filter(({ id }) => id !== narratorId);
    if (!onDevice || others.length === 0) {
        return narratorId;
    }
    const alike = others.filter(({ gender }) => gender === onDevice.gender);
    if (alike.length === 0) {
        return others[CHARACTER_VOICES.indexOf(onDevice) % others.length]!.id;
    }
    const place = CHARACTER_VOICES.filter(({ gender }) => gender === onDevice.gender).indexOf(onDevice);
    return alike[place % alike.length]!.id;
}
