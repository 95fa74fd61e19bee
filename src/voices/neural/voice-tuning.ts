import calibration from './calibration.json';
import type { ModelId, VoiceRecipe } from './voice-catalog';

/** What scripts/voices/calibrate.ts measures for one model. */
export type ModelCalibration = {
    /** A row of `CHANNELS` numbers for each control: the change in the noise that moves it by about one unit. */
    directions: number[];
    /** How hard to steer for each semitone up, and down. */
    raise: number;
    lower: number;
    /** The decibels that come unasked with each semitone up, each semitone down and each decibel of brightness. */
    sideLevels: number[];
    /** Brings the model to the common pace. */
    length: number;
};

/** `levels` holds, for each voice id, the decibels that bring it to the common loudness. */
export type Calibration = { models: Record<ModelId, ModelCalibration>; levels: Record<string, number> };

export type VoiceTuning = { recipe: VoiceRecipe; model: ModelCalibration; level: number };

/** How far each model's rhythm may vary. */
export const RHYTHM_NOISE: Record<ModelId, number> = { kristin: 0.6, john: 0.6, ljspeech: 0.333 };

export function tuningOf(voiceId: string, recipe: VoiceRecipe): VoiceTuning {
    const { models, levels }: Calibration = calibration;
    return { recipe, model: models[recipe.model], level: levels[voiceId] ?? 0 };
}
