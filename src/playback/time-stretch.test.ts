import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SAMPLE_RATE } from '@/voices/voice';

import { timeStretch } from './time-stretch';

const tone = (hertz, length) =>
    Float32Array.from({ length }, (_, index) => Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE));
const risingCrossings = (samples) => samples.filter((sample, index) => sample >= 0 && samples[index - 1] < 0).length;
const steepest = (samples) =>
    samples.reduce((most, sample, index) => Math.max(most, Math.abs(sample - (samples[index - 1] ?? sample))), 0);

const pitches = fc.integer({ min: 80, max: 350 });
const speeds = fc.integer({ min: 5, max: 30 }).map((tenths) => tenths / 10);

test('it changes the length and keeps the pitch, with no click inside or at either end', () => {
    const property = fc.property(pitches, speeds, fc.integer({ min: 6000, max: 9000 }), (hertz, speed, length) => {
        const input = tone(hertz, length);
        const output = timeStretch(input, speed);
        expect(Math.abs(output.length - length / speed)).toBeLessThanOrEqual(161);
        expect(Math.abs(risingCrossings(output) - (hertz * output.length) / SAMPLE_RATE)).toBeLessThanOrEqual(1.5);
        expect(steepest(output)).toBeLessThan(steepest(input) * 1.5);
        expect([output[0], output.at(-1)]).toEqual([input[0], input.at(-1)]);
    });
    fc.assert(property, { seed: 3, numRuns: 60 });
});

test('a pause is scaled exactly, and a piece of any length gives finite samples', () => {
    expect(timeStretch(new Float32Array(9000), 1.8)).toHaveLength(5000);
    const property = fc.property(fc.nat(3000), speeds, (length, speed) =>
        timeStretch(tone(110, length), speed).every(Number.isFinite),
    );
    fc.assert(property, { seed: 3, numRuns: 200 });
});
