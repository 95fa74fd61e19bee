// Prints the letter-to-sound error on names that training never saw: npx tsx scripts/pronunciation/score-letter-to-sound.ts [SEED]
import { createLetterToSound } from '@/narration/pronunciation/letter-to-sound';
import { isCommonWord } from '@/narration/pronunciation/lexicon';
import { hashText } from '@/utils/hash';

import { cmuEntries, trainingWords } from './lexicon-entries';
import { trainLetterToSound } from './train-letter-to-sound';

function editDistance(said: readonly string[], right: readonly string[]): number {
    let above = Array.from({ length: right.length + 1 }, (_, column) => column);
    said.forEach((phoneme, line) => {
        const row = [line + 1];
        right.forEach((wanted, column) => {
            row.push(Math.min(above[column + 1]! + 1, row[column]! + 1, above[column]! + Number(phoneme !== wanted)));
        });
        above = row;
    });
    return above[right.length]!;
}

const seed = process.argv[2] ?? '1';
const entries = cmuEntries();
const words = trainingWords(entries);
// The CMU dictionary does not mark names, so a name is any entry that is not a form of a common English word.
const heldOut = new Map(
    words.filter(
        ([word]) => !isCommonWord(entries.get(word)) && parseInt(hashText(seed, word).slice(0, 8), 16) % 10 === 0,
    ),
);
// "Smiths" would give "Smith" away.
const givesAway = (word: string) => heldOut.has(word) || heldOut.has(`${word}s`) || heldOut.has(word.replace(/s$/, ''));
const table = trainLetterToSound(words.filter(([word]) => !givesAway(word)));
const guess = createLetterToSound(table);
const guesses = Array.from(heldOut, ([word, right]) => [guess(word), right]);

console.log(`${heldOut.size} held-out names, seed ${seed}; the model takes ${Math.round(table.length / 1000)} kB`);
for (const [label, ignored] of [
    ['counting stress', /$/],
    ['ignoring stress', /\d/g],
] as const) {
    let [errors, phonemes, exact] = [0, 0, 0];
    for (const pair of guesses) {
        const [said = [], right = []] = pair.map((text) => text.replace(ignored, '').split(' '));
        const distance = editDistance(said, right);
        errors += distance;
        phonemes += right.length;
        exact += Number(distance === 0);
    }
    const [error, whole] = [errors / phonemes, exact / guesses.length].map((share) => (100 * share).toFixed(1));
    console.log(`${label}: ${error}% phoneme error, ${whole}% of names exactly right`);
}
