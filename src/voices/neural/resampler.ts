import { CEILING } from './mastering';

/** Ratios are taken in hundredths, so the pattern of interpolation repeats after this many input samples. */
const CYCLE = 100;

/** Fills every `period`th output from `first`. They share their weights, which halves the work without a JIT. */
function fillPhase(output: Float32Array, input: Float32Array, first: number, period: number, place: number): void {
    const share = (place % period) / period;
    const rest = 1 - share;
    const before = -0.5 * share * rest * rest;
    const after = -0.5 * share * share * rest;
    const left = rest - 2 * before + after;
    const right = share - 2 * after + before;
    for (let index = first, at = Math.floor(place / period); index < output.length; index += period, at += CYCLE) {
        const sample = before * input[at - 1]! + left * input[at]! + right * input[at + 1]! + after * input[at + 2]!;
        output[index] = sample > CEILING ? CEILING : sample < -CEILING ? -CEILING : sample;
    }
}

/** Returns a function that makes a stream of chunks `ratio` times as long, by cubic interpolation across the joins. */
export function createResampler(ratio: number): (chunk: Float32Array, isLast: boolean) => Float32Array {
    const period = Math.round(ratio * CYCLE);
    let carried = new Float32Array(1);
    /** Where the next output lies in the input, in `period`ths of a sample. */
    let place = period;

    return (chunk, isLast) => {
        // Silence after the last chunk lets its final samples through.
        const input = new Float32Array(carried.length + chunk.length + (isLast ? 2 : 0));
        input.set(carried);
        input.set(chunk, carried.length);
        const output = new Float32Array(Math.max(0, Math.ceil(((input.length - 2) * period - place) / CYCLE)));
        for (let first = 0; first < period; first++) {
            fillPhase(output, input, first, period, place + first * CYCLE);
        }
        place += output.length * CYCLE;
        const firstNeeded = Math.floor(place / period) - 1;
        carried = input.slice(firstNeeded);
        place -= firstNeeded * period;
        return output;
    };
}
