import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import * as runtime from 'onnxruntime-node';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createWorld } from '@/playback/testing/listening-world';

import { nodeModels } from '../../../scripts/voices/node-models';
import { preparedFile, prepareVoice } from '../../../scripts/voices/prepare-voice';
import { SAMPLE_RATE } from '../voice';
import { createNeuralVoice } from './create-neural-voice';
import { openSession } from './model-session';
import { requestFor, sentenceOf, soundOf, take } from './testing/real-voice';
import { CHARACTER_VOICES, NEURAL_VOICES } from './voice-catalog';

const open = nodeModels();
let runs = 0;
const voice = createNeuralVoice(async (model, part) => {
    const session = await open(model, part);
    return { ...session, run: (feeds) => (runs++, session.run(feeds)) };
});

beforeAll(() => Promise.all(NEURAL_VOICES.map(({ id }) => prepareVoice(id))));

describe('word times', () => {
    test.each([
        ['kristin', 'She paid 120 crowns, and then... nothing came back.'],
        ['bram', 'Mara said 你好 and left.'],
        ['ljspeech', 'No.'],
    ])('are in order and cover the sound: %s, "%s"', async (voiceId, text) => {
        const sentence = await sentenceOf(text);
        const { words, seconds, chunks, samples } = await take(voice, sentence, { voiceId });

        expect(words.map(({ start, end }) => [start, end])).toEqual(
            sentence.words.map(({ start, end }) => [start, end]),
        );
        const times = [...words.flatMap(({ from, to }) => [from, to]), seconds + 1e-6];
        expect(times).toEqual([...times].sort((a, b) => a - b));
        expect(words[0].from).toBeLessThan(0.1);
        expect(seconds - words.at(-1).to).toBeLessThan(0.15);
        for (const word of words.filter((_, index) => sentence.words[index].phonemes)) {
            expect(soundOf(samples, word).level).toBeGreaterThan(-40);
        }
        let chunkStart = 0;
        for (const chunk of chunks) {
            chunk.words.forEach(({ from }) => expect(from).toBeGreaterThanOrEqual(chunkStart - 1e-6));
            chunkStart += chunk.samples.length / SAMPLE_RATE;
        }
    });

    test('come even for a sentence that the voice cannot read', async () => {
        const sentence = await sentenceOf('Hello there.', { said: [], phonemes: '' });
        const { words, samples } = await take(voice, sentence);
        expect(words).toHaveLength(2);
        expect(samples.length).toBeGreaterThan(0);
    });
});

test('a sentence gives the same samples, waited for or not, alone or beside another', async () => {
    const [sentence, other] = await Promise.all(
        ['The old road wound slowly down to the harbour.', 'Rain fell.'].map((text) => sentenceOf(text)),
    );
    const alone = await take(voice, sentence);
    const [urgent] = await Promise.all([take(voice, sentence, { isUrgent: true }), take(voice, other)]);

    expect(urgent.chunks[0].samples.length / SAMPLE_RATE).toBeLessThan(0.4);
    expect(Buffer.from(urgent.samples.buffer).equals(Buffer.from(alone.samples.buffer))).toBe(true);
    expect(urgent.words).toEqual(alone.words);
});

test('a sentence of 500 words starts at once, and a seek stops its work', async () => {
    const sentence = await sentenceOf(`${'and the river ran on, '.repeat(100)}forever.`);
    const controller = new AbortController();
    const before = runs;
    const chunks = [];
    for await (const chunk of voice.render(requestFor(sentence, { isUrgent: true }), controller.signal)) {
        chunks.push(chunk);
        controller.abort();
    }
    expect(chunks).toHaveLength(1);
    expect(runs - before).toBe(3);
});

test('every voice is as loud as the others, and no two are alike', async () => {
    const sentence = await sentenceOf('We are all going down to the mill.');
    const sounds = [];
    for (const { id } of [...NEURAL_VOICES, ...CHARACTER_VOICES]) {
        sounds.push({ id, ...soundOf((await take(voice, sentence, { voiceId: id })).samples) });
    }
    const pitchOf = (id) => sounds.find((sound) => sound.id === id).pitch;
    sounds.forEach(({ id, level }) => expect(Math.abs(level + 22.5), id).toBeLessThan(3));
    for (const { id, model } of CHARACTER_VOICES) {
        expect(Math.abs(pitchOf(id) - pitchOf(model)), id).toBeGreaterThan(1);
    }
});

describe('expression', () => {
    const change = async (text, fields, pick = (_words) => undefined) => {
        const sentence = await sentenceOf(text, fields);
        const [plain, full] = [await take(voice, sentence, { expression: 'off' }), await take(voice, sentence)];
        const [before, after] = [plain, full].map(({ samples, words }) => soundOf(samples, pick(words)));
        const peak = full.samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
        return {
            pitch: after.pitch - before.pitch,
            level: after.level - before.level,
            length: after.seconds / before.seconds,
            peak,
        };
    };
    const LINE = 'You will never own the mill.';

    test('a shout is higher, louder and slower, and does not clip', async () => {
        const { pitch, level, length, peak } = await change(LINE, { mood: 'shout' });
        expect(pitch).toBeGreaterThan(3.5);
        expect(level).toBeGreaterThan(2.5);
        expect(length).toBeGreaterThan(1.05);
        expect(peak).toBeLessThan(0.99);
    });

    test('a whisper is quieter, and a thought is lower', async () => {
        expect((await change(LINE, { mood: 'whisper' })).level).toBeLessThan(-4);
        expect((await change(LINE, { mood: 'thought' })).pitch).toBeLessThan(-0.8);
    });

    test('a speech tag drops back to the narrator', async () => {
        const tag = (words) => ({ from: words.at(-3).from, to: words.at(-1).to });
        const { pitch, level } = await change('“Run!” the old man roared.', {}, tag);
        expect(Math.abs(pitch)).toBeLessThan(1);
        expect(Math.abs(level)).toBeLessThan(1.5);
    });

    test('a question rises at its end, a trailing line fades, and an interrupted one stops short', async () => {
        const ending = (words) => ({ from: (words.at(-1).from + words.at(-1).to) / 2, to: words.at(-1).to });
        const narrated = { mood: 'narration' };
        expect((await change('Are you going home?', narrated, ending)).pitch).toBeGreaterThan(3);
        expect((await change('I was going home…', narrated, ending)).level).toBeLessThan(-3);
        expect((await change('“I was going home—”', narrated, ending)).length).toBeLessThan(0.95);
    });
});

describe('a model file that is cut off', () => {
    function damagedVoice() {
        const folder = mkdtempSync(join(tmpdir(), 'voice-'));
        onTestFinished(() => rmSync(folder, { recursive: true }));
        const [file, whole] = [join(folder, 'flow.onnx'), readFileSync(preparedFile('kristin', 'flow'))];
        writeFileSync(file, whole.subarray(0, whole.length / 2));
        const damaged = createNeuralVoice((id, part) =>
            part === 'flow' ? openSession(runtime, file, 1) : open(id, part),
        );
        return { damaged, repair: () => writeFileSync(file, whole) };
    }

    test('fails with the reason, and loads once it is whole', async () => {
        const { damaged, repair } = damagedVoice();
        await expect(damaged.load('kristin')).rejects.toThrow(/^The neural voice could not be loaded: .*flow\.onnx/);
        repair();
        expect((await take(damaged, await sentenceOf('Yes.'))).seconds).toBeGreaterThan(0.25);
    });

    test('hands the story to the system voice, with a notice', async () => {
        const { damaged } = damagedVoice();
        const world = await createWorld();
        world.neural.render = damaged.render;
        await world.play();
        await world.untilHeard('c1s2');

        expect(world.ear.heard.map(({ voice: heard }) => heard)).not.toContain('kristin');
        expect(world.notices.join()).toContain('The neural voice could not be loaded');
    });
});

test('an unknown voice is refused by name', async () => {
    await expect(voice.load('nobody')).rejects.toThrow('There is no neural voice called "nobody".');
});
