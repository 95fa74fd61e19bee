import { SAMPLE_RATE } from '@/voices/voice';

const AUDIBLE_PEAK = 0.012;

/** A voice lets its last word die away too softly to hear, and the listener counts that as part of the pause. */
export function quietTailSeconds(chunks: readonly Float32Array[], mostSeconds: number): number {
    const most = Math.floor(mostSeconds * SAMPLE_RATE);
    let count = 0;
    for (const samples of [...chunks].reverse()) {
        for (let index = samples.length - 1; index >= 0; index--, count++) {
            if (count === most || Math.abs(samples[index]!) > AUDIBLE_PEAK) {
                return count / SAMPLE_RATE;
            }
        }
    }
    return count / SAMPLE_RATE;
}
