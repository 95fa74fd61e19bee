import wink from 'wink-lexicon';

import { stemsOf } from '@/narration/pronunciation/endings';

const CLASS_BY_TAG: Record<string, string> = {
    NN: 'N',
    NNS: 'P',
    VB: 'V',
    VBP: 'V',
    VBZ: 'S',
    VBD: 'D',
    VBN: 'D',
    VBG: 'G',
    JJ: 'J',
    JJR: 'J',
    JJS: 'J',
};
const CLASS_BY_SENSE: Record<string, string> = { noun: 'N', verb: 'V', adj: 'J', adv: 'R' };

/** For each ending, the class that it makes of a stem's class. */
const INFLECTIONS: Record<string, Record<string, string>> = {
    s: { N: 'P', V: 'S' },
    es: { N: 'P', V: 'S' },
    ed: { V: 'D' },
    ing: { V: 'G' },
    er: { J: 'J' },
    est: { J: 'J' },
    ly: { J: 'R' },
};

function wordNetClasses(word: string): string[] {
    const senses = (wink.wnWordSenses[wink.wnWords[word] ?? -1] ?? []).map((sense) => wink.wnSenses[sense] ?? '');
    // WordNet also lists famous people and places.
    const isName = senses.every((sense) => sense === 'noun.person' || sense === 'noun.location');
    if (isName && wink.lexicon[word] === undefined && !/(er|or|ist|man|ess|ant|ent)$/.test(word)) {
        return [];
    }
    return senses.map((sense) => CLASS_BY_SENSE[sense.replace(/\..*/, '')] ?? '');
}

function inflectedClasses(word: string): string[] {
    return Object.entries(INFLECTIONS)
        .filter(([ending]) => word.endsWith(ending))
        .flatMap(([ending, made]) =>
            stemsOf(word, ending)
                .flatMap(wordNetClasses)
                .map((stem) => made[stem] ?? ''),
        );
}

/** A word's likeliest two classes, as `LexiconEntry` holds them. */
export function classesOf(word: string): string {
    // The remaining tags are those of small grammatical words, which count as adverbs here.
    const tagged = wink.lexicon[word]?.map((tag, rank) => CLASS_BY_TAG[tag] ?? (rank === 0 ? 'R' : '')) ?? [];
    const irregular = wink.wnVerbExceptions[word] && !/(s|ing)$/.test(word) ? ['D'] : [];
    const classes = new Set([...tagged, ...irregular, ...inflectedClasses(word), ...wordNetClasses(word)]);
    return [...classes].join('').padEnd(2, '-').slice(0, 2);
}
