import type { Features } from './features';

/** Noun, plural, verb, -s verb, past or participle, -ing form, adjective or adverb, name. */
export const ROLES = 'NPVSDGJX';

/** A stored weight is one digit, which counts steps up from the most negative. */
export const WEIGHT_STEP = 0.15;
export const ZERO_DIGIT = 45;

/** One reading in one role. `reading` and `role` are positions in `Heteronym.readings` and `ROLES`. */
export type Sense = { reading: number; role: number; bias: number };

export type Heteronym = {
    /** Names the word's own weights, which its inflections share. */
    family: string;
    /** Whether grammar alone cannot tell its readings apart, so that the sentence's subject matter counts. */
    hasTopics: boolean;
    /** A respelling is empty where the word is best left as written. */
    readings: { phonemes: string; respelling: string }[];
    senses: Sense[];
};

/** Two packed tables: each word's `Heteronym` as JSON, and each feature's weights. */
export type HeteronymModel = { words: string; weights: string };

export const ownKey = (family: string, feature: string) => `${family}/${feature}`;

/** The log-linear score of each sense. `weightsOf` gives a shared feature's weights by role, and an own one's by reading. */
export function scoreSenses(
    { family, senses }: Heteronym,
    { shared, own }: Features,
    weightsOf: (key: string) => readonly number[] | undefined,
): number[] {
    const byRole = shared.map(weightsOf);
    const byReading = own.map((feature) => weightsOf(ownKey(family, feature)));
    const sum = (rows: typeof byRole, column: number) => rows.reduce((total, row) => total + (row?.[column] ?? 0), 0);
    return senses.map(({ reading, role, bias }) => bias + sum(byRole, role) + sum(byReading, reading));
}

/** A reading is as likely as all its senses together. */
export function likeliestReading({ readings, senses }: Heteronym, scores: readonly number[]): number {
    const odds = readings.map((_, reading) =>
        senses.reduce(
            (total, sense, index) => total + (sense.reading === reading ? Math.exp(scores[index] ?? 0) : 0),
            0,
        ),
    );
    return odds.indexOf(Math.max(...odds));
}
