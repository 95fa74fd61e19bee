/** At speed 1.0, pauses included. */
export const CHARACTERS_PER_SECOND = 15.5;

// A character of these languages is a whole syllable.
const SYLLABIC = /^(zh|ja|ko)\b/i;
const SYLLABLES_PER_SECOND = 6;

export function usualPace(language: string): number {
    return SYLLABIC.test(language) ? SYLLABLES_PER_SECOND : CHARACTERS_PER_SECOND;
}
