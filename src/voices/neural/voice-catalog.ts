export type ModelId = 'kristin' | 'john' | 'ljspeech';

export type NeuralVoiceInfo = { id: ModelId; name: string; description: string };

/** How a voice is made from one of the models. */
export type VoiceRecipe = {
    model: ModelId;
    /** Semitones, with the model's own timbre. */
    pitch: number;
    /** Above 1 is a larger speaker: every resonance drops by this ratio, and the pitch with them. In hundredths. */
    size: number;
    /** Decibels. */
    brightness: number;
    /** Above 1 speaks more slowly. */
    length: number;
};

export type CharacterVoice = { id: string; name: string; description: string; gender: 'female' | 'male' };

export const NEURAL_VOICES: NeuralVoiceInfo[] = [
    { id: 'kristin', name: 'Kristin', description: 'Warm American woman' },
    { id: 'john', name: 'John', description: 'Steady American man' },
    { id: 'ljspeech', name: 'Linda', description: 'Crisp American woman' },
];

// prettier-ignore
export const CHARACTER_VOICES: (CharacterVoice & VoiceRecipe)[] = [
    { id: 'wren',    name: 'Wren',    description: 'Bright girl',          gender: 'female', model: 'kristin',  pitch: 2,    size: 0.95, brightness: 0,  length: 0.97 },
    { id: 'bram',    name: 'Bram',    description: 'Deep, slow man',       gender: 'male',   model: 'john',     pitch: -1,   size: 1.1,  brightness: 0,  length: 1.06 },
    { id: 'maren',   name: 'Maren',   description: 'Low, calm woman',      gender: 'female', model: 'kristin',  pitch: -1,   size: 1.07, brightness: 0,  length: 1.03 },
    { id: 'finn',    name: 'Finn',    description: 'Eager young man',      gender: 'male',   model: 'john',     pitch: 2,    size: 0.94, brightness: 1,  length: 0.97 },
    { id: 'isolde',  name: 'Isolde',  description: 'Stately older woman',  gender: 'female', model: 'ljspeech', pitch: -1.5, size: 1.06, brightness: 0,  length: 1.06 },
    { id: 'corvin',  name: 'Corvin',  description: 'Smooth, light man',    gender: 'male',   model: 'kristin',  pitch: -2,   size: 1.2,  brightness: 0,  length: 1 },
    { id: 'pippa',   name: 'Pippa',   description: 'Quick young woman',    gender: 'female', model: 'ljspeech', pitch: 1,    size: 0.94, brightness: 0,  length: 0.96 },
    { id: 'garrick', name: 'Garrick', description: 'Big, hard-edged man',  gender: 'male',   model: 'john',     pitch: 3.5,  size: 1.09, brightness: 3,  length: 1 },
    { id: 'tam',     name: 'Tam',     description: 'Boy',                  gender: 'male',   model: 'john',     pitch: 3.5,  size: 0.89, brightness: 0,  length: 0.97 },
    { id: 'odile',   name: 'Odile',   description: 'Full, ringing woman',  gender: 'female', model: 'kristin',  pitch: 3,    size: 1.07, brightness: 2,  length: 1 },
];

export const ALL_VOICE_IDS = [...NEURAL_VOICES, ...CHARACTER_VOICES].map(({ id }) => id);

/** Undefined for an id that is neither a neural voice nor a character voice. */
export function recipeOf(voiceId: string): VoiceRecipe | undefined {
    const narrator = NEURAL_VOICES.find(({ id }) => id === voiceId);
    if (narrator) {
        return { model: narrator.id, pitch: 0, size: 1, brightness: 0, length: 1 };
    }
    return CHARACTER_VOICES.find(({ id }) => id === voiceId);
}

export function isNeuralVoice(voiceId: string): boolean {
    return recipeOf(voiceId) !== undefined;
}
