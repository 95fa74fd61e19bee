import { MAX_PAGE_BYTES } from '../fetch/page-transport';
import { ImportError } from '../import-error';

const MAX_CHAPTERS = 20_000;
/** Open tags at once. Pages that never close their paragraphs' tags stay well below it. */
export const MAX_NESTING = 5000;

export function checkByteSize(bytes: number, what: 'page' | 'text'): void {
    if (bytes > MAX_PAGE_BYTES) {
        throw new ImportError('too-large', `The ${what} is over ${MAX_PAGE_BYTES / 2 ** 20} MB.`);
    }
}

/** Measures text as UTF-8, which takes one to three bytes for each UTF-16 unit. */
export function checkTextSize(text: string): void {
    checkByteSize(text.length, 'text');
    if (text.length * 3 > MAX_PAGE_BYTES) {
        checkByteSize(new TextEncoder().encode(text).length, 'text');
    }
}

export function checkChapterCount(count: number): void {
    if (count > MAX_CHAPTERS) {
        throw new ImportError('too-large', `The story has more than ${MAX_CHAPTERS.toLocaleString('en')} chapters.`);
    }
}
