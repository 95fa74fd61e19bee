import type { Chapter } from '@/models/chapter';
import { isEnglish } from '@/utils/language';

import { usualSeconds } from '../usual-pace';

/** A `short` stretch is passed over with a notice. A `long` one stops the reading, so that it is not marked as heard. */
export type Unreadable = 'short' | 'long' | null;

// What a page decoded with the wrong character set is left with: replacement and private-use characters.
const GARBLED = /[\ufffd\ue000-\uf8ff]/g;
const GARBLED_OR_NOT_LATIN = /[\ufffd\ue000-\uf8ff]|(?![\0-ɏḀ-ỿ])\p{L}/gu;
const CLAUSE = /[^\n.!?。！？]{1,200}/g;
const LONGEST_PASSED_SECONDS = 30;

/** The text without what the language's voices may leave out: an English voice need not say any other script. */
export function readablePart(text: string, language: string): string {
    return text.normalize('NFKC').replace(isEnglish(language) ? GARBLED_OR_NOT_LATIN : GARBLED, '');
}

/** The clauses from `offset` on that are meant to be said, without their spaces. */
function* clausesFrom({ text, marks }: Pick<Chapter, 'text' | 'marks'>, offset: number): Generator<string> {
    const clauses = new RegExp(CLAUSE);
    clauses.lastIndex = offset;
    for (let match = clauses.exec(text); match; match = clauses.exec(text)) {
        const { index, 0: clause } = match;
        const isUnspoken = marks.some(
            ({ kind, start, end }) => kind === 'unspoken' && start <= index && end >= index + clause.length,
        );
        if (!isUnspoken && /[\p{L}\p{N}\ufffd]/u.test(clause)) {
            yield clause.normalize('NFKC').replace(/\s/g, '');
        }
    }
}

/** Whether the text goes on from `offset` with a stretch that is at least half garbled, or in another script. */
export function unreadableAt(chapter: Pick<Chapter, 'text' | 'marks'>, offset: number, language: string): Unreadable {
    const stretch = { length: 0, readable: 0, lostSeconds: 0 };
    let found: Unreadable = null;
    for (const clause of clausesFrom(chapter, offset)) {
        const readable = readablePart(clause, language);
        stretch.length += clause.length;
        stretch.readable += readable.length;
        stretch.lostSeconds += usualSeconds(clause) - usualSeconds(readable);
        if (stretch.readable * 2 > stretch.length) {
            break;
        }
        if (stretch.lostSeconds > LONGEST_PASSED_SECONDS || stretch.length * 2 > chapter.text.length) {
            return 'long';
        }
        found = 'short';
    }
    return found;
}
