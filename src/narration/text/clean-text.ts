import type { TextRange } from '@/models/text-range';

/** Stands for a hyphen at the end of a wrapped line, which may or may not belong to the word. */
export const WRAP_HYPHEN = '\u2010';

/** A stretch of text with single spaces and no invisible characters, and the way back to the page's offsets. */
export type CleanText = {
    text: string;
    sourceStart(offset: number): number;
    toSource(range: TextRange): TextRange;
    fromSource(offset: number): number;
};

// Joiners spell words in Arabic and Indic scripts, so they stay there.
const INVISIBLE = String.raw`\x1b\[[\d;]{0,16}m|[\u00ad\u034f\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff\0-\x08\x0e-\x1f\x7f]|(?<![\u0600-\u0dff])[\u200c\u200d]`;
const SPACE = String.raw`[\t-\r \u0085\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u2800\u3000\u3164]`;
// Unicode has no decomposition for small capitals, and no small capital X.
const SMALL_CAPITALS = 'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘꞯʀꜱᴛᴜᴠᴡʏᴢ';
const THEIR_LETTERS = 'abcdefghijklmnopqrstuvwyz';
const STYLED = String.raw`[${SMALL_CAPITALS}\uff10-\uff19\uff21-\uff3a\uff41-\uff5a％＋／＄＆＊\ufb00-\ufb06\u2160-\u216f]|\ud835[\udc00-\udfff]`;
const UNTIDY = new RegExp(
    [
        String.raw`(?<=[A-Za-zÀ-ɏ])([-\u00ad\u2010] {0,3}(?:\r\n?|\n)[ \t]{0,8})(?=[a-zß-ÿ])`,
        String.raw`((?:${INVISIBLE})+)`,
        String.raw`(${SPACE}(?:${SPACE}|${INVISIBLE})+|(?! )${SPACE})`,
        String.raw`([\u2010\u2011]|(?<=[A-Za-z])[ʼ´\x60](?=[a-z]))`,
        STYLED,
    ].join('|'),
    'g',
);

function tidy([found, wrapHyphen, invisible, space, lookalike]: RegExpMatchArray): string {
    if (wrapHyphen) {
        return wrapHyphen.startsWith('\u00ad') ? '' : WRAP_HYPHEN;
    }
    if (lookalike) {
        return /[\u2010\u2011]/.test(lookalike) ? '-' : '’';
    }
    if (invisible) {
        return '';
    }
    return space ? ' ' : (THEIR_LETTERS[SMALL_CAPITALS.indexOf(found)] ?? found.normalize('NFKC'));
}

/** The first index whose value is at least `wanted`. */
export function firstAtLeast(length: number, valueAt: (index: number) => number, wanted: number): number {
    let [low, high] = [0, length];
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (valueAt(middle) < wanted) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

function hide(raw: string, start: number, end: number): string {
    const hidden = raw.slice(Math.max(0, start), Math.max(0, end));
    return raw.slice(0, Math.max(0, start)) + '\u200b'.repeat(hidden.length) + raw.slice(Math.max(0, end));
}

/** The `omitted` ranges of `source` are left out as if they were invisible. */
export function cleanText(source: string, range: TextRange, omitted: readonly TextRange[] = []): CleanText {
    const raw = omitted
        .reduce(
            (left, { start, end }) => hide(left, start - range.start, end - range.start),
            source.slice(range.start, range.end),
        )
        .trimEnd();
    // From each of these places on, clean and source offsets run side by side.
    const steps = [{ clean: 0, source: range.start, sourceEndBefore: range.start }];
    let text = '';
    let copied = 0;
    for (const match of raw.matchAll(UNTIDY)) {
        text += raw.slice(copied, match.index);
        const replacement = text === '' && match[3] ? '' : tidy(match);
        copied = match.index + match[0].length;
        const end = range.start + copied;
        // Each character that a ligature or numeral becomes points at the one that it came from.
        for (let extra = 1; extra < replacement.length; extra++) {
            steps.push({ clean: text.length + extra, source: range.start + match.index, sourceEndBefore: end });
        }
        text += replacement;
        steps.push({ clean: text.length, source: end, sourceEndBefore: replacement ? end : range.start + match.index });
    }
    text = (text + raw.slice(copied)).trimEnd();

    const firstStepFrom = (offset: number) => firstAtLeast(steps.length, (at) => steps[at]?.clean ?? 0, offset);
    const sourceStart = (offset: number) => {
        const step = steps[firstStepFrom(offset + 1) - 1];
        return step ? step.source + offset - step.clean : range.start;
    };
    const sourceEnd = (offset: number) => {
        const step = steps[firstStepFrom(offset)];
        return step?.clean === offset ? step.sourceEndBefore : sourceStart(offset);
    };
    return {
        text,
        sourceStart,
        toSource: ({ start, end }) => ({ start: sourceStart(start), end: sourceEnd(end) }),
        fromSource: (offset) => firstAtLeast(text.length, sourceStart, offset),
    };
}
