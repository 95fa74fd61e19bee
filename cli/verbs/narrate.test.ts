import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test, vi } from 'vitest';
import { WaveFile } from 'wavefile';

import { PAUSES } from '@/voices/expression/expression-table';

import { runNarrate } from './narrate';

const folder = mkdtempSync(join(tmpdir(), 'narrate-'));
const out = join(folder, 'out.wav');
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, text) {
    writeFileSync(join(folder, name), text);
    return join(folder, name);
}

async function narrate(text, options = {}) {
    const write = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
    try {
        await runNarrate(saved('chapter.txt', text), { out, voice: 'kristin', ...options });
        return JSON.parse(write.mock.calls[0][0]);
    } finally {
        write.mockRestore();
    }
}

test('it writes 16-bit mono, with times that match the file', async () => {
    const { seconds, sentences, text } = await narrate('The gate shut. “Run!” she screamed.', { plain: true });
    const wav = new WaveFile(readFileSync(out));

    expect(wav.fmt).toMatchObject({ numChannels: 1, sampleRate: 22_050, bitsPerSample: 16 });
    expect(wav.getSamples().length / 22_050).toBeCloseTo(seconds, 3);
    expect(sentences[1].from - sentences[0].to).toBeCloseTo(PAUSES.sentence, 3);
    const [run] = sentences[1].words;
    expect([text.slice(run.start, run.end), run.mood]).toEqual(['Run', 'shout']);
    expect(Math.max(...wav.getSamples().slice(run.from * 22_050, run.to * 22_050))).toBeGreaterThan(2000);
});

test('the dictionary changes what is said', async () => {
    const dictionary = saved(
        'words.json',
        JSON.stringify([{ term: 'Bo', phonetic: 'bar-THOL-oh-myoo', caseSensitive: false }]),
    );
    const lengthOfName = ({ sentences: [{ words }] }) => words[0].to - words[0].from;
    expect(lengthOfName(await narrate('Bo is here.', { dictionary }))).toBeGreaterThan(
        1.5 * lengthOfName(await narrate('Bo is here.')),
    );
});

test('bad input is refused by its cause', async () => {
    await expect(narrate('Hello.', { voice: 'nobody' })).rejects.toThrow('Choose from kristin, john, ljspeech');
    await expect(narrate('Hello.', { dictionary: saved('bad.json', '[{"term": "a"}]') })).rejects.toThrow('0.phonetic');
    await expect(narrate('Hello.', { out: join(folder, 'chapter.txt') })).rejects.toThrow('would overwrite');
    const french = 'Le phare était éteint depuis trois nuits, et personne au village ne voulait dire pourquoi.';
    await expect(narrate(french)).rejects.toThrow('read only English');
});
