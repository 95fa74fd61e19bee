import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Credit } from '@/models/credit';

import { dependencies } from '../package.json';
import { GENERATED_FOLDER, PROJECT_ROOT } from './paths';

/** Build tools whose data ends up in the app's pronunciation tables. */
const DATA_PACKAGES = ['wink-lexicon'];

function creditFor(name: string): Credit {
    const folder = join(PROJECT_ROOT, 'node_modules', name);
    const { license, homepage } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as Record<
        string,
        string
    >;
    const texts = readdirSync(folder, { withFileTypes: true })
        .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
        .map((file) => readFileSync(join(folder, file.name), 'utf8').trim());
    const text =
        texts.join('\n\n') || `The package holds no licence file. Its terms are at ${homepage ?? 'its source'}.`;
    return { name, licence: license ?? '', text };
}

/** Writes what the Licences screen shows, from the installed packages' own files. */
export function listLicences(): void {
    const names = [...new Set([...Object.keys(dependencies), ...DATA_PACKAGES])].sort();
    mkdirSync(GENERATED_FOLDER, { recursive: true });
    writeFileSync(join(GENERATED_FOLDER, 'licences.json'), JSON.stringify(names.map(creditFor)));
}
