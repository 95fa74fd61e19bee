export const CODEC = 'pcm16';
export const BYTES_PER_SAMPLE = 2;

const FULL_SCALE = 32_767;

export function encodePcm(samples: Float32Array): Int16Array {
    const pcm = new Int16Array(samples.length);
    for (let index = 0; index < samples.length; index++) {
        const sample = samples[index]!;
        pcm[index] = sample > 1 ? FULL_SCALE : sample < -1 ? -FULL_SCALE : sample * FULL_SCALE;
    }
    return pcm;
}

export function joinPcm(pieces: Int16Array[]): Uint8Array<ArrayBuffer> {
    const pcm = new Int16Array(pieces.reduce((count, piece) => count + piece.length, 0));
    let offset = 0;
    for (const piece of pieces) {
        pcm.set(piece, offset);
        offset += piece.length;
    }
    return new Uint8Array(pcm.buffer);
}

export function decodePcm(bytes: Uint8Array): Float32Array {
    // Copied, because a view of 16-bit values must begin at an even address.
    const samples = new Float32Array(new Int16Array(new Uint8Array(bytes).buffer));
    for (let index = 0; index < samples.length; index++) {
        samples[index]! /= FULL_SCALE;
    }
    return samples;
}
