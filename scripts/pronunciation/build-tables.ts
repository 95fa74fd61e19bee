import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { packPhonemes } from '@/narration/pronunciation/phonemes';
import { packTable } from '@/narration/pronunciation/sorted-table';

import { GENERATED_FOLDER } from '../paths';

export async function buildPronunciationTables(): Promise<void> {
    const { dictionary } = await import('cmu-pronouncing-dictionary');
    const rows = Object.entries(dictionary)
        .filter(([word]) => /^[a-z']+$/.test(word))
        .map(([word, phonemes]) => [word, packPhonemes(phonemes.replace(/ #.*/, ''))] as const);
    await mkdir(join(GENERATED_FOLDER, 'pronunciation'), { recursive: true });
    await writeFile(join(GENERATED_FOLDER, 'pronunciation/words.json'), JSON.stringify(packTable(rows)));
}
