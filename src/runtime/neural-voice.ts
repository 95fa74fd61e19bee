import { MISSING_VOICES } from '@/generated/voices/missing-voices';
import type { NeuralVoice } from '@/voices/neural/create-neural-voice';
import { recipeOf } from '@/voices/neural/voice-catalog';

let engine: NeuralVoice | undefined;

/** Why this build lacks a neural or character voice, or null if it has it. */
export function whyVoiceIsMissing(voiceId: string): string | null {
    const reason = MISSING_VOICES[recipeOf(voiceId)?.model ?? ''];
    return reason ? `This voice was left out when the app was built: ${reason}.` : null;
}

async function engineFor(voiceId: string): Promise<NeuralVoice> {
    const missing = whyVoiceIsMissing(voiceId);
    if (missing) {
        throw new Error(missing);
    }
    const [{ createNeuralVoice }, { openModel }] = await Promise.all([
        import('@/voices/neural/create-neural-voice'),
        import('@/platform/neural-runtime'),
    ]);
    engine ??= createNeuralVoice(openModel);
    return engine;
}

export const neuralVoice: NeuralVoice = {
    load: async (voiceId) => (await engineFor(voiceId)).load(voiceId),
    async *render(request, signal) {
        yield* (await engineFor(request.voiceId)).render(request, signal);
    },
};
