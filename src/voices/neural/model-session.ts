import type { InferenceSession, Tensor } from 'onnxruntime-common';

import type { ModelPart } from './model-shape';
import type { ModelId } from './voice-catalog';

export type Feeds = Record<string, { data: Float32Array | Int32Array; dims: number[] }>;

export type ModelSession = {
    /** Each array must fill its own buffer, and is given away: the browser moves it to a worker. */
    run(feeds: Feeds): Promise<Record<string, Float32Array>>;
    release(): Promise<void>;
};

export type OpenModel = (model: ModelId, part: ModelPart) => Promise<ModelSession>;

/** What onnxruntime-react-native, onnxruntime-web and onnxruntime-node have in common. */
export type OnnxRuntime = { InferenceSession: typeof InferenceSession; Tensor: typeof Tensor };

/** `location` is a path, or an address in the browser. */
export async function openSession(runtime: OnnxRuntime, location: string, threads: number): Promise<ModelSession> {
    const session = await runtime.InferenceSession.create(location, {
        intraOpNumThreads: threads,
        // The graphs are written already fused, so the deeper passes would only slow loading.
        graphOptimizationLevel: 'basic',
        // Every chunk has another length, so a remembered memory plan is never used twice.
        enableMemPattern: false,
    });
    return {
        async run(feeds) {
            const tensors = Object.entries(feeds).map(([name, { data, dims }]) => [
                name,
                new runtime.Tensor(data instanceof Int32Array ? 'int32' : 'float32', data, dims),
            ]);
            const outputs = Object.entries(await session.run(Object.fromEntries(tensors)));
            return Object.fromEntries(outputs.map(([name, { data }]) => [name, data as Float32Array]));
        },
        release: () => session.release(),
    };
}
