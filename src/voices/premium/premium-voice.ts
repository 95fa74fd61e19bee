import type { PremiumAccount } from '@/services/api-keys';
import { ProviderError } from '@/services/providers/provider-error';
import type { CastReader } from '@/speakers/cast-reader';
import { createCharacterVoice } from '@/speakers/character-voice';
import type { Clock } from '@/utils/clock';
import { errorMessage } from '@/utils/error-message';

import type { RenderedVoice, SpeechChunk, SpeechRequest } from '../voice';
import { premiumVoiceOf } from './premium-casting';
import { createWordTimer } from './word-timer';

export type PremiumSetup = {
    account(): Promise<PremiumAccount>;
    /** Asked before each request, so that consent taken back stops the very next one. */
    hasConsent(): boolean;
    castOf: CastReader;
    language: string;
    clock: Clock;
};

const BUSY_WAIT_MS = 1000;

function notice(error: unknown): string {
    const isSpent = error instanceof ProviderError && error.kind === 'quota';
    const cause = isSpent ? 'The premium voice is out of credit' : 'The premium voice is unavailable';
    return `${cause}, so the local voice reads the rest of this chapter. ${errorMessage(error)}`;
}

export function createPremiumVoice({ account, hasConsent, castOf, language, clock }: PremiumSetup): RenderedVoice {
    async function* speak({ service }: PremiumAccount, { sentence, voiceId }: SpeechRequest, signal: AbortSignal) {
        if (!hasConsent()) {
            throw new Error('It is not allowed on this device.');
        }
        const timeWords = createWordTimer(sentence);
        const segment = { text: sentence.systemText, voiceId, language };
        for await (const { samples, characters } of service.speak(segment, signal)) {
            yield { samples, words: timeWords(characters) } satisfies SpeechChunk;
        }
    }

    /** A request that a skip has just abandoned still counts against the account for a moment. */
    function patientVoice(opened: PremiumAccount): RenderedVoice {
        return {
            async *render(request, signal) {
                try {
                    yield* speak(opened, request, signal);
                } catch (error) {
                    if (!(error instanceof ProviderError) || error.kind !== 'busy') {
                        throw error;
                    }
                    await clock.sleep(BUSY_WAIT_MS, signal);
                    yield* speak(opened, request, signal);
                }
            },
        };
    }

    return {
        async *render(request, signal) {
            try {
                const opened = await account();
                const voice = createCharacterVoice(patientVoice(opened), castOf, (who) => premiumVoiceOf(who, opened));
                yield* voice.render({ ...request, voiceId: opened.narratorId }, signal);
            } catch (error) {
                if (!signal.aborted) {
                    throw new Error(notice(error));
                }
            }
        },
    };
}
