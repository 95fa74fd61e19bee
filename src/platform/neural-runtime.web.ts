import type { Env } from 'onnxruntime-common';

import { type OnnxRuntime, type OpenModel, openSession } from '@/voices/neural/model-session';
import { modelFileName } from '@/voices/neural/model-shape';

type WebRuntime = OnnxRuntime & { env: Env };

const THREADS = 1;

let loading: Promise<WebRuntime> | null = null;

/** A whole address, because the worker resolves a relative one against its own. */
function addressOf(name: string): string {
    return new URL(`/generated/voices/${name}`, window.location.href).href;
}

/** Metro cannot bundle onnxruntime-web, so it comes as a plain script. */
function loadRuntime(): Promise<WebRuntime> {
    return new Promise((resolve, reject) => {
        const script = document.createElement('script');
        script.src = addressOf('ort.wasm.min.js');
        script.onload = () => {
            const { ort } = window as unknown as { ort: WebRuntime };
            // `proxy` runs the models in a worker.
            Object.assign(ort.env.wasm, { proxy: true, numThreads: THREADS, wasmPaths: addressOf('') });
            resolve(ort);
        };
        script.onerror = () => {
            loading = null;
            script.remove();
            reject(new Error('its runtime could not be fetched.'));
        };
        document.head.append(script);
    });
}

export const openModel: OpenModel = async (model, part) => {
    loading ??= loadRuntime();
    return openSession(await loading, addressOf(modelFileName(model, part)), THREADS);
};
