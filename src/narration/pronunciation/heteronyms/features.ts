import type { Context, ContextWord } from './context';

/** `shared` features are weighed alike for every heteronym, by role. `own` features have weights for each word. */
export type Features = { shared: string[]; own: string[] };

const EDGE: ContextWord = { word: '.', tag: 'stop' };
const CLAUSE_EDGE = /^(stop|quote|break|comma|if|but|who|wh|that)$/;
const ADVERB = /^(just|not|all|R.)$/;
const SUBJECT = /^(they|you|he|it|one|X)$/;
const MODIFIER = /^(J.|X|NJ|number|very|hyphen)$/;
const PAST = /^(was|had|D.)$/;
const PRESENT = /^(is|have|S.)$/;
const VERB = /^(will|do|is|was|have|had|'d|let|[VSD].)$/;

const isContent = ({ tag }: ContextWord) => /^[A-Z-]/.test(tag);
/** The likeliest class alone, which generalises further. */
const kindOf = (word: ContextWord) => (isContent(word) ? word.tag.charAt(0) : word.tag);

/** Rough, but enough for "arrow" to stand for "arrows". */
const stemOf = (word: string) => word.replace(/(?<=...)(ing|ed|es|s|e)$/, '').slice(0, 7);

export const topicFeature = (word: string) => `topic:${stemOf(word)}`;
export const lastContentFeature = (word: string) => `last:${stemOf(word)}`;
export const nextWordFeature = (word: string) => `w+1:${word}`;
export const previousWordFeature = (word: string) => `w-1:${word}`;

function skipping(words: readonly ContextWord[], skipped: RegExp): readonly ContextWord[] {
    const first = words.findIndex(({ tag }) => !skipped.test(tag));
    return first < 0 ? [] : words.slice(first);
}

function until(words: readonly ContextWord[], edge: RegExp): readonly ContextWord[] {
    const end = words.findIndex(({ tag }) => edge.test(tag));
    return end < 0 ? words : words.slice(0, end);
}

function tenseOf(words: readonly ContextWord[]): string {
    for (const [index, { word, tag }] of words.entries()) {
        const isAttribute = /^(the|a|own|in|of)$/.test(words[index + 1]?.tag ?? '') && tag.endsWith('J');
        if ((PAST.test(tag) && !isAttribute) || /^(did|could|would|yesterday|ago|earlier)$/.test(word)) {
            return 'past';
        }
        if (PRESENT.test(tag) || /^(do|does|will|can|'ll|usually|tomorrow)$/.test(word)) {
            return 'present';
        }
    }
    return 'none';
}

/** The verb form that a word joined on by "and" or a comma would match. */
function governorOf(before: readonly ContextWord[]): string {
    const words = until(before, /^(stop|quote|break)$/);
    const index = words.findIndex(({ tag }) => VERB.test(tag) || tag === 'G-');
    const [verb = EDGE, helper = EDGE] = index < 0 ? [] : words.slice(index);
    return /^(to|will|not)$/.test(helper.tag) ? 'V' : kindOf(verb);
}

/** Stories and reference books favour different readings. */
function styleOf(words: readonly ContextWord[]): string {
    if (words.some(({ word }) => /^(i|you|me|my|your|we|us|n't|\?|'ll|'d)$/.test(word))) {
        return 'talk';
    }
    const isFactual = words.some(({ word }) => word === '0') || words.filter(({ tag }) => tag === 'X').length > 2;
    return isFactual ? 'facts' : 'plain';
}

export function featuresOf({ before, after, isCapitalised }: Context, hasTopics: boolean): Features {
    const [b1 = EDGE, b2 = EDGE, b3 = EDGE] = before;
    const [a1 = EDGE, a2 = EDGE] = after;
    const [left, left2, right, right2] = [b1, b2, a1, a2].map(kindOf);
    const [lead = EDGE, ...beforeLead] = skipping(before, ADVERB);
    const [helper = EDGE] = skipping(beforeLead, ADVERB);
    const [opener = EDGE] = skipping(before, MODIFIER);
    const [follower = EDGE] = skipping(after, ADVERB);
    const clause = until(before, CLAUSE_EDGE);
    const clauseVerb = clause.find(({ tag }) => VERB.test(tag)) ?? EDGE;
    const hasLaterVerb = until(after, CLAUSE_EDGE).some(({ tag }) => VERB.test(tag));
    const isFirst = /^(stop|quote|break)$/.test(b1.tag);
    const isJoined = /^(and|comma|but)$/.test(lead.tag);
    const leader = SUBJECT.test(lead.tag) ? 'subject' : kindOf(lead);
    const tenses = [tenseOf(until(before, /^(stop|quote)$/)), tenseOf(until(after, /^(stop|quote)$/))];

    const both = [
        previousWordFeature(b1.word),
        nextWordFeature(a1.word),
        `k-1:${left}`,
        `k+1:${right}`,
        `k-1+1:${left},${right}`,
        `lead:${lead.tag}`,
        `case:${isCapitalised && !isFirst},${isCapitalised && (left === 'X' || right === 'X')}`,
        `helper:${kindOf(helper)},${leader}`,
        `tense:${tenses.join()},${isJoined ? 'joined' : leader}`,
        ...(isJoined ? [`joined:${governorOf(beforeLead)}`] : []),
    ];
    const shared = [
        ...both,
        'bias',
        `t-1:${b1.tag}`,
        `t+1:${a1.tag}`,
        `k-2:${left2}`,
        `k-2-1:${left2},${b1.tag}`,
        `k-3-2-1:${kindOf(b3)},${left2},${left}`,
        `k+1+2:${a1.tag},${right2}`,
        `k-2-1+1:${left2},${left},${right}`,
        `k-1+1+2:${left},${right},${right2}`,
        `w-2k-1:${b2.word},${left}`,
        `k-1w+1:${left},${a1.word}`,
        `w-1k+1:${b1.word},${right}`,
        `leadWord:${lead.word}`,
        `opener:${kindOf(opener)},${opener === b1}`,
        `follower:${kindOf(follower)}`,
        `clause:${kindOf(clauseVerb)},${leader}`,
        `verbs:${clauseVerb !== EDGE},${hasLaterVerb},${leader}`,
        ...(isJoined ? [`pair:${kindOf(helper)},${right}`, `joinedTo:${governorOf(beforeLead)},${right}`] : []),
    ];
    const neighbours = [...before, ...after];
    const own = [
        ...both,
        `style:${styleOf(neighbours)}`,
        `w-2-1:${b2.word},${b1.word}`,
        `w+1+2:${a1.word},${a2.word}`,
        `w-1+1:${b1.word},${a1.word}`,
        `k-2w-1:${left2},${b1.word}`,
        `w+1k+2:${a1.word},${right2}`,
        `around:${leader},${a1.tag},${right2}`,
        `w+2:${a2.word}`,
        lastContentFeature(clause.find(isContent)?.word ?? ''),
        `next:${stemOf(until(after, CLAUSE_EDGE).find(isContent)?.word ?? '')}`,
        ...(hasTopics ? new Set(neighbours.filter(isContent).map(({ word }) => topicFeature(word))) : []),
    ];
    return { shared, own };
}
