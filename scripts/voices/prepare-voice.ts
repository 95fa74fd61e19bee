import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { MODEL_PARTS, modelFileName, type ModelPart } from '@/voices/neural/model-shape';
import type { ModelId } from '@/voices/neural/voice-catalog';

import { CACHE_FOLDER } from '../paths';

/** Raise it with any change to the graphs, so that cached voices are prepared again. */
const GRAPH_VERSION = 1;

export function preparedFile(id: ModelId, part: ModelPart): string {
    return join(CACHE_FOLDER, `voices-${GRAPH_VERSION}`, modelFileName(id, part));
}

/** Makes sure that each `preparedFile` of the voice exists. A failure's message says why it doesn't. */
export async function prepareVoice(id: ModelId): Promise<void> {
    if (MODEL_PARTS.every((part) => existsSync(preparedFile(id, part)))) {
        return;
    }
    console.error(`Preparing the voice ${id}. This happens once.`);
    const { loadStockModel } = await import('./download-model');
    const { buildParts } = await import('./graphs/build-parts');
    const parts = buildParts(await loadStockModel(id, CACHE_FOLDER));
    for (const part of MODEL_PARTS) {
        const file = preparedFile(id, part);
        await mkdir(dirname(file), { recursive: true });
        // Renamed into place, so that an interrupted run leaves no half file to be taken for a whole one.
        await writeFile(`${file}.${process.pid}`, parts[part]);
        await rename(`${file}.${process.pid}`, file);
    }
}
