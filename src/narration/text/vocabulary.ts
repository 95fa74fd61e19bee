export function wordSet(words: string): ReadonlySet<string> {
    return new Set(words.trim().split(/\s+/));
}

/** Reads "key:value, key:value". A Map, because a text may hold the word "constructor". */
export function wordMap(pairs: string): ReadonlyMap<string, string> {
    return new Map(
        pairs
            .trim()
            .split(/,\s+/)
            .map((pair) => pair.split(':') as [string, string]),
    );
}

/** A regular verb or noun with its endings. Forms that English lacks, such as "stabed", are harmless. */
function formsOf(stem: string): string[] {
    const last = stem.slice(-1);
    const trunk = stem.slice(0, -1);
    if (last === 'e') {
        return [stem, `${stem}s`, `${stem}d`, `${trunk}ing`, `${stem}ing`];
    }
    if (/[^aeiou]y$/.test(stem)) {
        return [stem, `${trunk}ies`, `${trunk}ied`, `${stem}ing`];
    }
    const plural = /(?:s|x|z|ch|sh|o)$/.test(stem) ? `${stem}es` : `${stem}s`;
    if (!/(?:^|[^aeiou]|qu)[aeiou][bdglmnprt]$/.test(stem)) {
        return [stem, plural, `${stem}ed`, `${stem}ing`];
    }
    // One syllable always doubles: "scarred" is not "scared".
    const doubled = [stem, plural, `${stem}${last}ed`, `${stem}${last}ing`];
    return /[aeiou][^aeiou]+[aeiou]/.test(stem) ? [...doubled, `${stem}ed`, `${stem}ing`] : doubled;
}

export function inflectedSet(stems: string): ReadonlySet<string> {
    return new Set(stems.trim().split(/\s+/).flatMap(formsOf));
}

/** One pattern for whole words and phrases in lower-case text. The choices are parted by commas and may be patterns. */
export function anyPhrase(phrases: string, flags = ''): RegExp {
    return new RegExp(`\\b(?:${phrases.trim().split(/,\s+/).join('|')})(?![a-z'])`, flags);
}

/** Words that are capitalised only because a sentence starts with them. */
export const SENTENCE_STARTERS = wordSet(`
    a about after again ah all almost already also although an and another any anyone anything anyway are as at because
    before besides both but by can can't could couldn't did didn't do does doesn't don't each either even eventually
    every everybody everyone everything finally for from had has have he he'd he'll he's her here his how however i i'd
    i'll i'm i've if in instead is isn't it it'll it's its just later let let's like many maybe meanwhile more most my
    neither never no nobody none nor not nothing now of oh okay on once one only or our perhaps please right she she'd
    she'll she's should since so some somebody somehow someone something sometimes soon sorry still such suddenly that
    that's the their then there there's these they they'd they'll they're this those though to too two unfortunately
    unless until wait was we we'd we'll we're we've well were what what's whatever when where which while who why with
    without would yeah yes yet you you'd you'll you're you've your
`);

/** Words that a sentence hardly ever ends with. */
export const DANGLING_WORDS = wordSet(`
    a an and are as at be because but by called for from had has have he's her his i i'm if in into is it's its just like
    my named of on or our she's than that that's the their to uh um er was were with you're your
`);
