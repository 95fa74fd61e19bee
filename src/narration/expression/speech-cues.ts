import { HEATED_VERBS, SHOUTING_VERBS, WHISPERING_VERBS } from '../text/speech-verbs';
import {
    CALLS,
    CHANGED_VOICE,
    CHEERFUL,
    CRIES,
    DISTANT,
    HEATED_VOICE,
    HUSHED,
    HUSHED_VOICE,
    LOUD,
    PASSION,
    PRINTED,
    SOFT,
    UNMOVED,
    UPSET,
    VOICE,
} from './manner-words';

export const NO_CUES = { shout: 0, whisper: 0, heat: 0, hiss: 0, cheer: 0, calls: 0, soft: 0, calm: 0, printed: 0 };

/** What the narration beside a quotation says of how it was spoken. Each is a weight, and 1 is enough to decide. */
export type Cues = typeof NO_CUES;

const DENIED =
    /\b(?:mock|feigned|pretend) \w+|\b(?:cupp|clasp)\w+ \w+ fists?|\b(?:not|never|without|didn't|don't|no need to|wanted to|wanting to|urge to|could have|instead of|than|stopped|no longer|too tired to)(?: \w+){0,2}? (?:shout|yell|scream|rais|whisper|lower|snap|cry|smil|laugh|sob|growl|panic)\w*/g;
const FALSE_CHEER =
    /\b(?:cold|cruel|thin|bitter|humou?rless|mirthless|vicious|savage|sinister)\w* (?:smil|laugh|grin)\w*|\b(?:smil|laugh|grin)\w* (?:\w+ )?(?:cold|cruel|bitter|vanish|fad|died|dropp|gone|slipp)\w*/g;
const NOT_A_VOICE =
    /\b(?:breathe|breathing|mouth|grate|rage|curse|demand|bark)\b|\bbreathed (?:and|hard|out|\w+ly)|\b(?:wind|fire|engines?|thunder|guns?|cannons?|kettle|brakes|tires|tyres|leaves|river|stream|sea|muscles|stomach|twig|branch|door|rain|steam|dog|wol(?:f|ves)|metal|storm) \w+|\b(?:snapp?|breath|mouth|grat|chok|spit|bark|demand|curs|swor|rag|fum|gasp|boom|thunder|beg)\w* (?:his|her|my|their|a|an|the(?! words?)|in|open|shut|up|deeply|of|was|off|on(?! it| the words?))\b|\b(?:the|of) thunder\b/g;
/** Where a tag turns to something else that is going on: "she said, as the kettle screamed". */
const ASIDE =
    / (?:(?<! as \w+ )as|while|when|before|after|until|because) (?=(?:the|an?|he|she|i|they|we|it|his|her|my) )/;
/** Verbs that calm speakers are given too. */
const MILD_VERB = /\b(?:demand|gasp|rasp|bark|curs|swor|beg)/;
const SIGN_OF_UPSET = 0.55;

/** `narration` is in lower case. Verbs count in full only where a voice is the topic, since elsewhere anyone may be screaming. */
export function readCues(narration: string, isTag: boolean): Cues {
    const text = narration.replace(DENIED, '').replace(FALSE_CHEER, 'glared');
    const [tag = ''] = text.split(ASIDE);
    const manner = VOICE.test(text) ? text : isTag ? tag : '';
    const wordsOf = (part: string): string[] => part.replace(NOT_A_VOICE, '').match(/[a-z]+/g) ?? [];
    const words = wordsOf(text);
    const spoken = manner === text ? words : wordsOf(manner);
    const verb = (isOfKind: (word: string) => boolean) => (spoken.some(isOfKind) ? 1 : words.some(isOfKind) ? 0.5 : 0);
    const has = (pattern: RegExp, part = text) => (pattern.test(part) ? 1 : 0);
    const isHiss = (word: string) => word.startsWith('hiss');
    return {
        shout: Math.max(
            verb((word) => SHOUTING_VERBS.has(word)),
            has(LOUD),
        ),
        whisper: Math.max(
            verb((word) => WHISPERING_VERBS.has(word)),
            has(HUSHED),
            has(HUSHED_VOICE, manner),
        ),
        heat:
            verb((word) => HEATED_VERBS.has(word) && !isHiss(word)) * (MILD_VERB.test(text) ? 0.65 : 1) +
            Math.max(
                has(PASSION),
                has(HEATED_VOICE, manner),
                has(HEATED_VOICE) * SIGN_OF_UPSET,
                has(CHANGED_VOICE) * SIGN_OF_UPSET,
            ) +
            Math.min(2, text.match(UPSET)?.length ?? 0) * SIGN_OF_UPSET,
        hiss: verb(isHiss) * (words.includes('hissing') ? 0.5 : 1),
        cheer: has(CHEERFUL),
        calls: Math.max(has(CALLS, manner), has(DISTANT) * (manner ? 1 : 0.6), has(CRIES, manner) * 0.7),
        soft: Math.min(2, text.match(SOFT)?.length ?? 0) * 0.5,
        calm: has(UNMOVED, manner),
        printed: has(PRINTED),
    };
}

export function addCues(a: Cues, b: Cues): Cues {
    const sum = { ...a };
    for (const cue of Object.keys(sum) as (keyof Cues)[]) {
        sum[cue] += b[cue];
    }
    return sum;
}
