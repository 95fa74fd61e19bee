import type { RenderedVoice, TimedWord } from '../voice';
import { clipKey } from './clip-key';
import type { ClipStore } from './clip-store';
import { encodePcm, joinPcm } from './pcm';

export type Recording = { clips: ClipStore; live: RenderedVoice; chapterId: string; keptChapterIds: string[] };

/** Stores what it is asked to say, and notes each clip's key in `keys`. A clip that is already stored gives no sound. */
export function createRecordingVoice(recording: Recording, keys: Set<string>): RenderedVoice {
    const { clips, live, chapterId, keptChapterIds } = recording;
    return {
        async *render(request, signal) {
            const key = clipKey(request);
            keys.add(key);
            if (await clips.check(chapterId, key)) {
                return;
            }
            const pieces: Int16Array[] = [];
            const words: TimedWord[] = [];
            for await (const chunk of live.render(request, signal)) {
                pieces.push(encodePcm(chunk.samples));
                words.push(...chunk.words);
                yield chunk;
            }
            // An aborted render ends early without an error, and half a sentence must not pass for a whole one.
            if (!signal.aborted && pieces.length > 0) {
                await clips.add(chapterId, key, { bytes: joinPcm(pieces), words }, keptChapterIds);
            }
        },
    };
}
