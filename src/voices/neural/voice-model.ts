import type { Feeds, ModelSession, OpenModel } from './model-session';
import { CHANNELS, CONTROLS, MODEL_PARTS } from './model-shape';
import { mix, noiseRows } from './noise';
import { symbolIds } from './symbols';
import type { ModelId } from './voice-catalog';

/** For each id: its length in frames, the distribution of its latent, and the seed of its noise. */
export type Encoding = { frames: Float32Array; mean: Float32Array; deviation: Float32Array; seeds: Uint32Array };

/** For each frame: the position of its id, its row of noise, and its row of controls. */
export type FlowFrames = { symbolOfFrame: Int32Array; noise: Float32Array; controls: Float32Array };

/** The three parts of one Piper model. Latents are one row of `CHANNELS` numbers for each frame. */
export type VoiceModel = {
    encode(symbols: string, rhythmNoise: number): Promise<Encoding>;
    flow(encoding: Encoding, frames: FlowFrames, directions: readonly number[]): Promise<Float32Array>;
    /** Gives no samples for the `DECODER_CONTEXT` frames at each end. */
    decode(latent: Float32Array): Promise<Float32Array>;
};

/** Runs one job at a time, in the order asked. */
export type Turns = <Result>(job: () => Promise<Result>) => Promise<Result>;

export function createTurns(): Turns {
    let last: Promise<unknown> = Promise.resolve();
    return (job) => {
        const result = last.then(job);
        last = result.catch(() => undefined);
        return result;
    };
}

/** The phrase's length at the model's own pace. */
export function frameCountOf({ frames }: Encoding): number {
    return frames.reduce((sum, length) => sum + Math.ceil(length), 0);
}

function rows(data: Float32Array, width: number): Feeds[string] {
    return { data, dims: [data.length / width, width] };
}

async function openParts(open: OpenModel, id: ModelId): Promise<ModelSession[]> {
    const attempts = await Promise.allSettled(MODEL_PARTS.map((part) => open(id, part)));
    const sessions = attempts.flatMap((attempt) => (attempt.status === 'fulfilled' ? [attempt.value] : []));
    const failure = attempts.find((attempt) => attempt.status === 'rejected');
    if (failure) {
        await Promise.all(sessions.map((session) => session.release()));
        throw failure.reason;
    }
    return sessions;
}

export async function openVoiceModel(open: OpenModel, id: ModelId, inTurn: Turns): Promise<VoiceModel> {
    const [encoder, flow, decoder] = (await openParts(open, id)) as [ModelSession, ModelSession, ModelSession];
    const run = (session: ModelSession, feeds: Feeds) => inTurn(() => session.run(feeds));

    return {
        async encode(symbols, rhythmNoise) {
            const ids = symbolIds(symbols);
            const phraseSeed = ids.reduce(mix, 1);
            const seeds = Uint32Array.from(ids, (_, position) => mix(phraseSeed, position));
            const noise = noiseRows(seeds, 2).map((value) => value * rhythmNoise);
            const outputs = await run(encoder, { ids: { data: ids, dims: [ids.length] }, noise: rows(noise, 2) });
            return { frames: outputs.frames!, mean: outputs.mean!, deviation: outputs.deviation!, seeds };
        },
        async flow({ mean, deviation }, { symbolOfFrame, noise, controls }, directions) {
            const outputs = await run(flow, {
                mean: rows(mean.slice(), CHANNELS),
                deviation: rows(deviation.slice(), CHANNELS),
                symbolOfFrame: { data: symbolOfFrame, dims: [symbolOfFrame.length] },
                noise: rows(noise, CHANNELS),
                controls: rows(controls, CONTROLS),
                directions: rows(new Float32Array(directions), CHANNELS),
            });
            return outputs.latent!;
        },
        decode: async (latent) => (await run(decoder, { latent: rows(latent, CHANNELS) })).samples!,
    };
}
