import { copyFile, mkdir, readFile, stat, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { errorMessage } from '@/utils/error-message';
import { MODEL_PARTS, modelFileName } from '@/voices/neural/model-shape';
import { type ModelId, NEURAL_VOICES } from '@/voices/neural/voice-catalog';

import { GENERATED_FOLDER, PROJECT_ROOT } from '../paths';
import { preparedFile, prepareVoice } from './prepare-voice';

const PHONE_FOLDER = join(GENERATED_FOLDER, 'voices');
const WEB_FOLDER = join(PROJECT_ROOT, 'public', 'generated', 'voices');

/** Metro cannot bundle onnxruntime-web, so the browser loads these as they are. */
const WEB_RUNTIME_FILES = ['ort.wasm.min.js', 'ort-wasm-simd-threaded.mjs', 'ort-wasm-simd-threaded.wasm'];

/** Leaves an unchanged file alone, so that nothing downstream is built again. */
async function place(source: string, target: string): Promise<void> {
    const [wanted, present] = await Promise.all([stat(source), stat(target).catch(() => null)]);
    if (present?.size === wanted.size && Math.abs(present.mtimeMs - wanted.mtimeMs) < 1000) {
        return;
    }
    await mkdir(dirname(target), { recursive: true });
    await copyFile(source, target);
    await utimes(target, wanted.atime, wanted.mtime);
}

async function writeIfChanged(file: string, text: string): Promise<void> {
    if ((await readFile(file, 'utf8').catch(() => null)) !== text) {
        await mkdir(dirname(file), { recursive: true });
        await writeFile(file, text);
    }
}

/** Metro bundles only what a literal `require` names, and fails on a file that is missing. */
function assetsModule(ids: ModelId[]): string {
    const entries = ids
        .flatMap((id) => MODEL_PARTS.map((part) => modelFileName(id, part)))
        .map((name) => `    '${name}': require('./${name}'),\n`);
    return `export const MODEL_ASSETS: Record<string, number> = {\n${entries.join('')}};\n`;
}

/** Puts every voice that can be had where the phone and web builds look. The app is built without the others. */
export async function buildVoices(): Promise<void> {
    const built: ModelId[] = [];
    const missing: Record<string, string> = {};
    for (const { id } of NEURAL_VOICES) {
        try {
            await prepareVoice(id);
        } catch (error) {
            missing[id] = errorMessage(error);
            console.error(`The voice ${id} is left out: ${missing[id]}. A system voice reads in its place.`);
            continue;
        }
        for (const part of MODEL_PARTS) {
            await place(preparedFile(id, part), join(PHONE_FOLDER, modelFileName(id, part)));
            await place(preparedFile(id, part), join(WEB_FOLDER, modelFileName(id, part)));
        }
        built.push(id);
    }
    for (const name of WEB_RUNTIME_FILES) {
        await place(join(PROJECT_ROOT, 'node_modules', 'onnxruntime-web', 'dist', name), join(WEB_FOLDER, name));
    }
    await writeIfChanged(join(PHONE_FOLDER, 'model-assets.ts'), assetsModule(built));
    await writeIfChanged(
        join(PHONE_FOLDER, 'missing-voices.ts'),
        `export const MISSING_VOICES: Record<string, string> = ${JSON.stringify(missing)};\n`,
    );
}
