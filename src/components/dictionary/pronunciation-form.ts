import type { DictionaryEntry, Pronunciation } from '@/models/dictionary-entry';

export type PronunciationErrors = { term?: string; phonetic?: string };

function covers(entry: Pronunciation, term: string): boolean {
    return entry.caseSensitive ? entry.term === term : entry.term.toLowerCase() === term.toLowerCase();
}

/** The entry that says how `term` is spoken. A case-sensitive one comes first. */
export function findEntry(entries: DictionaryEntry[], term: string): DictionaryEntry | undefined {
    const covering = entries.filter((entry) => covers(entry, term));
    return covering.find((entry) => entry.caseSensitive) ?? covering[0];
}

export async function checkPronunciation(
    draft: Pronunciation,
    others: DictionaryEntry[],
): Promise<{ pronunciation?: Pronunciation; errors: PronunciationErrors }> {
    // Loaded here, so that starting the app does not load zod.
    const { pronunciationSchema } = await import('@/models/dictionary-entry');
    const { data, error } = pronunciationSchema.safeParse(draft);
    if (error) {
        return { errors: Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])) };
    }
    const twin = others.find((other) => other.caseSensitive === data.caseSensitive && covers(other, data.term));
    if (twin) {
        return { errors: { term: `“${twin.term}” is already in the dictionary, as ${twin.phonetic}.` } };
    }
    return { pronunciation: data, errors: {} };
}
