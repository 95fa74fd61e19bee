import { SAMPLE_RATE, type RenderedVoice } from '../voice';
import { clipKey } from './clip-key';
import type { ClipStore } from './clip-store';
import { BYTES_PER_SAMPLE, decodePcm } from './pcm';

const CHUNK_BYTES = 2 * SAMPLE_RATE * BYTES_PER_SAMPLE;

/** Serves a sentence from the cache, and has `live` render whatever is not there or cannot be read. */
export function createCachedVoice(clips: ClipStore, live: RenderedVoice): RenderedVoice {
    return {
        async *render(request, signal) {
            const clip = request.chapterId && (await clips.read(request.chapterId, clipKey(request)).catch(() => null));
            if (!clip) {
                yield* live.render(request, signal);
                return;
            }
            for (let from = 0; from < clip.bytes.length && !signal.aborted; from += CHUNK_BYTES) {
                const samples = decodePcm(clip.bytes.subarray(from, from + CHUNK_BYTES));
                yield { samples, words: from === 0 ? clip.words : [] };
            }
        },
    };
}
