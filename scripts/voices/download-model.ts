import { createHash } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import axios from 'axios';

import { errorMessage } from '@/utils/error-message';
import type { ModelId } from '@/voices/neural/voice-catalog';

import { progressBar } from './progress-bar';

export type ModelSource = { url: string; file: string; sha256: string };

const ATTEMPTS = 3;
const STALL_MS = 20_000;

const SHA256: Record<ModelId, string> = {
    kristin: '5849957f929cbf720c258f8458692d6103fff2f0e3d3b19c8259474bb06a18d4',
    john: '789c6c875726e627ddee93d51d8727859abe9c091c3d141591f4b83c2072e988',
    ljspeech: '6f52a751e2349abe7a76735eb09dc1875298c77ea2342ffd2fef79ff81b87f22',
};

function hasHash(bytes: Uint8Array, sha256: string): boolean {
    return createHash('sha256').update(bytes).digest('hex') === sha256;
}

async function sizeOf(file: string): Promise<number> {
    return existsSync(file) ? (await stat(file)).size : 0;
}

/** Adds to `file` whatever it still lacks. */
async function fetchRest({ url, file }: ModelSource, label: string): Promise<void> {
    const have = await sizeOf(file);
    const response = await axios.get<Readable>(url, {
        responseType: 'stream',
        headers: have > 0 ? { Range: `bytes=${have}-` } : {},
        timeout: STALL_MS,
        validateStatus: (status) => status === 200 || status === 206 || status === 416,
    });
    if (response.status === 416) {
        response.data.destroy();
        return;
    }
    const kept = response.status === 206 ? have : 0;
    const bar = progressBar(label, kept + Number(response.headers['content-length'] ?? 0), kept);
    const watchForStall = () => setTimeout(() => response.data.destroy(new Error('the download stalled')), STALL_MS);
    let stall = watchForStall();
    response.data.on('data', (bytes: Buffer) => {
        clearTimeout(stall);
        stall = watchForStall();
        bar.increment(bytes.length);
    });
    try {
        await pipeline(response.data, createWriteStream(file, { flags: kept > 0 ? 'a' : 'w' }));
    } finally {
        clearTimeout(stall);
        bar.stop();
    }
}

/** Downloads to `source.file`, going on from what an earlier try left there, and checks the hash. */
export async function downloadModel(source: ModelSource, label: string): Promise<Uint8Array> {
    const saved = existsSync(source.file) ? await readFile(source.file) : null;
    if (saved && hasHash(saved, source.sha256)) {
        return saved;
    }
    await mkdir(dirname(source.file), { recursive: true });
    let reason = '';
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
        const sizeBefore = await sizeOf(source.file);
        try {
            await fetchRest(source, label);
        } catch (error) {
            reason = errorMessage(error);
            if ((await sizeOf(source.file)) === sizeBefore) {
                break;
            }
            continue;
        }
        const bytes = await readFile(source.file);
        if (hasHash(bytes, source.sha256)) {
            return bytes;
        }
        reason = 'its SHA-256 is not the expected one';
        await rm(source.file);
    }
    throw new Error(`it could not be downloaded from ${new URL(source.url).host} (${reason})`);
}

export function stockModelSource(id: ModelId, cacheFolder: string): ModelSource {
    const name = `en_US-${id}-medium.onnx`;
    return {
        url: `https://huggingface.co/rhasspy/piper-voices/resolve/main/en/en_US/${id}/medium/${name}`,
        file: join(process.env.READER_VOICES_DIR || join(cacheFolder, 'piper'), name),
        sha256: SHA256[id],
    };
}

/** The model as published: from the folder that READER_VOICES_DIR names, which is only read, or else from the hub. */
export async function loadStockModel(id: ModelId, cacheFolder: string): Promise<Uint8Array> {
    const source = stockModelSource(id, cacheFolder);
    if (!process.env.READER_VOICES_DIR) {
        return downloadModel(source, `Downloading the voice ${id}`);
    }
    const name = basename(source.file);
    if (!existsSync(source.file)) {
        throw new Error(`the folder in READER_VOICES_DIR has no ${name}`);
    }
    const bytes = await readFile(source.file);
    if (!hasHash(bytes, source.sha256)) {
        throw new Error(`${name} in READER_VOICES_DIR is not the published model: its SHA-256 differs`);
    }
    return bytes;
}
