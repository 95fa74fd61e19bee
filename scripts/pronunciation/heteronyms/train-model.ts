import { createContextReader } from '@/narration/pronunciation/heteronyms/context';
import { featuresOf } from '@/narration/pronunciation/heteronyms/features';
import {
    type Heteronym,
    type HeteronymModel,
    ownKey,
    ROLES,
    WEIGHT_STEP,
    ZERO_DIGIT,
} from '@/narration/pronunciation/heteronyms/model';
import type { Lexicon } from '@/narration/pronunciation/lexicon';
import { packTable, toDigit } from '@/narration/pronunciation/sorted-table';

import type { Cue, Example, Frame, Place } from './examples';
import { type Lesson, train, type Weights } from './trainer';

const FICTION_WEIGHT = 2;
const FRAME_WEIGHT = 2;
const FOUND_FRAME_WEIGHT = 0.2;
const LEAST_SUPPORT = 2;
/** A feature whose weights differ by less than this is not worth its bytes. */
const LEAST_SPREAD = 0.3;

type Material = { wikipedia: Example[]; fiction: Example[]; frames: Frame[]; cues: Cue[] };

/** A word that can play only one role labels its own context, so every training sentence yields several frames. */
function framesFoundIn({ tokens }: Place, lexicon: Lexicon): Frame[] {
    return tokens.flatMap((token, index) => {
        const [role = '-', other] = (/^[a-z]{4,}$/.test(token) && lexicon(token)?.classes) || '';
        return other === '-' && 'NPVSDJ'.includes(role) ? [{ tokens, index, role }] : [];
    });
}

/** A feature that one Wikipedia sentence alone has would only be memorised, and such features are most of the bytes. */
function withoutRareFeatures(lessons: readonly Lesson[]): Lesson[] {
    const support = new Map<string, number>();
    for (const { heteronym, features, weight } of lessons) {
        for (const key of [...features.shared, ...features.own.map((feature) => ownKey(heteronym.family, feature))]) {
            support.set(key, (support.get(key) ?? 0) + weight);
        }
    }
    const isCommon = (key: string) => (support.get(key) ?? 0) >= LEAST_SUPPORT;
    return lessons.map((lesson) => {
        const shared = lesson.features.shared.filter(isCommon);
        const own = lesson.features.own.filter((feature) => isCommon(ownKey(lesson.heteronym.family, feature)));
        return { ...lesson, features: { shared, own } };
    });
}

function packModel(inventory: Map<string, Heteronym>, weights: Weights): HeteronymModel {
    const rows = [...weights]
        .filter(([, row]) => Math.max(...row) - Math.min(...row) >= LEAST_SPREAD)
        .map(([key, row]) => [key, row.map((weight) => toDigit(ZERO_DIGIT + weight / WEIGHT_STEP)).join('')] as const);
    const rounded = (_: string, value: unknown) => (typeof value === 'number' ? Number(value.toFixed(2)) : value);
    return {
        words: packTable(Array.from(inventory, ([word, heteronym]) => [word, JSON.stringify(heteronym, rounded)])),
        weights: packTable(rows),
    };
}

export function trainModel(inventory: Map<string, Heteronym>, material: Material, lexicon: Lexicon): HeteronymModel {
    const { wikipedia, fiction, frames, cues } = material;
    const contextOf = createContextReader(lexicon);

    function heteronymOf(word: string): Heteronym {
        const heteronym = inventory.get(word);
        if (!heteronym) {
            throw new Error(`"${word}" has examples but is not in senses.txt.`);
        }
        return heteronym;
    }

    function exampleLesson({ word, reading, tokens, index }: Example, weight: number): Lesson {
        const heteronym = heteronymOf(word);
        if (!heteronym.senses.some((sense) => sense.reading === reading)) {
            throw new Error(`"${word}" has no reading ${reading + 1}.`);
        }
        const features = featuresOf(contextOf(tokens, index), heteronym.hasTopics);
        return { heteronym, features, weight, isRight: (sense) => sense.reading === reading };
    }

    // A frame may suit several roles ("NJ"), and teaches only the shared weights.
    function frameLessons(all: readonly Frame[], weight: number): Lesson[] {
        const senses = Array.from('NPVSDJ', (role) => ({ reading: 0, role: ROLES.indexOf(role), bias: 0 }));
        const anyWord: Heteronym = { family: '', hasTopics: false, readings: [], senses };
        return all.map(({ tokens, index, role }) => ({
            heteronym: anyWord,
            features: { shared: featuresOf(contextOf(tokens, index), false).shared, own: [] },
            weight,
            isRight: (sense) => role.includes(ROLES.charAt(sense.role)),
        }));
    }

    const weights: Weights = new Map();
    for (const { word, reading, feature, weight } of cues) {
        const { family, readings } = heteronymOf(word);
        weights.set(
            ownKey(family, feature),
            readings.map((_, index) => (index === reading ? weight : 0)),
        );
    }
    const foundIn = (places: readonly Place[]) => places.flatMap((place) => framesFoundIn(place, lexicon));
    const lessons = [
        ...wikipedia.map((example) => exampleLesson(example, 1)),
        ...fiction.map((example) => exampleLesson(example, FICTION_WEIGHT)),
        ...frameLessons(frames, FRAME_WEIGHT),
        ...frameLessons(foundIn([...wikipedia, ...fiction]), FOUND_FRAME_WEIGHT),
    ];
    train(withoutRareFeatures(lessons), weights);
    return packModel(inventory, weights);
}
