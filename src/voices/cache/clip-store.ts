import * as storage from '@/storage/audio-cache-storage';
import type { Database } from '@/storage/database';
import { hashText } from '@/utils/hash';

import type { TimedWord } from '../voice';
import type { AudioFiles } from './audio-files';
import { CODEC } from './pcm';

const CACHE_LIMIT_BYTES = 500_000_000;
/** Left free on the device, so that the cache is never why a position or a chapter cannot be saved. */
export const RESERVED_BYTES = 50_000_000;

export type Clip<Bytes = Uint8Array> = { bytes: Bytes; words: TimedWord[] };

/** There is no room, and nothing may be evicted to make it. */
export class NoRoomError extends Error {}

export type ClipStore = ReturnType<typeof createClipStore>;

/** Sentences on disk. Anyone may read, but only one caller at a time may change it. */
export function createClipStore(db: Database, files: AudioFiles, limitBytes = CACHE_LIMIT_BYTES) {
    const folderOf = (chapterId: string) => hashText(chapterId);

    async function removeChapter({ chapterId, filePath }: storage.AudioCache): Promise<void> {
        await files.remove(filePath);
        await storage.deleteAudioCache(db, chapterId);
    }

    async function removeClip(chapterId: string, key: string): Promise<void> {
        await files.remove(folderOf(chapterId), key);
        await storage.deleteAudioClip(db, chapterId, key);
    }

    async function shortage(neededBytes: number): Promise<string | null> {
        if ((await storage.audioCacheBytes(db)) + neededBytes > limitBytes) {
            return 'The cache is full. It goes on as you listen.';
        }
        return (await files.freeBytes()) - neededBytes < RESERVED_BYTES
            ? 'This device is nearly out of storage.'
            : null;
    }

    async function makeRoom(neededBytes: number, keptChapterIds: string[]): Promise<void> {
        for (let reason = await shortage(neededBytes); reason; reason = await shortage(neededBytes)) {
            const oldest = (await storage.listAudioCaches(db)).find(
                (cache) => !keptChapterIds.includes(cache.chapterId),
            );
            if (!oldest) {
                throw new NoRoomError(reason);
            }
            await removeChapter(oldest);
        }
    }

    return {
        sizeBytes: () => storage.audioCacheBytes(db),

        /** Null unless the clip is there, whole. */
        async read(chapterId: string, key: string): Promise<Clip | null> {
            const clip = await storage.getAudioClip(db, chapterId, key);
            const bytes = clip && (await files.read(folderOf(chapterId), key));
            return bytes && bytes.length === clip.sizeBytes ? { bytes, words: JSON.parse(clip.words) } : null;
        },

        /** Whether the clip is there, whole. What is left of a damaged one is removed. */
        async check(chapterId: string, key: string): Promise<boolean> {
            const clip = await storage.getAudioClip(db, chapterId, key);
            const isWhole = clip !== null && (await files.size(folderOf(chapterId), key)) === clip.sizeBytes;
            if (clip && !isWhole) {
                await removeClip(chapterId, key);
            }
            return isWhole;
        },

        /** Makes a chapter ready for `add`. Its clips are kept only if they were made by the same recipe. */
        async openChapter(chapterId: string, voiceId: string, recipe: string): Promise<void> {
            const cache = await storage.getAudioCache(db, chapterId);
            if (cache?.recipe === recipe) {
                return;
            }
            if (cache) {
                await removeChapter(cache);
            }
            await storage.addAudioCache(db, {
                chapterId,
                voiceId,
                recipe,
                codec: CODEC,
                filePath: folderOf(chapterId),
            });
        },

        /** Evicts the oldest chapters that are not in `keptChapterIds`, as far as it has to. */
        async add(chapterId: string, key: string, clip: Clip<Uint8Array<ArrayBuffer>>, keptChapterIds: string[]) {
            const sizeBytes = clip.bytes.length;
            await makeRoom(sizeBytes, keptChapterIds);
            await storage.addAudioClip(db, { chapterId, key, sizeBytes, words: JSON.stringify(clip.words) });
            try {
                await files.write(folderOf(chapterId), key, clip.bytes);
            } catch (error) {
                // If this fails too, the next check finds the file cut off.
                await removeClip(chapterId, key).catch(() => undefined);
                throw error;
            }
        },

        async keepOnly(chapterId: string, keys: Set<string>): Promise<void> {
            for (const key of await storage.audioClipKeys(db, chapterId)) {
                if (!keys.has(key)) {
                    await removeClip(chapterId, key);
                }
            }
        },

        async removeDeletedChapters(): Promise<void> {
            for (const cache of await storage.audioOfDeletedChapters(db)) {
                await removeChapter(cache);
            }
        },
    };
}
