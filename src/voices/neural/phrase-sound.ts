import type { FramePlan, FrameSpan } from './frame-plan';
import { createLatentReader } from './latent-reader';
import { applyGains, fadeEdge, isSilentFrame } from './mastering';
import { FRAME_SAMPLES } from './model-shape';
import type { Encoding, VoiceModel } from './voice-model';

export type PhraseJob = {
    model: VoiceModel;
    encoding: Encoding;
    plan: FramePlan;
    directions: readonly number[];
    isUrgent: boolean;
    /** An interrupted phrase ends with its last word, before the sound has died away. */
    stopsShort: boolean;
};

/** `from` is the frame at which the samples begin. */
export type PhraseChunk = { samples: Float32Array; from: number; isLast: boolean };

/**
 * Each chunk lasts long enough for the next to be made while it plays, even in a browser at speed 3.0. The cuts are the
 * same whether or not anyone is waiting, because the decoder's rounding depends on them and a sentence must always give
 * the same samples. Three more than a multiple of nine fills the decoder's tiles exactly.
 */
const FIRST_CHUNKS = [21, 39, 75];
const CHUNK_FRAMES = 102;
const SHORTEST_LAST_CHUNK = 30;
/** By this frame, enough sound is waiting to be played that the flow can run ahead. */
const URGENT_FRAMES = 200;

function* chunksOf(frameCount: number): Generator<FrameSpan> {
    for (let index = 0, from = 0; from < frameCount; index++) {
        const end = from + (FIRST_CHUNKS[index] ?? CHUNK_FRAMES);
        const to = frameCount - end < SHORTEST_LAST_CHUNK ? frameCount : end;
        yield { from, to };
        from = to;
    }
}

function wordsEnd({ spans }: FramePlan): number {
    return spans[spans.length - 1]!.to;
}

/** The part of a chunk that is left once the model's own silence is off the phrase's two ends. */
function sounding(samples: Float32Array, chunk: FrameSpan, plan: FramePlan, frameCount: number): FrameSpan {
    let { from, to } = chunk;
    while (chunk.from === 0 && from < Math.min(plan.spans[0]!.to, to) - 1 && isSilentFrame(samples, from)) {
        from++;
    }
    while (
        chunk.to === frameCount &&
        to > Math.max(wordsEnd(plan), from + 1) &&
        isSilentFrame(samples, to - 1 - chunk.from)
    ) {
        to--;
    }
    return { from, to };
}

/** A phrase's samples, a chunk at a time. */
export async function* phraseSound(job: PhraseJob, signal: AbortSignal): AsyncGenerator<PhraseChunk> {
    const { model, encoding, plan, directions } = job;
    const frameCount = job.stopsShort ? wordsEnd(plan) : plan.gains.length;
    const readLatent = createLatentReader(plan, (frames) => model.flow(encoding, frames, directions));

    for (const chunk of chunksOf(frameCount)) {
        const latent = await readLatent(chunk.from, chunk.to, job.isUrgent && chunk.from < URGENT_FRAMES);
        const decoded = signal.aborted ? null : await model.decode(latent);
        if (!decoded || signal.aborted) {
            return;
        }
        applyGains(decoded, plan.gains, chunk.from);
        const { from, to } = sounding(decoded, chunk, plan, frameCount);
        const samples = decoded.slice((from - chunk.from) * FRAME_SAMPLES, (to - chunk.from) * FRAME_SAMPLES);
        if (chunk.from === 0) {
            fadeEdge(samples, 'start');
        }
        if (chunk.to === frameCount) {
            fadeEdge(samples, 'end');
        }
        yield { samples, from, isLast: chunk.to === frameCount };
        if (signal.aborted) {
            return;
        }
    }
}
