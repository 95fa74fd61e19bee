import { findChapterLabel } from '../../text/chapter-number';
import { pathOf } from '../addresses';
import type { ListedChapter } from '../page-reading';

export function titleNumber({ title }: ListedChapter): number {
    // "1.10" follows "1.9".
    const [, arc, part = 0] = /^#?(\d+)(?:\.(\d{1,3})\b)?/.exec(title) ?? [];
    return findChapterLabel(title)?.number ?? Number(arc) + Number(part) / 1000;
}

/** A post's date, else the last number in its address, which on most sites is an id that only grows. */
export function addressNumber({ url }: ListedChapter): number {
    const date = /\/(\d{4})\/(\d\d)\/(?:(\d\d)\/)?/.exec(url);
    const digits = date ? `${date[1]}${date[2]}${date[3] ?? '00'}` : (/#\D*(\d+)$/.exec(url)?.[1] ?? '');
    return parseFloat(
        digits || (pathOf(url).match(/\d+/g) ?? []).reverse().sort((a, b) => b.length - a.length)[0] || '',
    );
}

export function lastNumber({ url }: ListedChapter): number {
    return parseFloat(pathOf(url).match(/\d+/g)?.at(-1) ?? '');
}

export function volumeNumber({ title, url }: ListedChapter): number {
    return parseFloat(
        /\b(?:vol(?:ume)?|book|arc|v)[ ._-]{0,2}(\d{1,2})(?!\d)/i.exec(`${title} ${pathOf(url)}`)?.[1] ?? '',
    );
}

/** Above zero where more steps go up than down. Counting steps is safe where each volume starts again from 1. */
export function trend(numbers: number[]): number {
    const known = numbers.filter((number) => !Number.isNaN(number));
    return known.reduce((sum, number, index) => sum + Math.sign(number - (known[index - 1] ?? number)), 0);
}
