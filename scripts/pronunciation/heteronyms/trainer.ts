import type { Features } from '@/narration/pronunciation/heteronyms/features';
import { type Heteronym, ownKey, ROLES, scoreSenses, type Sense } from '@/narration/pronunciation/heteronyms/model';

const SEED = 20_240_229;
const EPOCHS = 8;
const SHARED_RATE = 0.17;
const OWN_RATE = 0.15;
const BIAS_RATE = 0.3;
const LEAST_ERROR = 0.003;
/** Keeps Adagrad from taking a full step on a lesson that is already nearly learnt. */
const DAMPING = 0.1;
/** The share of features hidden from each lesson, so that no answer leans on one clue. */
const DROPOUT = 0.2;

export type Lesson = { heteronym: Heteronym; features: Features; isRight: (sense: Sense) => boolean; weight: number };
export type Weights = Map<string, number[]>;

function seededRandom(): () => number {
    let state = SEED;
    return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function shares(scores: readonly number[]): number[] {
    const top = Math.max(...scores);
    const odds = scores.map((score) => Math.exp(score - top));
    const total = odds.reduce((sum, value) => sum + value);
    return odds.map((value) => value / total);
}

/** Logistic regression by Adagrad. It changes `weights` and the senses' biases in place. */
export function train(lessons: readonly Lesson[], weights: Weights): void {
    const random = seededRandom();
    const squares = new Map<string | Sense, number>();

    function stepSize(key: string | Sense, square: number, rate: number): number {
        const total = (squares.get(key) ?? DAMPING) + square;
        squares.set(key, total);
        return rate / Math.sqrt(total);
    }

    function nudge(keys: readonly string[], errors: readonly number[], rate: number): void {
        const square = Math.max(...errors.map((error) => error ** 2));
        for (const key of keys) {
            const size = stepSize(key, square, rate);
            const row = weights.get(key);
            weights.set(
                key,
                errors.map((error, column) => (row?.[column] ?? 0) + size * error),
            );
        }
    }

    function learn({ heteronym, features, isRight, weight }: Lesson): void {
        const { senses, readings, family } = heteronym;
        const [shared = [], own = []] = [features.shared, features.own].map((all) =>
            all.filter(() => random() >= DROPOUT),
        );
        const scores = scoreSenses(heteronym, { shared, own }, (key) => weights.get(key));
        // A label names a reading, so the model is free to choose among that reading's roles.
        const wanted = shares(scores.map((score, index) => (isRight(senses[index]!) ? score : -Infinity)));
        const errors = shares(scores).map((share, index) => weight * (wanted[index]! - share));
        const errorsBy = (field: 'role' | 'reading', length: number) =>
            Array.from({ length }, (_, value) =>
                senses.reduce((sum, sense, index) => sum + (sense[field] === value ? errors[index]! : 0), 0),
            );
        if (errors.every((error) => Math.abs(error) < LEAST_ERROR)) {
            return;
        }
        nudge(shared, errorsBy('role', ROLES.length), SHARED_RATE);
        nudge(
            own.map((feature) => ownKey(family, feature)),
            errorsBy('reading', readings.length),
            OWN_RATE,
        );
        senses.forEach(
            (sense, index) => (sense.bias += stepSize(sense, errors[index]! ** 2, BIAS_RATE) * errors[index]!),
        );
    }

    for (let epoch = 0; epoch < EPOCHS; epoch++) {
        lessons
            .map((lesson) => ({ lesson, order: random() }))
            .sort((a, b) => a.order - b.order)
            .forEach(({ lesson }) => learn(lesson));
    }
}
