import {
    BEFORE_A_NOUN,
    CALM,
    DEADLY_VERBS,
    FIGURES_OF_SPEECH,
    HOUSEWORK,
    isSoundEffect,
    LIKENESS,
    NOT_DONE,
    PATHS,
    PLAIN_MOTION,
    PERILS,
    QUICK_VERBS,
    SUDDENNESS,
    VIOLENT_VERBS,
} from './action-words';

/** `force` is how much of a blow, chase or fall one sentence tells; `calm` is how much speaks against it. */
export type Stir = { force: number; calm: number };

const WEIGHTS = {
    violent: 1,
    quick: 0.5,
    plain: 0.4,
    path: 0.25,
    peril: 0.25,
    sudden: 0.3,
    sound: 1.2,
    calm: 0.4,
    chore: 0.7,
};
const MOST_FORCE = 2.5;
const MOST_PERILS = 3;
/** A sentence this long has room for a stirring word or two without being stirring. */
const ORDINARY_LENGTH = 24;

/** What is left of a sentence's verbs where nothing and nobody in it is at risk. */
const HARMLESS = 0.7;

const SUBJECT = /^(?:i|we|they|he|she|it|and|then)$/;
const FINITE_VERB =
    /(?:ed|s)$|^(?:swung|flung|leapt|dove|hit|struck|ran|threw|tore|shot|fell|flew|broke|burst|blew|drove|caught|spun|sprang|thrown|torn|fled|sank|slid|swept|smote|thrust|split|cut|bit)$/;
const RECOLLECTED =
    /(?<!where (?:\S+ ){1,2})\b(?:had|'d) (?:been|once|\w+ed|seen|fallen|thrown|broken|torn)\b|\b(?:would|could)\b|^if\b|\?/;

function plainWeight(word: string): number {
    return DEADLY_VERBS.has(word) || VIOLENT_VERBS.has(word)
        ? WEIGHTS.violent
        : QUICK_VERBS.has(word)
          ? WEIGHTS.quick
          : 0;
}

function verbWeight(words: string[], at: number): number {
    const word = words[at] ?? '';
    const weight = plainWeight(word);
    if (weight === 0) {
        return 0;
    }
    const [before = '', earlier = ''] = [words[at - 1], words[at - 2]];
    if (
        NOT_DONE.has(before) ||
        (NOT_DONE.has(earlier) && /^(?:be|been|have|once|just|ever|already|\w+ly)$/.test(before))
    ) {
        return weight * 0.2;
    }
    const isBare = !FINITE_VERB.test(word) && !word.endsWith('ing');
    const isNoun = BEFORE_A_NOUN.has(before) || (isBare && !SUBJECT.test(before) && !/[^s]s$/.test(before));
    if (isNoun) {
        return weight * 0.3;
    }
    const hasPath = words.slice(at + 1, at + 5).some((next) => PATHS.has(next));
    return weight + (hasPath ? WEIGHTS.path : 0);
}

/** "Rolling his neck, he felt better" tells of no event: a participle only adds to one. */
function verbsWeight(words: string[]): number {
    let [told, added] = [0, 0];
    words.forEach((word, at) => {
        if (word.endsWith('ing') && !/^(?:came|comes|went|goes|sent|sends)$/.test(words[at - 1] ?? '')) {
            added += verbWeight(words, at);
        } else {
            told += verbWeight(words, at);
        }
    });
    return told + added * (told >= WEIGHTS.quick ? 1 : 0.6);
}

/** `sentence` is narration in lower case. */
export function measureStir(sentence: string): Stir {
    if (isSoundEffect(sentence)) {
        return { force: WEIGHTS.sound, calm: 0 };
    }
    const wordsOf = (text: string) => text.match(/[a-z]+(?:'[a-z]+)?/g) ?? [];
    const count = (phrases: RegExp) => sentence.match(phrases)?.length ?? 0;
    const written = wordsOf(sentence);
    const chores = written.filter((word) => HOUSEWORK.has(word)).length;
    const hasVerb = written.some(plainWeight);
    const words = hasVerb ? wordsOf(sentence.replace(FIGURES_OF_SPEECH, ' it ').replace(LIKENESS, '')) : written;
    const hasVictim = words.some((word) => DEADLY_VERBS.has(word) || /^(?:him|me|us)$/.test(word));
    const calm = count(CALM) * WEIGHTS.calm + (hasVictim ? 0 : chores * WEIGHTS.chore);
    const verbs = verbsWeight(words) + count(PLAIN_MOTION) * WEIGHTS.plain;
    const sudden = count(SUDDENNESS) * WEIGHTS.sudden;
    const perils = Math.min(MOST_PERILS, words.filter((word) => PERILS.has(word)).length) * WEIGHTS.peril;
    const support =
        (perils + sudden + (/!\W*$/.test(sentence) ? WEIGHTS.sudden : 0)) *
        (verbs >= WEIGHTS.plain || (perils > 0 && sudden > 0) ? 1 : 0.4);
    const hasStakes = support > 0 || hasVictim;
    const force =
        (verbs * (hasStakes ? 1 : HARMLESS) + support) *
        Math.min(1, ORDINARY_LENGTH / Math.max(1, written.length)) *
        (RECOLLECTED.test(sentence) ? 0.6 : 1);
    return { force: Math.min(MOST_FORCE, Math.max(0, force - calm)), calm };
}

/** Whether a sentence is action, from its own stir and the force of the sentences before and after it. */
export function isAction({ force, calm }: Stir, before: number, after: number): boolean {
    const around = before + after;
    if (force >= 0.45) {
        return force - calm + around * 0.7 >= 1.5;
    }
    // A plain sentence is carried along in the thick of a fight, but neither starts nor ends one.
    return calm === 0 && (force > 0.1 ? around >= 2 && Math.min(before, after) >= 0.4 : Math.min(before, after) >= 1.1);
}
