import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { program } from 'commander';

import { createHeteronymResolver } from '@/narration/pronunciation/heteronyms/resolver';

import { PROJECT_ROOT } from '../paths';
import { type Example, readFictionExamples, readFrames, readWikipediaExamples } from './heteronyms/examples';
import { type PublishedReadings, readInventory } from './heteronyms/inventory';
import { trainModel } from './heteronyms/train-model';
import { lexiconEntries } from './lexicon-entries';

const MODEL_FILE = join(PROJECT_ROOT, 'src/narration/pronunciation/heteronyms/trained-model.json');
const FOLDS = 5;

function run(folder: string, { check }: { check?: boolean }): void {
    const published = JSON.parse(readFileSync(join(folder, 'readings.json'), 'utf8')) as PublishedReadings;
    const entries = lexiconEntries();
    const lexicon = (spelling: string) => entries.get(spelling);
    const inventory = readInventory(published);
    const wikipedia = readWikipediaExamples(folder, published);
    const { examples: fiction, cues } = readFictionExamples();

    const isHeldOut = (_: Example, index: number) => Boolean(check) && index % FOLDS === 0;
    const kept = (examples: Example[]) => examples.filter((example, index) => !isHeldOut(example, index));
    const material = { wikipedia: kept(wikipedia), fiction: kept(fiction), frames: readFrames(), cues };
    const model = trainModel(inventory, material, lexicon);
    console.log(`${inventory.size} words, ${Math.round(JSON.stringify(model).length / 1000)} kB`);
    if (!check) {
        writeFileSync(MODEL_FILE, `${JSON.stringify(model, null, 2)}\n`);
        return;
    }

    const heteronymAt = createHeteronymResolver(model, lexicon);
    for (const [name, examples] of Object.entries({ wikipedia, fiction })) {
        const heldOut = examples.filter(isHeldOut);
        const right = heldOut.filter(({ tokens, index, word, reading }) =>
            heteronymAt(tokens, index)?.phonemes.startsWith(inventory.get(word)?.readings[reading]?.phonemes ?? '?'),
        );
        console.log(`${name}: ${((100 * right.length) / heldOut.length).toFixed(1)}% of ${heldOut.length} held out`);
    }
}

program
    .description('Trains the heteronym model.')
    .argument('<folder>', 'holds heteronyms-wiki-train.jsonl and readings.json')
    .option('--check', 'hold out a fifth of the examples and print the accuracy on them, saving nothing')
    .action(run)
    .parse();
