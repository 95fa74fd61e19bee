import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyGains } from './mastering';
import { FRAME_SAMPLES } from './model-shape';
import { createResampler } from './resampler';
import { agreement, joined } from './testing/real-voice';

const tone = (length, period) =>
    Float32Array.from({ length }, (_, index) => 0.5 * Math.sin((2 * Math.PI * index) / period));

test('gain leaves ordinary samples undistorted, and no gain clips', () => {
    const [quiet, loud] = [tone(FRAME_SAMPLES, 50), tone(FRAME_SAMPLES, 50)];
    applyGains(quiet, Float32Array.of(0.5), 0);
    applyGains(loud, Float32Array.of(40), 0);
    expect(quiet).toEqual(tone(FRAME_SAMPLES, 50).map((sample) => sample / 2));
    expect(Math.max(...loud.map(Math.abs))).toBeCloseTo(0.98, 3);
});

test('a resampled tone is the slower tone, wherever the chunks are cut', () => {
    const ratios = fc.integer({ min: 80, max: 125 }).map((hundredths) => hundredths / 100);
    fc.assert(
        fc.property(ratios, fc.array(fc.integer({ min: 4, max: 3990 }), { maxLength: 6 }), (ratio, cuts) => {
            const input = tone(4000, 40);
            const edges = [0, ...cuts.sort((a, b) => a - b), input.length];
            const resample = createResampler(ratio);
            const output = joined(
                edges.slice(1).map((edge, index) => resample(input.slice(edges[index], edge), edge === input.length)),
            );
            expect(output.length).toBeGreaterThanOrEqual(Math.round(input.length * ratio));
            expect(output.length).toBeLessThan(input.length * ratio + 5);
            expect(agreement(tone(3000, 40 * ratio), output)).toBeGreaterThan(55);
        }),
        { seed: 6, numRuns: 40 },
    );
});
