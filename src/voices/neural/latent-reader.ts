import type { FramePlan } from './frame-plan';
import { CHANNELS, CONTROLS, DECODER_CONTEXT, FLOW_CONTEXT } from './model-shape';
import { noiseRows } from './noise';
import type { FlowFrames } from './voice-model';

/** The flow pays for its context on every run, so it runs far ahead of the decoder when nobody is waiting. */
const FRAMES_AHEAD = 384;

/** The latent of frames `from` to `to` with the decoder's context. Ask for stretches in order. */
export type LatentReader = (from: number, to: number, isUrgent: boolean) => Promise<Float32Array>;

/** Past either end of `latent`, the outermost frame stands in for the context. */
export function withDecoderContext(latent: Float32Array, from: number, to: number): Float32Array {
    const lastFrame = latent.length / CHANNELS - 1;
    const rows = new Float32Array((to - from + 2 * DECODER_CONTEXT) * CHANNELS);
    for (let row = 0; row * CHANNELS < rows.length; row++) {
        const frame = Math.max(0, Math.min(lastFrame, from - DECODER_CONTEXT + row));
        rows.set(latent.subarray(frame * CHANNELS, (frame + 1) * CHANNELS), row * CHANNELS);
    }
    return rows;
}

export function createLatentReader(plan: FramePlan, flow: (frames: FlowFrames) => Promise<Float32Array>): LatentReader {
    const count = plan.gains.length;
    const latent = new Float32Array(count * CHANNELS);
    let ready = 0;

    async function extendTo(limit: number): Promise<void> {
        const [first, end] = [Math.max(0, ready - FLOW_CONTEXT), Math.min(count, limit + FLOW_CONTEXT)];
        const rows = await flow({
            symbolOfFrame: plan.symbolOfFrame.slice(first, end),
            noise: noiseRows(plan.noiseSeeds.subarray(first, end), CHANNELS),
            controls: plan.controls.slice(first * CONTROLS, end * CONTROLS),
        });
        const exactTo = end === count ? count : limit;
        latent.set(rows.subarray((ready - first) * CHANNELS, (exactTo - first) * CHANNELS), ready * CHANNELS);
        ready = exactTo;
    }

    return async (from, to, isUrgent) => {
        const needed = Math.min(count, to + DECODER_CONTEXT);
        if (needed > ready) {
            await extendTo(isUrgent ? needed : needed + FRAMES_AHEAD);
        }
        return withDecoderContext(latent, from, to);
    };
}
