import type { LanguageModel } from './language-model';

const FIXED_ANSWER = JSON.stringify({
    characters: [
        { name: 'Mara', gender: 'female' },
        { name: 'Tom', gender: 'male' },
    ],
    quotations: [
        { number: 1, speaker: 'Mara' },
        { number: 2, speaker: 'Tom' },
    ],
});

/** The local stand-in. It calls no one, and gives the same segments for any chapter. */
export function createLocalLanguageModel(answer = FIXED_ANSWER): LanguageModel {
    return {
        listModels: async () => [{ id: 'local', name: 'Local stand-in' }],
        askForJson: async () => answer,
    };
}
