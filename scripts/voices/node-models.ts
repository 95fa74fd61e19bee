import * as runtime from 'onnxruntime-node';

import { type OpenModel, openSession } from '@/voices/neural/model-session';

import { preparedFile } from './prepare-voice';

/** Opens prepared voices with onnxruntime-node. */
export function nodeModels(threads = 1): OpenModel {
    return (id, part) => openSession(runtime, preparedFile(id, part), threads);
}
