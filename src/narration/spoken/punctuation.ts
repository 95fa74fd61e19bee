import type { PhraseEnd } from '../script';
import { DANGLING_WORDS } from '../text/vocabulary';

/** What a voice is given for the marks between two words, the space included, and the phrase end that they make. */
export type Joint = { written: string; phraseEnd: PhraseEnd };

const SPACE: Joint = { written: ' ', phraseEnd: '' };

/** The first that matches decides. */
const MARKS: [RegExp, string, PhraseEnd][] = [
    [/[?？⁇⁈⁉؟]/, '?', '?'],
    [/[!！‼]/, '!', '!'],
    [/…|\. ?\./, '…', '…'],
    [/[—―–]|--|- |-["”’]| -|.-$/, '—', '—'],
    [/[.。｡।]/, '.', '.'],
    [/[:：]/, ':', ';'],
    [/[;；]/, ';', ';'],
    [/[,，、|│•·()（）]|[\]】>] ?[[【<]/, ',', ','],
];

function englishJoint(gap: string, wordBefore: string, isLast: boolean): Joint {
    if (gap === '-' && !isLast) {
        return { written: '-', phraseEnd: '' };
    }
    const [, mark = '', phraseEnd = ''] = MARKS.find(([pattern]) => pattern.test(gap)) ?? [];
    if (isLast) {
        const isUnfinished = /[,;:]/.test(gap) && mark !== '.';
        return phraseEnd === '' || (phraseEnd === ',' && !isUnfinished)
            ? { written: '.', phraseEnd: '.' }
            : { written: mark, phraseEnd };
    }
    // A full stop inside a sentence comes before a speech tag, where a reader only draws breath.
    if (mark === '.' || (mark === '' && /[~～♪♡♥]["”’]/.test(gap))) {
        return gap === '.' ? SPACE : { written: ', ', phraseEnd: ',' };
    }
    const isIdleBracket = /^ ?\($/.test(gap) && DANGLING_WORDS.has(wordBefore);
    return mark === '' || isIdleBracket ? SPACE : { written: `${mark} `, phraseEnd };
}

/** Another language keeps its own punctuation and signs, and loses only quotation marks and decoration. */
export function foreignMarks(gap: string): string {
    return gap
        .replace(/(?<![。！？、…])[」』]/g, ' ')
        .replace(/[^ .,;:!?¡¿…—–'’/%‰$€£¥₩₽°+=&§()（）。、，！？：；・،؛؟।-]/g, '')
        .replace(/([!?！？,-])\1+/g, '$1')
        .replace(/ {2,}/g, ' ');
}

export function jointOf(gap: string, wordBefore: string, isLast: boolean, isEnglish: boolean): Joint {
    if (gap === ' ' && !isLast) {
        return SPACE;
    }
    const joint = englishJoint(gap, wordBefore, isLast);
    return isEnglish
        ? joint
        : { written: isLast ? foreignMarks(gap).trimEnd() : foreignMarks(gap), phraseEnd: joint.phraseEnd };
}
