import type { Element } from 'domhandler';

import { UNSPACED_LETTERS } from '../../text/count-words';
import { isPlainElement, isText, namesOf, textOf } from '../dom';
import type { LineWriter } from './line-writer';

const UNSPACED = new RegExp(`[${UNSPACED_LETTERS}]`);
const LATIN = /[A-Za-z]/;
const LONGEST_RUBY_WORD = 8;
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const TAKES_A_POWER = /(?:\d ?(?:[kcm]?m|ft|in|mi)|\d|\/s|mc|\b[b-z])$/;

function writeGloss(writer: LineWriter, spoken: string, shown: string): void {
    writer.write(spoken);
    writer.openSpan('unspoken');
    writer.write(` (${shown})`);
    writer.closeSpan();
}

/** A word's characters may each have a ruby of their own, so a few are passed over. */
function textBeside(ruby: Element, side: 'prev' | 'next'): string {
    let node = ruby[side];
    for (let passed = 0; node && !isText(node) && passed < LONGEST_RUBY_WORD; passed++) {
        node = node[side];
    }
    return node && isText(node) ? node.data : '';
}

/** A word with ruby is said once. A reading aid goes, and a gloss in Latin text is shown beside the word. */
export function writeRuby(writer: LineWriter, ruby: Element): void {
    const parts = ruby.children.filter(isPlainElement);
    const gloss = parts.flatMap((part) => (part.name === 'rt' ? [textOf(part)] : [])).join(' ');
    const base = ruby.children
        .map((child) => {
            const isBase = isPlainElement(child) && !/^r(?:[pt]|tc)$/.test(child.name);
            return isBase ? textOf(child) : isText(child) ? child.data : '';
        })
        .join('');
    const isInLatinText = LATIN.test(
        writer.tail.slice(-4) + textBeside(ruby, 'prev').slice(-4) + textBeside(ruby, 'next').slice(0, 4),
    );
    if (!LATIN.test(gloss) || (UNSPACED.test(base) && !isInLatinText)) {
        writer.write(base);
    } else if (UNSPACED.test(base)) {
        writeGloss(writer, gloss, base.trim());
    } else {
        writeGloss(writer, base, gloss);
    }
}

/** Writes a power such as m², skips a footnote's mark, and returns false for other raised text. */
export function writeSuperscript(writer: LineWriter, sup: Element): boolean {
    const text = textOf(sup);
    const isLinked = sup.children.some((child) => isPlainElement(child) && child.name === 'a');
    if (!isLinked && /^\d+$/.test(text) && TAKES_A_POWER.test(writer.tail.slice(-8))) {
        writer.write([...text].map((digit) => SUPERSCRIPTS.charAt(Number(digit))).join(''));
        return true;
    }
    const isMark = /^[[(]?(?:\d{1,3}|[*†‡]+)[\])]?$/.test(text) || (isLinked && text.length < 8);
    if (isMark) {
        writer.writeNoteMark(text);
    }
    return isMark;
}

/** A link to a footnote, or from a footnote back to its place. */
export function isFootnoteLink(href: string, text: string): boolean {
    return href.includes('#') && /^(?:\[\w{1,3}\]|[*†‡↩↑^][\ufe0e\ufe0f]?)$/.test(text)
        ? true
        : /#_?(?:fn|ftn|foot|note|endnote|cite)/i.test(href) && /^\(?\d{1,3}\)?$/.test(text);
}

/** The letter that a picture of a drop cap stands for. */
export function dropCapOf(image: Element): string {
    const alt = image.attribs.alt ?? '';
    return /^["“‘]?\p{Lu}$/u.test(alt) || (alt.length < 4 && /drop-?cap/i.test(namesOf(image))) ? alt : '';
}

export function isDividerImage({ attribs }: Element): boolean {
    return /divider|separator|scene.?break|ornament/i.test(
        `${attribs.class} ${attribs.alt} ${attribs.src?.slice(-60)}`,
    );
}
