import { errorMessage } from '@/utils/error-message';

import type { RenderedVoice } from '../voice';
import type { OpenModel } from './model-session';
import { speakSentence } from './speak-sentence';
import { type ModelId, recipeOf, type VoiceRecipe } from './voice-catalog';
import { createTurns, openVoiceModel, type VoiceModel } from './voice-model';
import { tuningOf } from './voice-tuning';

export type NeuralVoice = RenderedVoice & {
    /** Loads the voice's model ahead of the first `render`. A failure's message is fit to show the listener. */
    load(voiceId: string): Promise<void>;
};

function knownRecipe(voiceId: string): VoiceRecipe {
    const recipe = recipeOf(voiceId);
    if (!recipe) {
        throw new Error(`There is no neural voice called "${voiceId}".`);
    }
    return recipe;
}

/** Every voice is made from one of three models, so a model stays loaded and changing voice costs nothing. */
export function createNeuralVoice(open: OpenModel): NeuralVoice {
    const models = new Map<ModelId, Promise<VoiceModel>>();
    // Playback and Cache Ahead take turns, so that together they never use more than one run's processor and memory.
    const inTurn = createTurns();

    function modelFor({ model: id }: VoiceRecipe): Promise<VoiceModel> {
        const model =
            models.get(id) ??
            openVoiceModel(open, id, inTurn).catch((cause: unknown) => {
                models.delete(id);
                throw new Error(`The neural voice could not be loaded: ${errorMessage(cause)}`, { cause });
            });
        models.set(id, model);
        return model;
    }

    return {
        async load(voiceId) {
            await modelFor(knownRecipe(voiceId));
        },
        async *render(request, signal) {
            const recipe = knownRecipe(request.voiceId);
            const model = await modelFor(recipe);
            try {
                yield* speakSentence(model, tuningOf(request.voiceId, recipe), request, signal);
            } catch (cause) {
                throw new Error(`The neural voice stopped working: ${errorMessage(cause)}`, { cause });
            }
        },
    };
}
