import { open } from 'node:fs/promises';

import { encodePcm } from '@/voices/cache/pcm';
import { SAMPLE_RATE } from '@/voices/voice';

const HEADER_BYTES = 44;
const MOST_DATA_BYTES = 2 ** 32 - HEADER_BYTES;

export type WavWriter = {
    readonly seconds: number;
    write(samples: Float32Array): Promise<void>;
    close(): Promise<void>;
};

function header(dataBytes: number): Buffer {
    const bytes = Buffer.alloc(HEADER_BYTES);
    bytes.write('RIFF');
    bytes.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
    bytes.write('WAVEfmt ', 8);
    bytes.writeUInt32LE(16, 16);
    bytes.writeUInt16LE(1, 20); // whole-number samples
    bytes.writeUInt16LE(1, 22); // one channel
    bytes.writeUInt32LE(SAMPLE_RATE, 24);
    bytes.writeUInt32LE(SAMPLE_RATE * 2, 28);
    bytes.writeUInt16LE(2, 32);
    bytes.writeUInt16LE(16, 34);
    bytes.write('data', 36);
    bytes.writeUInt32LE(dataBytes, 40);
    return bytes;
}

/** Writes 16-bit mono as it comes. A long chapter is hundreds of megabytes, so it is never held in memory. */
export async function openWavWriter(path: string): Promise<WavWriter> {
    const file = await open(path, 'w');
    await file.appendFile(header(0));
    let dataBytes = 0;

    return {
        get seconds() {
            return dataBytes / 2 / SAMPLE_RATE;
        },
        async write(samples) {
            const whole = encodePcm(samples);
            if (dataBytes + whole.byteLength > MOST_DATA_BYTES) {
                throw new Error('A WAV file holds at most 27 hours of this sound. Narrate the text in parts.');
            }
            await file.appendFile(new Uint8Array(whole.buffer));
            dataBytes += whole.byteLength;
        },
        async close() {
            await file.write(header(dataBytes), 0, HEADER_BYTES, 0);
            await file.close();
        },
    };
}
