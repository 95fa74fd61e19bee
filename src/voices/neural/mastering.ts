// The work on samples. Phones have no JIT, so each step is one plain loop.
import { FRAME_SAMPLES } from './model-shape';

/** Peaks above the knee are bent towards the ceiling, which they never reach. */
const KNEE = 0.7;
export const CEILING = 0.98;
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
