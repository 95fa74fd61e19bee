import type { Player } from '@/playback/player';

/** A phone's keys arrive as lock-screen commands instead. */
export function bindPlayerKeys(_player: Player): () => void {
    return () => undefined;
}
