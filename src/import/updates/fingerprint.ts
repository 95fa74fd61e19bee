import { sentenceRanges } from '../text/sentence-ends';
import { comparable } from '../text/tidy-text';

/** A chapter's sentences, without spacing, case or punctuation. `whole` is equal for two copies of one text. */
export type Fingerprint = { sentences: Set<string>; whole: string };

export function fingerprintOf(text: string): Fingerprint {
    const sentences = text
        .split(/\n+/)
        .flatMap((paragraph) =>
            sentenceRanges(paragraph).map(({ start, end }) => comparable(paragraph.slice(start, end))),
        )
        .filter(Boolean);
    return { sentences: new Set(sentences), whole: sentences.join('') };
}

/** Whether one text is the other after edits: half the sentences of the shorter are in both. */
export function isRevisionOf(one: Fingerprint, other: Fingerprint): boolean {
    const shared = [...one.sentences].filter((sentence) => other.sentences.has(sentence)).length;
    return shared * 2 >= Math.min(one.sentences.size, other.sentences.size);
}

/** What is left where an author takes a chapter down: a few lines, and none of the story. */
export function isStubOf(replacement: Fingerprint, original: Fingerprint): boolean {
    return replacement.whole.length < Math.min(1000, original.whole.length / 4);
}
