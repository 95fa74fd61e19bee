import type { Story } from '@/models/story';
import type { Character } from '@/speakers/cast';
import { createCastReader } from '@/speakers/cast-reader';
import { createCharacterVoice } from '@/speakers/character-voice';
import { useSettingsStore } from '@/stores/settings-store';
import { isNeuralVoice } from '@/voices/neural/voice-catalog';
import { createPremiumVoice } from '@/voices/premium/premium-voice';
import type { RenderedVoice, VoiceOption } from '@/voices/voice';

import { apiKeys } from './api-keys';
import { clock } from './clock';
import { database } from './database';
import { whyVoiceIsMissing } from './neural-voice';

/** Enough to hide a request at triple speed, and little to lose on a skip: the listener pays by the character. */
const PREMIUM_LEAD_SECONDS = 10;

const castOf = createCastReader(database);
const hasConsent = () => useSettingsStore.getState().premiumVoiceConsent;

function onDeviceVoiceOf({ voiceId }: Character): string | null {
    return isNeuralVoice(voiceId) && !whyVoiceIsMissing(voiceId) ? voiceId : null;
}

/** A map that came by sync is used without consent, since using it sends nothing. */
export function withCharacters(story: Story, voice: RenderedVoice): RenderedVoice {
    return story.speakerDetection ? createCharacterVoice(voice, castOf, onDeviceVoiceOf) : voice;
}

/** Null unless the story's switch is on and this device has consented. It voices the characters by itself. */
export function premiumOptionFor(story: Story): VoiceOption | null {
    if (!story.premiumVoice || !hasConsent()) {
        return null;
    }
    const voice = createPremiumVoice({
        account: apiKeys.premiumAccount,
        hasConsent,
        castOf: story.speakerDetection ? castOf : async () => [],
        language: story.language,
        clock,
    });
    return { name: 'premium', voice, maxLeadSeconds: PREMIUM_LEAD_SECONDS, usesProcessor: false };
}
