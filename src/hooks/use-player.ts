import { useStore } from 'zustand';

import type { PlayerState } from '@/playback/player';
import { isListening } from '@/playback/player-store';
import { player } from '@/runtime/player';

export function usePlayer<Selected>(select: (state: PlayerState) => Selected): Selected {
    return useStore(player.store, select);
}

/** Whether Pause is the button to show: the voice is sounding, or about to. */
export function useIsPlaying(): boolean {
    return usePlayer(isListening);
}
