import { describe, expect, test } from 'vitest';

import { sentenceOf } from '../neural/testing/real-voice';
import { CEILING, PAUSES } from './expression-table';
import { pauseSeconds } from './pauses';
import { endingAt } from './sentence-shape';
import { systemDelivery } from './system-delivery';
import { wordDeliveries } from './word-delivery';

const LONG = 'She tore the lantern from her belt and swung it with both hands.';
const inParagraph = async (text, fields?) => ({
    ...(await sentenceOf(text, fields)),
    pauseAfter: 'sentence',
    intensity: 0,
});

test.each([
    ['Is it yours?', 'question'],
    ['You came alone?', 'question'],
    ['What?', 'question'],
    ['When he comes, will you tell him?', 'question'],
    ['Where is he?', null],
    ['And where is he, Tam?', null],
    ['Well, what’s in it?', null],
    ['I only thought…', 'trailingOff'],
    ['“But I never—”', 'breakingOff'],
    ['It is yours.', null],
])('"%s" ends as %s', async (text, ending) => {
    const { words } = await sentenceOf(text);
    expect(endingAt(words, words.length - 1)).toBe(ending);
});

describe('word deliveries', () => {
    test('an exclamation is slowed and stressed, but not its tag', async () => {
        const deliveries = wordDeliveries(await inParagraph('“Good morning, all!” she said.'), 'full');
        expect(deliveries.map(({ length, level }) => length > 0.05 && level > 1)).toEqual([
            true,
            true,
            true,
            false,
            false,
        ]);
        expect(deliveries[4]).toMatchObject({ pitch: 0, level: 0, length: 0 });
    });

    test('a short action sentence is slowed, and a long one presses on with tighter pauses', async () => {
        const [short, long] = await Promise.all(
            ['Glass shattered.', LONG].map((text) => inParagraph(text, { mood: 'action' })),
        );
        expect(wordDeliveries(short, 'full')[0].length).toBeGreaterThanOrEqual(0.1);
        expect(wordDeliveries(long, 'full')[0].length).toBeLessThan(0);
        expect(pauseSeconds(long, 'full')).toBeLessThan(0.7 * PAUSES.sentence);
    });

    test('a scene builds, but its action never reaches a shout, and nothing passes the ceiling', async () => {
        const pitchAt = async (intensity, fields) =>
            wordDeliveries({ ...(await sentenceOf('Run!', fields)), intensity }, 'full')[0].pitch;
        expect(await pitchAt(1, { mood: 'action' })).toBeGreaterThan(await pitchAt(0, { mood: 'action' }));
        expect(await pitchAt(1, { mood: 'action' })).toBeLessThan((await pitchAt(0, { mood: 'shout' })) - 2);
        expect(await pitchAt(1, { mood: 'shout', emphasis: true })).toBeCloseTo(CEILING.pitch);
        expect(await pitchAt(0, { mood: 'speech', emphasis: true })).toBeCloseTo(3.3);
    });

    test('subtle is half of full, and off is nothing', async () => {
        const sentence = await inParagraph('Is it yours?', { mood: 'intense' });
        const [full, subtle, off] = ['full', 'subtle', 'off'].map((level) => wordDeliveries(sentence, level).at(-1));
        expect([subtle.pitch, subtle.ending.pitch]).toEqual([full.pitch / 2, full.ending.pitch / 2]);
        expect(off).toEqual({ pitch: 0, level: 0, brightness: 0, length: 0, ending: null, breakLength: 0 });
    });
});

test('the reply to an interrupted line comes at once, but a scene break keeps its length', async () => {
    const sentence = await sentenceOf('“But I never—”');
    expect(pauseSeconds({ ...sentence, pauseAfter: 'paragraph' }, 'full')).toBeLessThan(0.2);
    expect(pauseSeconds({ ...sentence, pauseAfter: 'paragraph' }, 'off')).toBe(PAUSES.paragraph);
    expect(pauseSeconds({ ...sentence, pauseAfter: 'scene' }, 'full')).toBe(PAUSES.scene);
});

test('a system voice speaks a shout and its tag as two utterances', async () => {
    const sentence = await inParagraph('“Get down!” he roared.');
    const [shout, tag, ...rest] = systemDelivery(sentence, 'full');
    expect(rest).toEqual([]);
    expect([shout.systemStart, shout.systemEnd]).toEqual([0, tag.systemStart]);
    expect(sentence.systemText.slice(tag.systemStart, tag.systemEnd)).toBe('he roared.');
    expect(shout.pitch > 1.25 && shout.volume > 1.4 && shout.rate < 0.9).toBe(true);
    expect(tag).toMatchObject({ pitch: 1, volume: 1, rate: 1 });
    expect(systemDelivery(sentence, 'off')).toHaveLength(1);
});
