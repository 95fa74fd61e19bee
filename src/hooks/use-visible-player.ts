import { useSyncExternalStore } from 'react';

import { isInForeground, onForegroundChange } from '@/platform/app-state';
import type { PlayerState } from '@/playback/player';
import { player } from '@/runtime/player';

/** Hears of the player only while the app can be seen, and catches up on coming back. */
export function watchVisiblePlayer(listener: () => void): () => void {
    const tell = () => isInForeground() && listener();
    const stops = [player.store.subscribe(tell), onForegroundChange(tell)];
    return () => stops.forEach((stop) => stop());
}

/** For what changes at every word: drawing it for hours in a pocket would only spend the battery. */
export function useVisiblePlayer<Selected>(select: (state: PlayerState) => Selected): Selected {
    return useSyncExternalStore(watchVisiblePlayer, () => select(player.store.getState()));
}
