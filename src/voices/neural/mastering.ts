// The work on samples. Phones have no JIT, so each step is one plain loop.
import { FRAME_SAMPLES } from './model-shape';

/** Peaks above the knee are bent towards the ceiling, which they never reach. */
const KNEE = 0.7;
const CEILING = 0.98;
const HEADROOM = CEILING - KNEE;

/** A frame that never passes this, about -38 dB, is breath or room noise. */
const SILENT_PEAK = 0.012;
const FADE_SAMPLES = 128;

function limited(sample: number): number {
    return Math.sign(sample) * (KNEE + HEADROOM * Math.tanh((Math.abs(sample) - KNEE) / HEADROOM));
}

/** Glides from each frame's gain to the next one's. `samples` begins at `firstFrame`. */
export function applyGains(samples: Float32Array, gains: Float32Array, firstFrame: number): void {
    for (let start = 0, frame = firstFrame; start < samples.length; start += FRAME_SAMPLES, frame++) {
        let gain = gains[frame]!;
        const step = ((gains[frame + 1] ?? gain) - gain) / FRAME_SAMPLES;
        for (let index = start, end = start + FRAME_SAMPLES; index < end; index++, gain += step) {
            const sample = samples[index]! * gain;
            samples[index] = sample > KNEE || sample < -KNEE ? limited(sample) : sample;
        }
    }
}

export function isSilentFrame(samples: Float32Array, frame: number): boolean {
    for (let index = frame * FRAME_SAMPLES; index < (frame + 1) * FRAME_SAMPLES; index++) {
        if (samples[index]! > SILENT_PEAK || samples[index]! < -SILENT_PEAK) {
            return false;
        }
    }
    return true;
}

export function fadeEdge(samples: Float32Array, edge: 'start' | 'end'): void {
    for (let step = 0; step < Math.min(FADE_SAMPLES, samples.length); step++) {
        samples[edge === 'start' ? step : samples.length - 1 - step]! *= step / FADE_SAMPLES;
    }
}

/** Returns a function that makes a stream of chunks `ratio` times as long, by cubic interpolation across the joins. */
export function createResampler(ratio: number): (chunk: Float32Array, isLast: boolean) => Float32Array {
    const step = 1 / ratio;
    let carried = new Float32Array(1);
    let position = 1;

    return (chunk, isLast) => {
        // Silence after the last chunk lets its final samples through.
        const input = new Float32Array(carried.length + chunk.length + (isLast ? 5 : 0));
        input.set(carried);
        input.set(chunk, carried.length);
        const output = new Float32Array(Math.max(0, Math.floor((input.length - 3 - position) * ratio)));
        let place = position;
        for (let index = 0, count = output.length; index < count; index++, place += step) {
            const at = place | 0;
            const share = place - at;
            const a = input[at - 1]!;
            const b = input[at]!;
            const c = input[at + 1]!;
            const d = input[at + 2]!;
            const sample =
                b + 0.5 * share * (c - a + share * (2 * a - 5 * b + 4 * c - d + share * (3 * (b - c) + d - a)));
            output[index] = sample > CEILING ? CEILING : sample < -CEILING ? -CEILING : sample;
        }
        const firstNeeded = Math.floor(place) - 1;
        carried = input.slice(firstNeeded);
        position = place - firstNeeded;
        return output;
    };
}
