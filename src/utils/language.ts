/** The spec's test for whether the neural voices and the English reading rules apply. */
export function isEnglish(language: string): boolean {
    return language.toLowerCase().startsWith('en');
}
