import type { TextRange } from '@/models/text-range';

import { countWords } from './count-words';
import { cutRanges, type Paragraph } from './paragraph';
import { sentenceRanges, startsWithSpeech, tellsOfCharacter } from './sentence-ends';

const SERVICE_NAME = /p[a@]tr[e3]on\b|\bko-?fi\b|paypal|buy me a coffee|subscribestar|liberapay|gumroad|tipeee/i;
const MAY_NAME_SERVICE = /tr[e3]on|TRE|o-?[fF]i|ay[pP]al|offee|ribe[sS]|rapay|umroad|peee/;
const PLEA =
    /\b(?:support(?:ing)? (?:me|us|my|our|th(?:e|is) (?:author|story|novel|series|translat\w+|work|serial))|support \S+(?: \S+)? on|liked? (?:it|this)(?=\?)|donat\w+|tip jar|(?:leave|drop) (?:me )?a tip|buy (?:me|us) a|patrons?|pledge|(?:advanced?|early|bonus|extra|more) (?:chapters?|access)|chapters? (?:ahead|early|in advance)|read (?:\w+ ){0,3}ahead|(?:join|check out|visit|subscribe to) (?:my|our)|if you (?:\w+ ){0,2}(?:enjoy|like|want)\w*|thanks? (?:you )?for (?:reading|your support)|enjoy(?:ed|ing) (?:the|this) (?:story|chapter)|sout(?:enir|enez|iens)|ap[oó][yi]\w+|unterstütz\w+)\b|поддерж|支援|赞助|打赏/i;
const LONGEST_PLEA = 400;

function isUnlinkedPlea(text: string): boolean {
    return (
        text.length < LONGEST_PLEA &&
        MAY_NAME_SERVICE.test(text) &&
        SERVICE_NAME.test(text) &&
        PLEA.test(text) &&
        !startsWithSpeech(text) &&
        !tellsOfCharacter(text) &&
        // People in stories pay with it too.
        (!/paypal/i.test(text) || /donat|support|\btips?\b|patreon|ko-?fi/i.test(text))
    );
}

/** Removes the support links in `linked`, and the sentences that only lead up to them. Story sentences stay. */
export function withoutPleas(paragraph: Paragraph, linked: TextRange[]): Paragraph {
    const { text } = paragraph;
    if (linked.length === 0 && !isUnlinkedPlea(text)) {
        return paragraph;
    }
    const pleas = sentenceRanges(text).filter(({ start, end }) => {
        const sentence = text.slice(start, end);
        if (startsWithSpeech(sentence) || sentence.length > LONGEST_PLEA) {
            return false;
        }
        const inside = linked.filter((link) => link.start < end && link.end > start);
        const linkWords = inside.reduce((sum, link) => sum + countWords(text.slice(link.start, link.end)), 0);
        if (inside.length === 0) {
            return PLEA.test(sentence) || SERVICE_NAME.test(sentence);
        }
        return PLEA.test(sentence) || /\b(?:my|our|me|here)\b/i.test(sentence) || countWords(sentence) - linkWords < 5;
    });
    const rest = cutRanges(paragraph, [...pleas, ...linked]);
    return countWords(rest.text) > 0 ? rest : { ...rest, text: '' };
}
