import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
    lastContentFeature,
    nextWordFeature,
    previousWordFeature,
    topicFeature,
} from '@/narration/pronunciation/heteronyms/features';
import { tokenize } from '@/narration/text/tokens';

import { linesOf, type PublishedReadings } from './inventory';

export type Place = { tokens: string[]; index: number };
export type Example = Place & { word: string; reading: number };
/** A context that calls for one role, whatever word fills it. */
export type Frame = Place & { role: string };
/** A feature that starts out in favour of a reading. */
export type Cue = { word: string; reading: number; feature: string; weight: number };

const CUE_KINDS: Record<string, { featureOf: (word: string) => string; weight: number }> = {
    '~': { featureOf: topicFeature, weight: 2 },
    '>': { featureOf: nextWordFeature, weight: 3.5 },
    '<<': { featureOf: lastContentFeature, weight: 2.5 },
    '<': { featureOf: previousWordFeature, weight: 3 },
};

function placeAt(text: string, offset: number): Place {
    const tokens = tokenize(text);
    return { tokens: tokens.map((token) => token.text), index: tokens.findIndex((token) => token.end > offset) };
}

/** Puts `word` in the sentence's blank. A blank written as ^ takes a capital. */
function fillBlank(sentence: string, word: string): Place {
    const capitalised = word.replace(/./, (letter) => letter.toUpperCase());
    const offset = sentence.search(/[_^]/);
    if (offset < 0) {
        throw new Error(`This example has no blank: ${sentence}`);
    }
    return placeAt(sentence.replace('_', word).replace('^', capitalised), offset);
}

/** Each line under the `@ ...` heading before it. A line may hold several sentences, parted by " | ". */
function sectionsOf(name: string): { heading: string[]; line: string }[] {
    let heading: string[] = [];
    return linesOf(name).flatMap((line) => {
        if (line.startsWith('@')) {
            heading = line.slice(1).split(' ');
            return [];
        }
        return line.split(' | ').map((part) => ({ heading, line: part }));
    });
}

export function readWikipediaExamples(folder: string, published: PublishedReadings): Example[] {
    return readFileSync(join(folder, 'heteronyms-wiki-train.jsonl'), 'utf8')
        .split('\n')
        .filter(Boolean)
        .map((line) => {
            const { text, start, word, reading } = JSON.parse(line) as Record<'text' | 'word' | 'reading', string> & {
                start: number;
            };
            return { ...placeAt(text, start), word, reading: Object.keys(published[word] ?? {}).indexOf(reading) };
        });
}

export function readFictionExamples(): { examples: Example[]; cues: Cue[] } {
    const examples: Example[] = [];
    const cues: Cue[] = [];
    for (const { heading, line } of ['meanings.txt', 'grammar.txt'].flatMap(sectionsOf)) {
        const [word = '', position] = heading;
        const reading = Number(position) - 1;
        const [mark = '', ...words] = line.split(' ');
        const kind = CUE_KINDS[mark];
        if (kind) {
            cues.push(...words.map((cue) => ({ word, reading, feature: kind.featureOf(cue), weight: kind.weight })));
            continue;
        }
        const place = fillBlank(line, word);
        examples.push({ ...place, word: place.tokens[place.index]?.toLowerCase().replace(/'.*/, '') ?? word, reading });
    }
    return { examples, cues };
}

export function readFrames(): Frame[] {
    return sectionsOf('frames.txt').map(({ heading: [role = ''], line }) => ({ ...fillBlank(line, 'word'), role }));
}
