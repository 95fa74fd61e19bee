import type { TextRange } from '@/models/text-range';
import { sentenceStarts } from '@/narration/text/sentence-starts';

const LAST_MARKS = '.!?…。！？"”’\'»」』';

export function endsSentence(text: string): boolean {
    return text !== '' && LAST_MARKS.includes(text.charAt(text.length - 1));
}

export function startsWithSpeech(text: string): boolean {
    return /^(?:["“‘«„「『]|[—–] ?\S)/.test(text);
}

/** Whether a sentence tells of a character, which a site's notices and a writer's pleas do not. */
export function tellsOfCharacter(text: string): boolean {
    return /\b(?:[Ss]he|[Hh]e|His|Her)\b|(?<!其)[他她]/.test(text);
}

/** Speech, or a whole sentence about a character. */
export function readsAsFiction(text: string): boolean {
    return startsWithSpeech(text) || (endsSentence(text) && tellsOfCharacter(text));
}

/** The narrator's sentences, each with the space after it. The language is not known yet, and matters little here. */
export function sentenceRanges(text: string): TextRange[] {
    const starts = text ? [0, ...sentenceStarts(text, 'en')] : [];
    return starts.map((start, index) => ({ start, end: starts[index + 1] ?? text.length }));
}
