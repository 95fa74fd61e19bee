import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { withS } from '@/narration/pronunciation/endings';
import { type Heteronym, ROLES } from '@/narration/pronunciation/heteronyms/model';
import { readStrictRespelling } from '@/narration/pronunciation/sound-spelling';

/** readings.json: each word's readings by name, and each reading's accepted forms in ARPAbet. */
export type PublishedReadings = Record<string, Record<string, string[]> | undefined>;

const ROLE_WITH_S: Record<string, string> = { N: 'P', V: 'S' };

export function linesOf(name: string): string[] {
    return readFileSync(join(__dirname, name), 'utf8')
        .split(/\r?\n/)
        .filter((line) => line !== '' && !line.startsWith('#'));
}

function readLine(line: string, published: PublishedReadings): [string, Heteronym] {
    const [listed = '', like] = line.split(' like ');
    const [word = '', ...fields] = listed.split(' ');
    const forms = Object.values(published[word] ?? {});
    const parts = fields.map((field) => field.split(':'));
    const senses = parts.flatMap(([roles = ''], reading) =>
        Array.from(roles, (role) => ({ reading, role: ROLES.indexOf(role), bias: 0 })),
    );
    const readings = parts.map(([, respelling = '', sounds], reading) => {
        const phonemes = sounds ? readStrictRespelling(sounds) : forms[reading]?.[0];
        if (!phonemes) {
            throw new Error(`Reading ${reading + 1} of "${word}" has no phonemes.`);
        }
        return { phonemes, respelling: respelling.replace('=', '') };
    });
    const hasTopics = new Set(senses.map(({ role }) => role)).size < senses.length;
    return [word, { family: like ?? word, hasTopics, readings, senses }];
}

const spellWithS = (spelling: string) => spelling + (/(s|z|sh)$/.test(spelling) ? 'es' : 's');

function inflected(heteronym: Heteronym): Heteronym | undefined {
    const senses = heteronym.senses.flatMap((sense) => {
        const role = ROLE_WITH_S[ROLES.charAt(sense.role)];
        return role ? [{ ...sense, role: ROLES.indexOf(role) }] : [];
    });
    const readings = heteronym.readings.map(({ phonemes, respelling }) => ({
        phonemes: withS(phonemes),
        respelling: respelling && spellWithS(respelling),
    }));
    return new Set(senses.map(({ reading }) => reading)).size > 1 ? { ...heteronym, readings, senses } : undefined;
}

/** Their -s forms have one reading, which the lexicon holds. */
const SETTLED_BY_LEXICON = new Set(['houses', 'mouths', 'leads', 'mates', 'sakes', 'affects', 'produces']);

/** Every heteronym, with all biases at zero. */
export function readInventory(published: PublishedReadings): Map<string, Heteronym> {
    const inventory = new Map(linesOf('senses.txt').map((line) => readLine(line, published)));
    for (const [word, heteronym] of [...inventory]) {
        const [plural, entry] = [spellWithS(word), inflected(heteronym)];
        if (entry && !inventory.has(plural) && !SETTLED_BY_LEXICON.has(plural)) {
            inventory.set(plural, entry);
        }
    }
    return inventory;
}
