import fc from 'fast-check';
import { expect, test } from 'vitest';

import { loadNarrator } from '@/narration/load-narrator';
import { walkScript } from '@/narration/walk-script';

import { createStoryLines } from './story-lines';

const PIECES = [
    'She ran',
    'Dr. Vale',
    '120 men',
    '$4.50',
    '“Stop!”',
    'he said',
    '.',
    ',',
    '?',
    '…',
    '—',
    '\n\n',
    '* * *',
    '[HP: 3/10]',
    '龍',
];
const texts = fc.array(fc.constantFrom(...PIECES), { maxLength: 30 }).map((pieces) => pieces.join(' '));

test('from any offset, the lines say each remaining word once, and the last one ends the chapter', async () => {
    const lines = createStoryLines({ narrator: await loadNarrator(), language: 'en', dictionary: [] });
    const saidWords = ({ words }) => words.filter(({ said }) => said.length > 0);

    const property = fc.property(texts, fc.nat(200), (text, offset) => {
        const chapter = { title: 'One', text, marks: [] };
        const walked = [];
        for (let line = lines.textAt(chapter, offset); line; line = lines.after(line)) {
            walked.push(line);
        }
        const expected = [...walkScript(lines.scriptOf(chapter))].flatMap(saidWords).filter(({ end }) => end > offset);
        expect(walked.flatMap(({ said }) => saidWords(said)).map(({ start }) => start)).toEqual(
            expected.map(({ start }) => start),
        );
        expect(walked.map(({ endsChapter }) => endsChapter)).toEqual(walked.map((line) => line === walked.at(-1)));
    });
    fc.assert(property, { seed: 11, numRuns: 200 });
});
