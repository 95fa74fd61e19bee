import { useSyncExternalStore } from 'react';

const DARK = '(prefers-color-scheme: dark)';
// Two lists, because Chromium sends no change event to one that was read since the change.
const [watched, read] = [matchMedia(DARK), matchMedia(DARK)];

function watch(onChange: () => void): () => void {
    watched.addEventListener('change', onChange);
    return () => watched.removeEventListener('change', onChange);
}

/** React Native's own hook misses a change that comes while a screen is being drawn. */
export function useIsSystemDark(): boolean {
    return useSyncExternalStore(watch, () => read.matches);
}
