import { cutRanges, type Paragraph, rangeOfMatch } from './paragraph';

const MARK = /(?<=[^\s[])\[(\d{1,3})\]|(?<=\S)([¹²³⁴⁵⁶⁷⁸⁹])/g;
const BODY = /^(?:\[(\d{1,3})\]|([¹²³⁴⁵⁶⁷⁸⁹]))[:.]? ?\S/;
const NUMBERED_BODY = /^(\d{1,2})[.):] \S/;
const HEADING = /^\W*(?:foot ?notes?|end ?notes?)\W*$/i;

/** Removes a typed `[2]` from its word, and silences the later paragraph that opens with `[2]`. */
export function silenceFootnotes(paragraphs: Paragraph[]): Paragraph[] {
    const markedAt = new Map<string, number[]>();
    const answered = new Map<number, Set<string>>();
    const bodies = new Set<number>();
    let isUnderHeading = false;

    paragraphs.forEach(({ text }, index) => {
        const body = BODY.exec(text) ?? (isUnderHeading ? NUMBERED_BODY.exec(text) : null);
        const label = body?.[1] ?? body?.[2];
        if (label && (isUnderHeading || markedAt.has(label))) {
            markedAt.get(label)?.forEach((at) => answered.set(at, (answered.get(at) ?? new Set<string>()).add(label)));
            markedAt.delete(label);
            bodies.add(index);
            return;
        }
        isUnderHeading = HEADING.test(text);
        if (isUnderHeading) {
            bodies.add(index);
        }
        for (const match of text.search(/[[¹²³⁴-⁹]/) < 0 ? [] : text.matchAll(MARK)) {
            const mark = match[1] ?? match[2]!;
            markedAt.set(mark, markedAt.get(mark) ?? []);
            markedAt.get(mark)!.push(index);
        }
    });

    return paragraphs.map((paragraph, index): Paragraph => {
        const labels = answered.get(index);
        if (!labels) {
            return bodies.has(index) ? { ...paragraph, role: 'unspoken' } : paragraph;
        }
        const marks = [...paragraph.text.matchAll(MARK)].filter((match) => labels.has(match[1] ?? match[2]!));
        return cutRanges(paragraph, marks.map(rangeOfMatch));
    });
}
