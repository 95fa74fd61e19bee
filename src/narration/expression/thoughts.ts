import type { TextRange } from '@/models/text-range';

const PRONOUN = '(?:[Hh]e|[Ss]he|it|I|[Tt]hey|[Ww]e)';
const NAME = String.raw`(?:(?:[Tt]he|[Hh]is|[Hh]er) (?:[a-z]+ ){0,2}[a-z]+|[A-Z][\w'’-]+(?: [A-Z][\w'’-]+){0,2})`;
const SELF = '(?:him|her|my|them|it|our)sel(?:f|ves)';
const INWARDLY = String.raw`(?:to ${SELF}|inwardly|internally|silently|mentally|inside|in (?:his|her|my|their) (?:own )?(?:head|mind|heart|thoughts))`;
const THINKS = String.raw`(?:thought|thinks?|wonder(?:ed|s)?|muse[ds]|ponder(?:ed|s)|reflect(?:ed|s)|reali[sz]e[ds]|reason(?:ed|s)|decide[ds]|pray(?:ed|s)|notice[ds])`;
const TELLS_SELF = String.raw`(?:told|tells?|remind(?:ed|s)?|ask(?:ed|s)?|promise[ds]?|scolded|chided|assured|reassured|warned|berated|ordered|cursed) ${SELF}`;
const SAYS_INWARDLY = String.raw`(?:(?:[a-z]+ed|said|swore) ${INWARDLY}|(?:inwardly|internally|silently|mentally|secretly) (?:[a-z]+ed|said|swore|thought))`;
const HELPERS = String.raw`(?:[a-z]+ly |couldn['’]t help but |could not help but |found ${SELF} |kept |remember |had )?`;

/** "she thought", "Lin Feng cursed inwardly", "thought Orla". */
const LEADING_TAG = String.raw`(?!(?:In|On|At|For|With|Of|One|Some|No|That|This)\b)(?:${PRONOUN}|${NAME}) ${HELPERS}(?:${TELLS_SELF}|${SAYS_INWARDLY}|${THINKS}|thinking)`;
const TAG = String.raw`(?:${LEADING_TAG}|(?:thought|thinks|wonder(?:ed|s)|muse[ds]) (?:poor |old |young |little )?${NAME})`;
/** "One thought went round in his head:" */
const THOUGHT_NAMED = String.raw`(?:[Oo]ne|[Aa]|single|first|last|only) thought\b[^.,:]{0,50}(?=:)`;
/** What may follow a tag. Anything else makes it a report: "she thought he was late". */
const TAG_END = String.raw`(?= ?(?:[,.:;!…—]|$)| (?:[a-z]+ly|${INWARDLY}|as|while|with|when|again|for the|at last|before|after)\b)`;

const OPENING_TAG = new RegExp(`^${TAG}${TAG_END}`);
const TAG_AFTER_THOUGHT = new RegExp(`(?<=[,?!…—] )${TAG}${TAG_END}[^,.;:!?]*[,;:]? ?`);
const TAG_BEFORE_THOUGHT = new RegExp(
    `\\b(?:${LEADING_TAG}|${THOUGHT_NAMED})(?: [a-z]+ly| ${INWARDLY})?[,:] (?!(?:and|but|then|[a-z]+ing|as|though|however|too|his|her|with)\\b)(?=\\S)`,
);
const MAY_HAVE_TAG =
    /thought|think|wonder|muse|ponder|reflect|reali[sz]|reason|decide|pray|notice|sel[fv]|ward|internally|silently|mentally|inside|secretly|head|mind|heart/;

/** "I think", "she realised" and the like qualify a narrator's sentence as often as they tag a thought. */
const WEAK_TAG = /\b(?:reali[sz]e|reason|decide|pray|reflect|notice)|^(?:I|we) (?:think|wonder)\b/i;

export function opensWithThoughtTag(text: string): boolean {
    return MAY_HAVE_TAG.test(text) && OPENING_TAG.test(text);
}

export function endsWithThoughtTag(text: string): boolean {
    return MAY_HAVE_TAG.test(text) && TAG_BEFORE_THOUGHT.test(`${text.trimEnd()} x`);
}

/** First or second person, the present tense or a question: not how a story is told. */
export function soundsLikeInnerVoice(text: string): boolean {
    return /\b(?:I|[Mm]e|[Mm]y|[Ww]e|[Yy]ou|[Ll]et['’]s|is|are|isn['’]t|can['’]t|don['’]t|won['’]t|(?:[Ii]t|[Tt]hat|[Tt]here|[Ww]hat)['’]s)\b|\?/.test(
        text,
    );
}

/** A present verb, and nothing that may be a past one. */
function isInPresentTense(text: string): boolean {
    return (
        /\b(?:[Hh]e|[Ss]he|[Ii]t|[Nn]obody|[Ee]veryone) (?:never |always |just )?[a-z]+[^aius]s\b|\b(?:[Pp]eople|[Tt]hey) (?:get|do|have|say|know|think)\b/.test(
            text,
        ) && !/ed\b|\b(?:was|were|had)\b/.test(text)
    );
}

function thoughtsAroundTag(sentence: string): TextRange[] {
    const tag = TAG_AFTER_THOUGHT.exec(sentence);
    if (tag) {
        const opening = sentence.slice(0, tag.index);
        const isAside =
            /^(?:(?:and|but) )?(?:when|as|after|before|while|for a|then|later|now|sometimes|[a-z]+ing|[a-z]+ly,)\b/i.test(
                opening,
            );
        const isRetold = WEAK_TAG.test(tag[0]) && (!soundsLikeInnerVoice(opening) || /^(?:I|we) /i.test(tag[0]));
        const rest = tag.index + tag[0].length;
        const goesOn =
            rest < sentence.length - 1 &&
            !/^(?:[a-z]+ing|as|and (?!I\b|you|it|that|there|now|what|this|if|we\b)\w+|then|before|while|his|her|though|[a-z]+ed)\b/.test(
                sentence.slice(rest),
            );
        if (isRetold) {
            return [];
        }
        if (!isAside || soundsLikeInnerVoice(opening) || /^\S+ $/.test(opening) === goesOn) {
            return [{ start: 0, end: tag.index }, ...(goesOn ? [{ start: rest, end: sentence.length }] : [])];
        }
    }
    const leading = TAG_BEFORE_THOUGHT.exec(sentence);
    return leading && !WEAK_TAG.test(leading[0])
        ? [{ start: leading.index + leading[0].length, end: sentence.length }]
        : [];
}

/** Thoughts that only a tag marks, among `parts`: the sentences of a block that are not quoted. */
export function findTaggedThoughts(text: string, parts: readonly TextRange[]): TextRange[] {
    if (!MAY_HAVE_TAG.test(text)) {
        return [];
    }
    const thoughts: TextRange[] = [];
    const textOf = (part?: TextRange) => (part ? text.slice(part.start, part.end) : '');
    parts.forEach((part, at) => {
        const found = MAY_HAVE_TAG.test(textOf(part)) ? thoughtsAroundTag(textOf(part)) : [];
        if (found.length === 0) {
            return;
        }
        thoughts.push(...found.map(({ start, end }) => ({ start: part.start + start, end: part.start + end })));
        // The thought goes on for as long as the sentences around it keep its voice.
        const isToldByThinker = /\bI (?:[a-z]+ly )?(?:thought|wondered|told|asked|reminded)/.test(textOf(part));
        const isToldInPast = /\b(?:thought|wondered|told|reminded)\b/.test(textOf(part));
        const keepsVoice = (other: string, step: number) =>
            (isToldInPast && step > 0 && isInPresentTense(other)) ||
            (isToldByThinker
                ? /\?$|\b(?:is|are|am|can|will|don['’]t|can['’]t|\w+['’](?:m|ll|re))\b/.test(other)
                : soundsLikeInnerVoice(other) ||
                  (other.split(' ').length <= 4 && !/ed\b|^(?:He|She|They) /.test(other)));
        for (const step of [-1, 1]) {
            for (let near = at + step; ; near += step) {
                const other = parts[near];
                const isAdjacent =
                    other &&
                    Math.abs(
                        step > 0
                            ? other.start - (parts[near - 1]?.end ?? 0)
                            : (parts[near + 1]?.start ?? 0) - other.end,
                    ) <= 1;
                if (
                    !other ||
                    !isAdjacent ||
                    !keepsVoice(textOf(other), step) ||
                    TAG_AFTER_THOUGHT.test(textOf(other))
                ) {
                    break;
                }
                thoughts.push(other);
            }
        }
    });
    return thoughts;
}
