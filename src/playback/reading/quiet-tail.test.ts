import { expect, test } from 'vitest';

import { SAMPLE_RATE } from '@/voices/voice';

import { quietTailSeconds } from './quiet-tail';

const level = (value, seconds) => new Float32Array(seconds * SAMPLE_RATE).fill(value);

test('the quiet end of a sentence is measured across chunks, up to the length of the pause', () => {
    const chunks = [level(0, 1), level(-0.3, 1), level(0.005, 0.1), level(0, 0.1)];
    expect(quietTailSeconds(chunks, 0.4)).toBeCloseTo(0.2);
    expect(quietTailSeconds(chunks, 0.12)).toBeCloseTo(0.12);
    expect(quietTailSeconds(chunks.slice(0, 2), 0.4)).toBe(0);
});
