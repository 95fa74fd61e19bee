import { cutRanges, type Paragraph, rangeOfMatch } from './paragraph';

// A raised digit after a number, a unit or a lone letter is a power.
const MARK =
    /(?<=[^\s[]|[a-z.,!?”"] )\[(\d{1,3})\]|(?<=[a-z.,!?”"])\((\d{1,2})\)|(?<=\S)(?<!\d|\d ?(?:[kcm]?m|ft|in|mi)|\/s|\b(?:[kcm]m|mc|[b-z]))([¹²³⁴⁵⁶⁷⁸⁹])/g;
const MAY_HAVE_MARK = /[[(]\d|[¹²³⁴-⁹]/;
const BODY = /^(?:\[(\d{1,3})\]|([¹²³⁴⁵⁶⁷⁸⁹]))[:.]? ?\S/;
const NUMBERED_BODY = /^\(?(\d{1,2})(?:[.):]| [-–]) \S/;
const HEADING = /^\W*(?:foot ?notes?|end ?notes?)\W*$/i;

function labelOf(match: RegExpExecArray | null): string | undefined {
    return match?.slice(1).find(Boolean)?.normalize('NFKC');
}

/** Where the numbered lines that close the text begin. Anywhere else, such lines are a list or a menu in the story. */
function closingListStart(paragraphs: Paragraph[]): number {
    const isNumbered = ({ text }: Paragraph) => BODY.test(text) || NUMBERED_BODY.test(text);
    let start = paragraphs.length;
    // A farewell or a second paragraph of a footnote may lie among them.
    for (let index = start - 1; index >= Math.max(0, start - 3); index--) {
        start = isNumbered(paragraphs[index]!) ? index : start;
    }
    return start;
}

/** Removes a `[2]` from its word, and silences the later paragraph that opens with that number. */
export function silenceFootnotes(paragraphs: Paragraph[]): Paragraph[] {
    const markedAt = new Map<string, number[]>();
    /** Labels whose mark cannot be a level, a slot or a count. */
    const certain = new Set<string>();
    const answered = new Map<number, Set<string>>();
    const bodies = new Set<number>();
    const closingList = closingListStart(paragraphs);
    let isUnderHeading = false;

    function mark(label: string, index: number, isCertain: boolean): void {
        markedAt.set(label, markedAt.get(label) ?? []);
        markedAt.get(label)!.push(index);
        if (isCertain) {
            certain.add(label);
        }
    }

    paragraphs.forEach(({ text, noteMarks }, index) => {
        const isClosing = index >= closingList && text.split(' ', 4).length > 3;
        const label = labelOf(BODY.exec(text) ?? (isUnderHeading || isClosing ? NUMBERED_BODY.exec(text) : null));
        if (label && (isUnderHeading || certain.has(label) || (isClosing && markedAt.has(label)))) {
            markedAt.get(label)?.forEach((at) => answered.set(at, (answered.get(at) ?? new Set<string>()).add(label)));
            markedAt.delete(label);
            certain.delete(label);
            bodies.add(index);
            return;
        }
        isUnderHeading = HEADING.test(text);
        if (isUnderHeading) {
            bodies.add(index);
        }
        noteMarks?.forEach((removed) => mark(removed, index, true));
        for (const match of MAY_HAVE_MARK.test(text) ? text.matchAll(MARK) : []) {
            mark(labelOf(match)!, index, !match[2] && text[match.index - 1] !== ' ');
        }
    });

    return paragraphs.map((paragraph, index): Paragraph => {
        const labels = answered.get(index);
        if (!labels) {
            return bodies.has(index) ? { ...paragraph, role: 'unspoken' } : paragraph;
        }
        const marks = [...paragraph.text.matchAll(MARK)].filter((match) => labels.has(labelOf(match)!));
        return cutRanges(paragraph, marks.map(rangeOfMatch));
    });
}
