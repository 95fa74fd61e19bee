import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { packEntry } from '@/narration/pronunciation/lexicon';
import { packTable } from '@/narration/pronunciation/sorted-table';
import { hashText } from '@/utils/hash';

import { dependencies, devDependencies } from '../../package.json';
import { GENERATED_FOLDER, PROJECT_ROOT } from '../paths';

const FOLDER = join(GENERATED_FOLDER, 'pronunciation');
const LEXICON_FILE = join(FOLDER, 'lexicon.json');
const LETTER_TO_SOUND_FILE = join(FOLDER, 'letter-to-sound.json');
const FINGERPRINT_FILE = join(FOLDER, 'fingerprint.txt');
const SOURCE_FOLDERS = ['scripts/pronunciation', 'src/narration/pronunciation'].map((path) => join(PROJECT_ROOT, path));

async function fingerprintOfSources(): Promise<string> {
    const sources = [dependencies['cmu-pronouncing-dictionary'], devDependencies['wink-lexicon']];
    for (const folder of SOURCE_FOLDERS) {
        const names = (await readdir(folder)).filter((name) => /(?<!\.test)\.ts$/.test(name)).sort();
        sources.push(...(await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')))));
    }
    return hashText(...sources);
}

/** Makes the lexicon and the letter-to-sound model, unless those in generated/ came from the same sources. */
export async function buildPronunciationTables(): Promise<void> {
    const fingerprint = await fingerprintOfSources();
    const isBuilt = [LEXICON_FILE, LETTER_TO_SOUND_FILE, FINGERPRINT_FILE].every(existsSync);
    if (isBuilt && (await readFile(FINGERPRINT_FILE, 'utf8')) === fingerprint) {
        return;
    }
    const { lexiconEntries, trainingWords } = await import('./lexicon-entries');
    const { trainLetterToSound } = await import('./train-letter-to-sound');
    const entries = lexiconEntries();
    const lexicon = packTable(Array.from(entries, ([word, entry]) => [word, packEntry(entry)]));
    const letterToSound = trainLetterToSound(trainingWords(entries));
    await mkdir(FOLDER, { recursive: true });
    await writeFile(LEXICON_FILE, JSON.stringify(lexicon));
    await writeFile(LETTER_TO_SOUND_FILE, JSON.stringify(letterToSound));
    await writeFile(FINGERPRINT_FILE, fingerprint);
}
