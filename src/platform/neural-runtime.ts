import { Asset } from 'expo-asset';

import { MODEL_ASSETS } from '@/generated/voices/model-assets';
import { type OpenModel, openSession } from '@/voices/neural/model-session';
import { modelFileName } from '@/voices/neural/model-shape';

// A second thread spins while it waits for work. That costs battery, and iOS ends a background app for it.
const THREADS = 1;

export const openModel: OpenModel = async (model, part) => {
    const name = modelFileName(model, part);
    const bundled = MODEL_ASSETS[name];
    // In a release build this only finds the file inside the app. Android copies it out once.
    const localUri = bundled === undefined ? null : (await Asset.fromModule(bundled).downloadAsync()).localUri;
    if (!localUri) {
        throw new Error(`${name} is not in this build.`);
    }
    // Importing the runtime calls native code at once, and throws where that is not linked.
    const runtime = await import('onnxruntime-react-native');
    // It takes a file address as a path, without decoding it.
    return openSession(runtime, decodeURIComponent(localUri), THREADS);
};
