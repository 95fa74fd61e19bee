// In samples at 22,050 Hz: splices come every 12 ms, and may move by half the period of a 70 Hz voice.
const HOP = 256;
const SEARCH = 160;
const FADE_IN = Float32Array.from({ length: HOP }, (_, index) => 0.5 - 0.5 * Math.cos((Math.PI * index) / HOP));

function likeness(samples: Float32Array, a: number, b: number): number {
    let product = 0;
    let energy = 1e-9;
    for (let index = 0; index < HOP; index += 2) {
        const sample = samples[b + index]!;
        product += samples[a + index]! * sample;
        energy += sample * sample;
    }
    return product / Math.sqrt(energy);
}

/** The start near `ideal` whose wave best continues the one at `from`. In silence it is `ideal` itself. */
function bestSplice(samples: Float32Array, from: number, ideal: number, latest: number): number {
    let best = Math.min(ideal, latest);
    let bestLikeness = likeness(samples, from, best);
    for (let start = Math.max(0, ideal - SEARCH); start <= Math.min(latest, ideal + SEARCH); start++) {
        const candidate = likeness(samples, from, start);
        if (candidate > bestLikeness) {
            best = start;
            bestLikeness = candidate;
        }
    }
    return best;
}

/**
 * Changes the length and keeps the pitch, by waveform-similarity overlap-add. The result begins and ends exactly as
 * the input does, so pieces that are stretched one by one join without a click, even at different speeds.
 */
export function timeStretch(samples: Float32Array, speed: number): Float32Array {
    const length = Math.round(samples.length / speed);
    const hops = Math.floor(length / HOP) - 1;
    if (speed === 1 || hops < 2 || samples.length < 4 * HOP) {
        return samples;
    }
    const lastStart = samples.length - HOP - (length - hops * HOP);
    const output = new Float32Array(length + HOP + SEARCH);
    output.set(samples.subarray(0, HOP));
    let from = HOP;
    for (let hop = 1; hop < hops; hop++) {
        const ideal = Math.round((lastStart * hop) / (hops - 1));
        const start = bestSplice(samples, from, ideal, samples.length - (hop === hops - 1 ? HOP : 2 * HOP));
        for (let index = 0; index < HOP; index++) {
            const leaving = samples[from + index]!;
            output[hop * HOP + index] = leaving + (samples[start + index]! - leaving) * FADE_IN[index]!;
        }
        from = start + HOP;
    }
    output.set(samples.subarray(from), hops * HOP);
    return output.subarray(0, hops * HOP + samples.length - from);
}
