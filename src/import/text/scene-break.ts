import { type Paragraph, plainParagraph } from './paragraph';

export const PLAIN_BREAK = '* * *';

const LONGEST_BREAK = 200;
const LONGEST_ORNAMENT = 24;
const HAS_WORD = /[1-9a-np-wyzA-NP-WYZ\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u3041-\u30fa\u3400-\ud7af\uff10-\uff5a]/;
// A silent line of dialogue, such as “……” or ?!, is a beat and not a change of scene.
const SILENCE = /^["“”‘’'«»「」『』()[\]]|^[.…。?!？！\s]+$/;
const LETTER_PATTERN = /[-~=*_:.•·][oO0xX]|^(?:[oO0]?(?:oO|o0)[oO0]+|[xX]{3,}|(?:[oOxX0] ){2,}[oOxX0])$/;
const SPELLED_OUT = /^\W*(?:line|scene|page) ?break\W*$/i;

/** Whether a paragraph is only decoration, such as `* * *`, `◇◇◇` or `-oOo-`. */
export function isSceneBreak(text: string): boolean {
    if (text.length > LONGEST_BREAK) {
        return false;
    }
    if (HAS_WORD.test(text)) {
        return SPELLED_OUT.test(text);
    }
    if (/[oOxX0]/.test(text)) {
        return LETTER_PATTERN.test(text) && !SILENCE.test(text);
    }
    return !SILENCE.test(text) && !/[\ud800-\udfff\ufe0f]/.test(text);
}

/** A short ornament is kept. One drawn with letters, or too long for a phone's line, becomes the plain one. */
export function sceneBreak(written: string): Paragraph {
    const isOrnament = written.length <= LONGEST_ORNAMENT && !/[A-Za-z0]/.test(written);
    return { ...plainParagraph(isOrnament ? written : PLAIN_BREAK), role: 'sceneBreak' };
}
